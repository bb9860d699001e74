// What a screen shows in place of its content: that it is loading, empty or has failed.

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslation } from '../i18n';
import { useSettled } from '../stores/afterPaint';
import { spacing } from '../theme';
import ActionButton from './ActionButton';
import IconCircle from './IconCircle';
import { layout } from './layout';
import Text from './Text';

export default function Placard({ icon, title, detail, children }) {
  return (
    <View style={[styles.placard, layout.narrow]}>
      <IconCircle name={icon} size={72} />
      <Text variant="titleMedium" style={layout.centredText}>
        {title}
      </Text>
      {detail && (
        <Text tone="onSurfaceVariant" style={layout.centredText}>
          {detail}
        </Text>
      )}
      {children && <View style={[layout.stack, styles.actions]}>{children}</View>}
    </View>
  );
}

// Most reads are over before a spinner would be seen, and drawing one only delays them.
const SPINNER_AFTER_MS = 300;

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useSettled(SPINNER_AFTER_MS)) return null;
  return (
    <View style={styles.placard}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

// For a logbook query that has no data yet.
export function Unanswered({ query }) {
  const { t } = useTranslation();
  if (!query.error) return <Loading />;
  return (
    <Placard icon="database-alert" title={t('common.readFailed')} detail={t('common.recordsSafe')}>
      <ActionButton onPress={query.retry}>{t('common.tryAgain')}</ActionButton>
    </Placard>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  actions: { alignSelf: 'stretch' },
});
