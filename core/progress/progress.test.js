import { shiftLog } from '../../test/support/records.js';
import { DEFAULT_PROFILE } from '../records/blanks.js';
import { goalProgress } from './goal.js';
import { estimatePay } from './pay.js';
import { payMonth } from './payMonth.js';
import { progressPeriods, summariseProgress } from './progress.js';

test.each([
  ['2026-03-20', 20, 0, '2026-02-21', '2026-03-20'],
  ['2026-03-21', 20, 0, '2026-03-21', '2026-04-20'],
  ['2026-02-10', 31, 0, '2026-02-01', '2026-02-28'],
  ['2028-03-01', 30, 1, '2028-01-31', '2028-02-29'],
  ['2026-12-31', 15, 12, '2025-12-16', '2026-01-15'],
])(
  'on %s with closing day %d, %d months back, pay runs from %s to %s',
  (date, day, back, from, to) => {
    expect(payMonth(date, day, back)).toEqual({ from, to });
  },
);

const lowerRate = {
  payRatePct: 48,
  payThresholdKind: 'lower_rate',
  payThresholdYen: 430_000,
  payLowerRatePct: 38,
};
const basePlus = {
  payRatePct: 58,
  payThresholdKind: 'base_plus',
  payThresholdYen: 432_000,
  payBaseYen: 198_873,
};

test.each([
  [900_000, 540_000, { payRatePct: 60 }],
  [900_000, 490_909, { payRatePct: 60, payBeforeTax: true }],
  [429_900, 163_362, lowerRate],
  [430_000, 206_400, lowerRate],
  [720_000, 365_913, basePlus],
  [100_000, 198_873, basePlus],
])('revenue of %d gives pay of %d under %j', (revenueYen, payYen, terms) => {
  expect(estimatePay(revenueYen, { ...DEFAULT_PROFILE, ...terms }).payYen).toBe(payYen);
});

test('the amount left to the goal never goes below zero', () => {
  expect(goalProgress(50_000, 32_000)).toEqual({ remainingYen: 18_000, share: 0.64 });
  expect(goalProgress(50_000, 60_000)).toEqual({ remainingYen: 0, share: 1 });
  expect(goalProgress(0, 0)).toEqual({ remainingYen: 0, share: 1 });
});

describe('with days on both sides of each boundary', () => {
  const day = (date, lumpRevenueYen) =>
    shiftLog({ id: date, depart: `${date} 00:00`, status: 'closed', lumpRevenueYen });
  const logs = [
    day('2025-03-07', 1),
    day('2025-03-08', 20),
    day('2026-02-07', 300),
    day('2026-02-08', 4000),
    // Its one ride is at 01:30 on 1 March.
    shiftLog({
      depart: '2026-02-28 08:00',
      minutes: 1200,
      rides: [{ on: 1050, off: 1070, fareYen: 50_000 }],
    }),
    day('2026-03-02', 600_000),
  ];
  const on = (today) => summariseProgress(logs, { today, closingDay: 31, now: 0 });

  test('the 7th is compared with the first 7 days of earlier months, their totals beside', () => {
    expect(on('2026-03-07')).toMatchObject({
      month: { dayOfMonth: 7, revenueYen: 600_000, dutyMs: 0 },
      previousMonth: { soFarYen: 300, totalYen: 54_300, aheadYen: 599_700 },
      lastYear: { soFarYen: 1, totalYen: 21 },
    });
  });

  test('the 31st is compared with the whole of a shorter month, and no more', () => {
    expect(on('2026-03-31').previousMonth.soFarYen).toBe(54_300);
  });

  test('weeks run from Monday, and are read even where they reach behind the previous month', () => {
    const { weeks } = on('2026-03-07');
    expect(weeks.map((week) => week.revenueYen)).toEqual([0, 4300, 0, 0, 50_000, 600_000]);
    expect(progressPeriods('2026-03-07', 31)).toEqual([
      { from: '2025-03-01', to: '2025-03-31' },
      { from: '2026-01-26', to: '2026-03-31' },
    ]);
  });
});
