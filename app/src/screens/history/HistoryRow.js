// One daily report in History, and under it Merge when the report before it is near enough.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { clockOf } from '@andon/core/calendar';
import { formatYen } from '@andon/core/figures';
import { sum } from '@andon/core/lists';
import { reportPeriod } from '@andon/core/report/lines';
import { flaggedRides, hasTimes } from '@andon/core/report/rows';
import { logRevenueYen, logRideCount } from '@andon/core/shift/shiftLog';
import ActionButton from '../../components/ActionButton';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import Tag from '../../components/Tag';
import Tap from '../../components/Tap';
import Text, { Caption } from '../../components/Text';
import { formatPeriod, useTranslation } from '../../i18n';
import { handOverReport, mergeReports } from '../../stores/reportStore';
import { spacing } from '../../theme';

export default memo(function HistoryRow({ logs, mergesWith }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, last] = [logs[0].shift, logs.at(-1).shift];
  const rides = sum(logs, logRideCount);
  const flagged = flaggedRides(logs).length + logs.filter((log) => log.shift.needsReview).length;
  const hours = hasTimes(first)
    ? `${clockOf(first.departAt)}–${last.returnAt === null ? '' : clockOf(last.returnAt)}`
    : t('report.dayTotal');

  function open() {
    handOverReport(logs);
    navigation.navigate('Report', { reportId: first.reportId });
  }

  return (
    <>
      <Tap onPress={open} style={[useTheme().card, layout.row, styles.row]}>
        <View style={layout.fill}>
          <View style={[layout.wrap, styles.title]}>
            <Text variant="titleMedium">{formatPeriod(reportPeriod(logs), 'day')}</Text>
            {last.status === 'active' && <Tag tint="good">{t('report.onDuty')}</Tag>}
            {logs.length > 1 && (
              <Tag tint="info">{t('history.shiftCount', { count: logs.length })}</Tag>
            )}
            {flagged > 0 && (
              <Tag tint="warning" icon="flag">
                {t('history.toReview', { flagged })}
              </Tag>
            )}
          </View>
          <Caption>
            {rides > 0 ? `${hours} · ${t('common.rides', { count: rides })}` : hours}
          </Caption>
        </View>
        <Text variant="titleLarge" figures>
          {formatYen(sum(logs, logRevenueYen))}
        </Text>
        <Glyph name="chevron-right" />
      </Tap>
      {mergesWith && (
        <ActionButton
          mode="text"
          icon="arrow-collapse-vertical"
          onPress={() => mergeReports(mergesWith[0].shift.reportId, first.reportId)}
          style={styles.merge}
        >
          {t('history.merge')}
        </ActionButton>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  title: { rowGap: 0 },
  merge: { alignSelf: 'center', marginBottom: -spacing.sm },
});
