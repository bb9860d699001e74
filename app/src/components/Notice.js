// A tinted strip that says something the driver should know. With `onPress` it is also the way
// to put it right, and `actionLabel` says how.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslation } from '../i18n';
import { radius, size, spacing, tints } from '../theme';
import Glyph from './Glyph';
import IconTap from './IconTap';
import { layout } from './layout';
import Tap from './Tap';
import Text from './Text';

const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export default function Notice({ tint = 'info', icon, actionLabel, onPress, onDismiss, children }) {
  const { t } = useTranslation();
  const [fill, tone] = tints[tint];
  const Body = onPress ? Tap : View;
  return (
    <View
      role={tint === 'error' ? 'alert' : undefined}
      style={[styles.strip, useTheme().fills[fill]]}
    >
      <Body onPress={onPress} style={[layout.row, styles.body]}>
        <Glyph name={icon ?? ICONS[tint]} tone={tone} />
        <Text variant="bodySmall" tone={tone} style={layout.fill}>
          {children}
          {onPress && ' '}
          {onPress && (
            <Text variant="labelMedium" tone={tone} style={styles.action}>
              {actionLabel}
            </Text>
          )}
        </Text>
      </Body>
      {onDismiss && (
        <IconTap icon="close" tone={tone} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  body: {
    flex: 1,
    minHeight: size.shiftTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: { textDecorationLine: 'underline' },
});
