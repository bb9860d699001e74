// The month that History shows, the way to the ones around it, and its totals.

import { StyleSheet } from 'react-native';
import { formatCount, formatYen } from '@andon/core/figures';
import { sum } from '@andon/core/lists';
import { logRevenueYen, logRideCount } from '@andon/core/shift/shiftLog';
import Headline from '../../components/Headline';
import MonthSteps from '../../components/MonthSteps';
import Panel from '../../components/Panel';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

// `logs` is undefined while they are being read.
export default function MonthPanel({ month, logs, onMonth }) {
  const { t } = useTranslation();
  const revenueYen = logs && sum(logs, logRevenueYen);

  return (
    <Panel>
      <MonthSteps month={month} onMonth={onMonth} style={styles.steps} />
      <Headline
        label={t('report.totals.revenue')}
        value={logs ? formatYen(revenueYen) : '–'}
        figures={[
          { label: t('history.shifts'), value: logs?.length ?? '–' },
          {
            label: t('report.totals.rides'),
            value: logs ? formatCount(sum(logs, logRideCount)) : '–',
          },
          {
            label: t('history.perShift'),
            value: logs?.length ? formatYen(revenueYen / logs.length) : '–',
          },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  steps: { margin: -spacing.md, marginBottom: -spacing.sm },
});
