// The daily reports, a month at a time, with Merge between two that may be joined.

import { useMemo } from 'react';
import { dateOfShift, firstOfMonth } from '@andon/core/calendar';
import { canMerge } from '@andon/core/report/regroup';
import ActionButton from '../../components/ActionButton';
import AdSlot from '../../components/AdSlot';
import ListPage from '../../components/ListPage';
import Placard, { Unanswered } from '../../components/Placard';
import RestoreProgress from '../../components/RestoreProgress';
import { useTranslation } from '../../i18n';
import { useLatestMonth, useReportsAround } from '../../stores/reportStore';
import { useDay } from '../../stores/shiftStore';
import HistoryRow from './HistoryRow';
import MonthPanel from './MonthPanel';

const MONTH = /^20\d\d-(0[1-9]|1[0-2])$/;

function listMonth(reports, month) {
  const inMonth = (log) => firstOfMonth(dateOfShift(log.shift)) === month;
  const items = reports.map((logs, n) => ({
    key: logs[0].shift.reportId,
    logs,
    mergesWith: n > 0 && canMerge(reports[n - 1], logs) ? reports[n - 1] : null,
  }));
  return {
    items: items.filter(({ logs }) => logs.some(inMonth)).reverse(),
    logs: reports.flat().filter(inMonth),
  };
}

export default function HistoryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const latestShift = useDay((day) => day.latestShift);
  const asked = route.params?.month;
  const latestMonth = useLatestMonth();
  const month = MONTH.test(asked) ? firstOfMonth(asked) : latestMonth;
  const query = useReportsAround(month);
  const { items, logs } = useMemo(() => listMonth(query.data ?? [], month), [query.data, month]);
  // Once the driver steps through the months, the steps stay in place while each is read.
  if (!query.data && !asked) return <Unanswered query={query} />;

  return (
    <ListPage
      header={
        <>
          <RestoreProgress />
          <MonthPanel
            month={month}
            logs={query.data && logs}
            onMonth={(date) => navigation.setParams({ month: date.slice(0, 7) })}
          />
          <AdSlot placement="history" />
        </>
      }
      items={items}
      heightOf={(item) => (item.mergesWith ? 112 : 64)}
      renderItem={({ key, ...report }) => <HistoryRow {...report} />}
      footer={
        <>
          {!query.data && <Unanswered query={query} />}
          {query.data && items.length === 0 && (
            <Placard
              icon="book-open-variant"
              title={t(latestShift ? 'history.emptyMonth' : 'common.noShifts')}
            />
          )}
          <ActionButton mode="raised" icon="plus" onPress={() => navigation.navigate('PastShift')}>
            {t('common.screens.PastShift')}
          </ActionButton>
          <ActionButton
            mode="text"
            icon="tray-arrow-down"
            onPress={() => navigation.navigate('Exchange')}
          >
            {t('history.import')}
          </ActionButton>
        </>
      }
    />
  );
}
