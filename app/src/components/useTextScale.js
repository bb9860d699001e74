// How much larger than usual text is, for layouts that must make room for it.

import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LARGEST_TEXT_SCALE } from '../theme';

export default function useTextScale() {
  return Math.min(LARGEST_TEXT_SCALE, useWindowDimensions().fontScale) * useTheme().textScale;
}

// From this size on, what stands side by side no longer fits a small phone.
export const useLargeText = () => useTextScale() > 1.15;
