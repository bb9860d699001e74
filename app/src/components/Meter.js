// A bar filled to `share`, from 0 to 1.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '../theme';

export default function Meter({ share, label, tone = 'lamp' }) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.pill },
});
