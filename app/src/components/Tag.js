// A small coloured status chip.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing, tints } from '../theme';
import Glyph from './Glyph';
import Text from './Text';

export default function Tag({ tint = 'plain', icon, children }) {
  const [fill, tone] = tints[tint];
  return (
    <View style={[styles.tag, useTheme().fills[fill]]}>
      {icon && <Glyph name={icon} size={16} tone={tone} />}
      <Text variant="labelSmall" tone={tone}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
