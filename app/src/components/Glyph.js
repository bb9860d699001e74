// An icon. It is decoration: the control around it carries the accessible name. It is one
// character of the icon font, without the library's component, which asks for that font anew for
// each icon.

import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useIconFont } from '../stores/fontStore';

const boxes = {};
const boxOf = (size, fontFamily) =>
  (boxes[`${size} ${fontFamily}`] ??= StyleSheet.create({
    box: { fontFamily, fontSize: size, lineHeight: size, width: size, height: size },
  }).box);

export default memo(function Glyph({ name, size = 24, tone = 'onSurfaceVariant', color }) {
  const { inks } = useTheme();
  const { fontFamily, glyphMap } = useIconFont();
  if (!glyphMap) return <View style={{ width: size, height: size }} />;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, color ? { color } : inks[tone], boxOf(size, fontFamily)]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, userSelect: 'none' },
});
