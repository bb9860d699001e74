// How far a new phone has got with fetching the logbook.

import { StyleSheet } from 'react-native';
import { formatCount } from '@andon/core/figures';
import { useTranslation } from '../i18n';
import { useSync } from '../stores/syncStore';
import { spacing } from '../theme';
import Meter from './Meter';
import Panel from './Panel';
import { Caption } from './Text';

export default function RestoreProgress() {
  const { t } = useTranslation();
  const restore = useSync((state) => state.restore);
  if (!restore) return null;
  return (
    <Panel style={styles.strip}>
      <Caption>
        {t('sync.restoring')} {formatCount(restore.done)} / {formatCount(restore.total)}
      </Caption>
      <Meter
        share={restore.done / Math.max(1, restore.total)}
        label={t('sync.restoring')}
        tone="chart"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: spacing.sm, gap: spacing.xs },
});
