// One of the small buttons above the main one.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../../components/Glyph';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { size } from '../../theme';
import { singleTap } from './singleTap';

export default memo(function SideButton({ icon, text, onPress, ...props }) {
  return (
    <Tap onPress={singleTap(onPress)} style={[useTheme().card, styles.button]} {...props}>
      <Glyph name={icon} tone="primary" />
      <Text variant="labelMedium" numberOfLines={1}>
        {text}
      </Text>
    </Tap>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, height: size.shiftTarget, alignItems: 'center', justifyContent: 'center' },
});
