// A label on the left and its figure on the right.

import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { layout } from './layout';
import Text from './Text';

export default function FigureLine({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.line}>
      <Text tone="onSurfaceVariant" style={layout.fill}>
        {label}
      </Text>
      <Text variant="titleMedium" figures>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
});
