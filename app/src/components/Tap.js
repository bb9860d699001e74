// Anything that can be pressed: large enough for a thumb, and it shows and feels the press.

import { Pressable, StyleSheet } from 'react-native';
import { feelTap } from '../stores/deviceActions';
import { size } from '../theme';

export default function Tap({ role = 'button', label, style, onPress, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        onPress(event);
        feelTap();
      }}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.5 },
});
