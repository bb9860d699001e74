// Text in a theme colour. `figures` sets it in tabular figures, which keep still as they change.

import { Text as PaperText, useTheme } from 'react-native-paper';
import { growsWithTextSize } from '../theme';

export const LARGEST_TEXT_SCALE = 1.5;

export default function Text({
  variant = 'bodyMedium',
  tone = 'onSurface',
  figures,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={growsWithTextSize(variant) ? LARGEST_TEXT_SCALE : 1}
      style={[{ color: theme.colors[tone] }, figures && theme.figures, style]}
      {...props}
    />
  );
}

export const Caption = (props) => <Text variant="bodySmall" tone="onSurfaceVariant" {...props} />;
