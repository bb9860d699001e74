// The Progress screen's figures: this pay month beside earlier ones, and the recent weeks.

import { dateOfShift, daysBetween, plusDays, weekdayOf } from '../calendar.js';
import { sum } from '../lists.js';
import { dutyMs } from '../report/totals.js';
import { logRevenueYen } from '../shift/shiftLog.js';
import { payMonth } from './payMonth.js';

const WEEKS_SHOWN = 6;

// Weeks run from Monday.
function recentWeeks(today) {
  const monday = plusDays(today, -((weekdayOf(today) + 6) % 7));
  return Array.from({ length: WEEKS_SHOWN }, (_, n) => {
    const from = plusDays(monday, 7 * (n + 1 - WEEKS_SHOWN));
    return { from, to: plusDays(from, 6) };
  });
}

// The periods whose shift logs `summariseProgress` needs.
export function progressPeriods(today, closingDay) {
  const [from] = [payMonth(today, closingDay, 1).from, recentWeeks(today)[0].from].sort();
  return [payMonth(today, closingDay, 12), { from, to: payMonth(today, closingDay).to }];
}

export function summariseProgress(logs, { today, closingDay, now }) {
  const days = logs.map((log) => ({ log, date: dateOfShift(log.shift), yen: logRevenueYen(log) }));
  const within = ({ from, to }) => days.filter(({ date }) => date >= from && date <= to);
  const revenueIn = (period) => sum(within(period), ({ yen }) => yen);

  const month = payMonth(today, closingDay);
  const revenueYen = revenueIn(month);
  const dayOfMonth = daysBetween(month.from, today) + 1;

  function compare(monthsBack) {
    const period = payMonth(today, closingDay, monthsBack);
    const [sameDay] = [plusDays(period.from, dayOfMonth - 1), period.to].sort();
    const soFarYen = revenueIn({ from: period.from, to: sameDay });
    return {
      ...period,
      shifts: within(period).length,
      soFarYen,
      totalYen: revenueIn(period),
      aheadYen: revenueYen - soFarYen,
    };
  }

  return {
    month: {
      ...month,
      dayOfMonth,
      revenueYen,
      shifts: within(month).length,
      dutyMs: sum(within(month), ({ log }) => dutyMs(log, now)),
    },
    previousMonth: compare(1),
    lastYear: compare(12),
    weeks: recentWeeks(today).map((week) => ({ ...week, revenueYen: revenueIn(week) })),
  };
}
