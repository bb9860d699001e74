// A raised, rounded card, with an optional heading.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { spacing } from '../theme';
import IconCircle from './IconCircle';
import { layout } from './layout';
import Text from './Text';

export default function Panel({ title, icon, aside, style, children, ...props }) {
  return (
    <View style={[useTheme().card, styles.panel, style]} {...props}>
      {title && (
        <View style={layout.row}>
          {icon && <IconCircle name={icon} />}
          <Text variant="titleMedium" role="heading" aria-level={2} style={layout.fill}>
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, gap: spacing.md },
});
