// Text in one of the theme's sizes and colours. `figures` sets it in tabular figures, which keep
// still as they change. Paper's own Text flattens its styles at every render, which shows when a
// press redraws a hundred of them.

import { Text as PlainText } from 'react-native';
import { useTheme } from 'react-native-paper';
import { growsWithTextSize, LARGEST_TEXT_SCALE } from '../theme';

export default function Text({
  variant = 'bodyMedium',
  tone = 'onSurface',
  figures,
  style,
  ...props
}) {
  const { type, inks } = useTheme();
  return (
    <PlainText
      maxFontSizeMultiplier={growsWithTextSize(variant) ? LARGEST_TEXT_SCALE : 1}
      style={[type[variant], inks[tone], figures && type.figures, style]}
      {...props}
    />
  );
}

export const Caption = (props) => <Text variant="bodySmall" tone="onSurfaceVariant" {...props} />;
