// A text field with its label above and its hint or error below.

import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { LARGEST_TEXT_SCALE, radius, spacing } from '../../theme';
import Text, { Caption } from '../Text';

// `button` sits inside the field, at its end.
export default function Field({ label, hint, error, button, style, ...props }) {
  const { fontSize } = useTheme().fonts.titleMedium;
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="labelMedium" tone="onSurfaceVariant">
        {label}
      </Text>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          style={{ fontSize }}
          outlineStyle={styles.outline}
          contentStyle={[styles.input, button && styles.besideButton]}
          {...props}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
      {error && (
        <Caption role="alert" tone="error">
          {error}
        </Caption>
      )}
      {hint && !error && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  outline: { borderRadius: radius.control },
  input: { minWidth: 0, width: '100%' },
  besideButton: { paddingRight: 56 },
  button: { position: 'absolute', right: 0, top: 0, bottom: 0, justifyContent: 'center' },
});
