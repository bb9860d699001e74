// Today's goal, the pay estimate, this month against earlier ones, the weeks and the hours.
// Every figure is the driver's own.

import BarChart from '../../components/BarChart';
import GoalFigures from '../../components/GoalFigures';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import { Unanswered } from '../../components/Placard';
import RestoreProgress from '../../components/RestoreProgress';
import { formatDate, useTranslation } from '../../i18n';
import { useSettled } from '../../stores/afterPaint';
import { useProgress } from '../../stores/progressStore';
import { useToday } from '../../stores/shiftStore';
import ComparisonPanel from './ComparisonPanel';
import DutyPanel from './DutyPanel';
import PayPanel from './PayPanel';

// Below the fold, so the first cards need not wait for these.
function WeeksAndHours({ progress: { weeks, month } }) {
  const { t } = useTranslation();
  const bars = weeks.map((week) => ({
    label: formatDate(week.from, 'short'),
    yen: week.revenueYen,
    highlighted: week === weeks.at(-1),
  }));
  return (
    useSettled() && (
      <>
        <Panel icon="chart-bar" title={t('progress.weekly')}>
          <BarChart bars={bars} title={t('progress.weekly')} unit={t('progress.weeklyUnit')} />
        </Panel>
        <DutyPanel monthMs={month.dutyMs} />
      </>
    )
  );
}

export default function ProgressScreen() {
  const today = useToday();
  const query = useProgress();
  return (
    <Page wide>
      <RestoreProgress />
      <Panel>
        <GoalFigures today={today} />
      </Panel>
      {query.data ? (
        <>
          <PayPanel month={query.data.month} />
          <ComparisonPanel progress={query.data} />
          <WeeksAndHours progress={query.data} />
        </>
      ) : (
        <Unanswered query={query} />
      )}
    </Page>
  );
}
