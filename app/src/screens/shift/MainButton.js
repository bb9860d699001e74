// The one large button at the bottom of the dashboard.

import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { size, spacing } from '../../theme';
import { singleTap } from './singleTap';

export default function MainButton({ label, icon, fill, onPress }) {
  const backgroundColor = useTheme().colors[fill];
  return (
    <Tap onPress={singleTap(onPress)} style={[styles.button, { backgroundColor }]}>
      <Glyph name={icon} size={44} tone="onSign" />
      <Text variant="displaySmall" tone="onSign" style={layout.shrink}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    height: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: 20,
  },
});
