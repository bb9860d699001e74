// A button that is only an icon.

import { StyleSheet } from 'react-native';
import { size } from '../theme';
import Glyph from './Glyph';
import Tap from './Tap';

export default function IconTap({ icon, tone = 'primary', style, ...props }) {
  return (
    <Tap style={[styles.button, style]} {...props}>
      <Glyph name={icon} tone={tone} size={28} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.shiftTarget,
    height: size.shiftTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
