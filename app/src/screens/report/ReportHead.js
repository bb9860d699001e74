// The top of the daily report: its date and main figures, what needs attention, and printing.

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { clockOf } from '@andon/core/calendar';
import { formatHoursMinutes, formatKm, formatYen } from '@andon/core/figures';
import { headLines, reportPeriod } from '@andon/core/report/lines';
import { canSplit, longGap } from '@andon/core/report/regroup';
import { flaggedRides } from '@andon/core/report/rows';
import ActionButton from '../../components/ActionButton';
import Headline from '../../components/Headline';
import { layout } from '../../components/layout';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { Caption } from '../../components/Text';
import { formatPeriod, useTranslation } from '../../i18n';
import { usePlaceNames } from '../../stores/placeNames';
import { canSharePdf, printReport, shareReport } from '../../stores/printActions';
import { cutShift, splitReport } from '../../stores/reportStore';

function ShiftNotice({ log, open }) {
  const { t } = useTranslation();
  const { id: shiftId, needsReview } = log.shift;
  const gap = longGap(log);
  if (gap) {
    return (
      <Notice icon="content-cut" actionLabel={t('report.cut')} onPress={() => cutShift(shiftId)}>
        {t('report.longGap', {
          length: formatHoursMinutes(gap.to - gap.from),
          from: clockOf(gap.from),
        })}
      </Notice>
    );
  }
  return (
    needsReview && (
      <Notice
        tint="warning"
        actionLabel={t('report.checkTimes')}
        onPress={() => open('Shift', { shiftId })}
      >
        {t('report.timesEstimated')}
      </Notice>
    )
  );
}

export default function ReportHead({ logs, totals, open }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nameSpot } = usePlaceNames();
  const { shift } = logs[0];
  const period = reportPeriod(logs);
  const flagged = flaggedRides(logs);
  const details = headLines(logs, t).filter((line) => line.value);

  async function split() {
    if (await splitReport(shift.reportId))
      navigation.popTo('History', { month: period.from.slice(0, 7) });
  }

  const tool = (icon, text, onPress) => (
    <ActionButton mode="tonal" icon={icon} style={layout.grow} onPress={onPress}>
      {text}
    </ActionButton>
  );

  return (
    <>
      {flagged.length > 0 && (
        <Notice
          tint="warning"
          icon="flag"
          actionLabel={t('report.review')}
          onPress={() => open('Ride', { rideId: flagged[0].id, review: 'all' })}
        >
          {t('report.flaggedCount', { count: flagged.length })}
        </Notice>
      )}
      {logs.map((log) => (
        <ShiftNotice key={log.shift.id} log={log} open={open} />
      ))}
      <Panel
        title={formatPeriod(period, canSplit(logs) ? 'day' : 'full')}
        aside={logs.at(-1).shift.status === 'active' && <Tag tint="good">{t('report.onDuty')}</Tag>}
      >
        <Headline
          label={t('report.totals.revenue')}
          value={formatYen(totals.revenueYen)}
          figures={[
            { label: t('report.totals.rides'), value: totals.rides },
            { label: t('report.totals.distance'), value: formatKm(totals.distanceM) },
            { label: t('report.totals.cash'), value: formatYen(totals.cashYen) },
          ]}
        />
        {details.length > 0 && (
          <Caption>{details.map((line) => t('common.labelled', line)).join(' · ')}</Caption>
        )}
        <View style={layout.wrap}>
          {tool('pencil', t('report.details'), () => open('Shift', { shiftId: shift.id }))}
          {tool('printer', t(canSharePdf ? 'report.print' : 'report.printOrPdf'), () =>
            printReport(logs, nameSpot),
          )}
          {canSharePdf &&
            tool('share-variant', t('report.sharePdf'), () => shareReport(logs, nameSpot))}
          {canSplit(logs) && tool('call-split', t('report.split'), split)}
        </View>
      </Panel>
    </>
  );
}
