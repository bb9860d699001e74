// An icon in a tinted circle.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '../theme';
import Glyph from './Glyph';

export default function IconCircle({ name, size = 40 }) {
  const { fills } = useTheme();
  return (
    <View style={[styles.circle, fills.primaryContainer, { width: size, height: size }]}>
      <Glyph name={name} size={Math.round(size * 0.58)} tone="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
