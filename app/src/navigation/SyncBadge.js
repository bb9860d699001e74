// The count of records that have not reached the cloud. A tap says more.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Glyph from '../components/Glyph';
import Notice from '../components/Notice';
import Popup from '../components/Popup';
import Tap from '../components/Tap';
import Text from '../components/Text';
import { useTranslation } from '../i18n';
import { useSync } from '../stores/syncStore';
import { size } from '../theme';

const LARGEST_COUNT = 999;

function summarise({ pending, failed, unreadable, restore, problem, sessionLost, profileKnown }) {
  if (failed > 0) return { key: 'failed', count: failed, icon: 'cloud-alert', tone: 'lamp' };
  if (pending > 0) return { key: 'pending', count: pending, icon: 'cloud-upload', tone: 'lamp' };
  if (unreadable > 0) return { key: 'partly', icon: 'cloud-alert', tone: 'lamp' };
  if (problem || sessionLost) return { key: 'paused', icon: 'cloud-off-outline', tone: 'onBar' };
  if (restore) return { key: 'restoring', icon: 'cloud-download-outline', tone: 'onBar' };
  if (!profileKnown) return { key: 'connecting', icon: 'cloud-outline', tone: 'onBar' };
  return { key: 'synced', icon: 'cloud-check-outline', tone: 'onBar' };
}

export default function SyncBadge() {
  const { t } = useTranslation();
  const sync = useSync();
  const [open, setOpen] = useState(false);
  const { key, count, icon, tone } = summarise(sync);
  const summary = t(`sync.${key}`, { count });
  const close = () => setOpen(false);

  return (
    <>
      <Tap label={summary} onPress={() => setOpen(true)} style={styles.badge}>
        <Glyph name={icon} tone={tone} />
        {count > 0 && (
          <Text variant="labelMedium" tone={tone} figures>
            {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
          </Text>
        )}
      </Tap>
      {open && (
        <Popup
          title={summary}
          onDismiss={close}
          actions={[
            { text: t('common.close'), mode: 'tonal', onPress: close },
            ...(key === 'synced'
              ? []
              : [{ text: t('common.tryAgain'), onPress: () => sync.retry() }]),
          ]}
        >
          <Text>{t('sync.explained')}</Text>
          {sync.failed > 0 && <Notice tint="error">{t('sync.failedDetail')}</Notice>}
          {sync.problem && <Notice tint="warning">{t(`sync.problems.${sync.problem}`)}</Notice>}
          {sync.sessionLost && <Notice tint="warning">{t('sync.sessionLost')}</Notice>}
          {sync.unreadable > 0 && (
            <Notice tint="warning">{t('sync.unreadable', { count: sync.unreadable })}</Notice>
          )}
        </Popup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: size.shiftTarget,
    height: size.shiftTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
