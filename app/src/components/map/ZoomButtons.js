// The map's zoom buttons, in its top right corner.

import { StyleSheet, View } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../theme';
import { ZOOM_BUTTON } from './viewport';

export default function ZoomButtons({ labels, onZoom }) {
  const { colors } = useTheme();
  const button = (icon, label, factor) => (
    <IconButton
      icon={icon}
      mode="outlined"
      accessibilityLabel={label}
      containerColor={colors.surface}
      iconColor={colors.onSurface}
      style={styles.button}
      onPress={() => onZoom(factor)}
    />
  );

  return (
    <View style={styles.column}>
      {button('plus', labels.in, 2)}
      {button('minus', labels.out, 1 / 2)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.sm },
  button: { width: ZOOM_BUTTON, height: ZOOM_BUTTON, margin: 0, borderRadius: radius.control },
});
