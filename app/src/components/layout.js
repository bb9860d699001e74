// Arrangements that nearly every screen needs.

import { StyleSheet } from 'react-native';
import { size, spacing } from '../theme';

export const layout = StyleSheet.create({
  // Without minWidth, a browser lets one long word, such as an e-mail address, widen its row.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  centredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
  narrow: { width: '100%', maxWidth: size.narrow, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: size.wide, alignSelf: 'center' },
});
