// The month that History shows, the way to the ones around it, and its totals.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateOf, plusMonths } from '@andon/core/calendar';
import { formatCount, formatYen } from '@andon/core/figures';
import { sum } from '@andon/core/lists';
import { logRevenueYen, logRideCount } from '@andon/core/shift/shiftLog';
import Headline from '../../components/Headline';
import IconTap from '../../components/IconTap';
import { layout } from '../../components/layout';
import Panel from '../../components/Panel';
import Text from '../../components/Text';
import { formatDate } from '../../i18n';
import { size, spacing } from '../../theme';

// `logs` is undefined while they are being read.
export default function MonthPanel({ month, logs, onMonth }) {
  const { t } = useTranslation();
  const revenueYen = logs && sum(logs, logRevenueYen);
  const step = (months, icon, name) => (
    <IconTap
      icon={icon}
      label={t(`history.${name}`)}
      disabled={months > 0 && plusMonths(month, months) > dateOf(Date.now())}
      onPress={() => onMonth(plusMonths(month, months))}
      style={styles.step}
    />
  );

  return (
    <Panel>
      <View style={styles.steps}>
        {step(-12, 'chevron-double-left', 'previousYear')}
        {step(-1, 'chevron-left', 'previousMonth')}
        <Text
          variant="titleLarge"
          role="heading"
          aria-level={2}
          style={[layout.fill, layout.centredText]}
        >
          {formatDate(month, 'month')}
        </Text>
        {step(1, 'chevron-right', 'nextMonth')}
        {step(12, 'chevron-double-right', 'nextYear')}
      </View>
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
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
    marginBottom: -spacing.sm,
  },
  step: { width: size.target },
});
