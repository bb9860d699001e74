// Revenue per hour worked in each hour of the day, and the best hours with their ride counts.

import { View } from 'react-native';
import { formatCount, formatYen } from '@andon/core/figures';
import { MIN_SAMPLES } from '@andon/core/insight/analysis';
import BarChart from '../../components/BarChart';
import Panel from '../../components/Panel';
import { useTranslation } from '../../i18n';
import RankedRow from './RankedRow';

// A working day starts in the morning and runs past midnight.
const FIRST_HOUR = 5;

export default function HourlyPanel({ result: { rows } }) {
  const { t } = useTranslation();
  const best = rows
    .filter((row) => row.yenPerHour !== null && row.rides >= MIN_SAMPLES)
    .sort((a, b) => b.yenPerHour - a.yenPerHour)
    .slice(0, 3);
  const bars = [...rows.slice(FIRST_HOUR), ...rows.slice(0, FIRST_HOUR)].map((row) => ({
    label: `${row.hour}:00`,
    yen: row.yenPerHour,
    highlighted: best.includes(row),
  }));
  const detailOf = ({ rides, hoursWorked }) => [
    t('common.rides', { count: rides }),
    hoursWorked !== null && t('insight.hoursWorked', { hours: formatCount(hoursWorked) }),
  ];

  return (
    <Panel title={t('insight.titles.hourly')}>
      <View>
        {best.map((row, n) => (
          <RankedRow
            key={row.hour}
            number={n + 1}
            title={t('insight.hourBand', { hour: row.hour })}
            details={detailOf(row)}
            figure={t('insight.perHour', { yen: formatYen(row.yenPerHour) })}
          />
        ))}
      </View>
      <BarChart bars={bars} title={t('insight.titles.hourly')} unit={t('insight.hourlyUnit')} />
    </Panel>
  );
}
