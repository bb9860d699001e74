// A labelled button. Paper's own is 40 pt tall and clips a long label; this one wraps it.

import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing } from '../theme';
import Glyph from './Glyph';
import Tap from './Tap';
import Text from './Text';

// [fill, text]
const MODES = {
  filled: ['action', 'onSign'],
  tonal: ['primaryContainer', 'onPrimaryContainer'],
  raised: ['surface', 'primary'],
  danger: ['errorContainer', 'onErrorContainer'],
  bar: ['barRaised', 'onBar'],
  text: [null, 'primary'],
};

export default function ActionButton({ mode = 'filled', icon, busy, style, children, ...props }) {
  const { colors, fills } = useTheme();
  const [fill, tone] = MODES[mode];
  return (
    <Tap disabled={busy} style={[styles.button, fills[fill], style]} {...props}>
      {busy && <ActivityIndicator aria-hidden size={20} color={colors[tone]} />}
      {icon && !busy && <Glyph name={icon} tone={tone} size={22} />}
      <Text variant="labelLarge" tone={tone} style={styles.label}>
        {children}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
