import fc from 'fast-check';
import { shiftLog } from '../../test/support/records.js';
import { HOUR_MS, clockOf, dateOf, dateOfShift, startOfDate } from '../calendar.js';
import { sum } from '../lists.js';
import { isLive } from '../records/versions.js';
import { assembleShiftLogs } from '../shift/shiftLog.js';
import { canMerge, cutAtLongGap, groupIntoReports, mergeReports, splitByDay } from './regroup.js';
import { reportTotals } from './totals.js';

let ids = 0;
const newId = () => `new-${++ids}`;

function applied(logs, edits) {
  const merged = (collection, records) => {
    const byId = new Map(records.map((record) => [record.id, record]));
    for (const edit of edits?.[collection] ?? [])
      byId.set(edit.id, { ...byId.get(edit.id), ...edit });
    return [...byId.values()].filter(isLive);
  };
  return assembleShiftLogs({
    shifts: merged(
      'shifts',
      logs.map((log) => log.shift),
    ),
    rides: merged(
      'rides',
      logs.flatMap((log) => log.rides),
    ),
    breaks: merged(
      'breaks',
      logs.flatMap((log) => log.breaks),
    ),
  });
}

test('Merge needs at most 24 hours from the earlier Return to the later Depart', () => {
  const earlier = [shiftLog({ id: 'a', depart: '2026-03-10 08:00', minutes: 600 })];
  const later = (depart, minutes) => [shiftLog({ id: 'b', depart, minutes })];
  expect(canMerge(earlier, later('2026-03-11 18:00', 60))).toBe(true);
  expect(canMerge(earlier, later('2026-03-11 18:01', 60))).toBe(false);
  expect(canMerge(earlier, later('2026-03-11 08:00'))).toBe(false);
});

test('a shift that ran over two working days is cut at its long gap', () => {
  const log = shiftLog({
    depart: '2026-03-10 08:00',
    minutes: 34 * 60,
    distanceM: 300_000,
    rides: [
      { on: 540, off: 560, distanceM: 2000 },
      { on: 1500, off: 1520, distanceM: 4000 },
    ],
    breaks: [
      { start: 240, end: 300 },
      { start: 580, end: 1480 },
      { start: 1700, end: 1760 },
    ],
  });
  const outline = applied([log], cutAtLongGap(log, newId)).map(({ shift, rides, breaks }) =>
    [
      dateOfShift(shift),
      clockOf(shift.departAt),
      clockOf(shift.returnAt),
      shift.distanceM,
      rides.length,
      breaks.length,
    ].join(' '),
  );
  expect(outline).toEqual([
    '2026-03-10 08:00 17:20 100000 1 1',
    '2026-03-11 09:00 18:00 200000 1 1',
  ]);
});

test('any run of merges, splits and cuts keeps every yen, and a split leaves one report a date', () => {
  const ride = fc.record({
    hour: fc.nat(12),
    fareYen: fc.nat(20_000),
    pickupFeeYen: fc.nat(500),
    tollYen: fc.nat(2000),
  });
  const day = fc.record({ restHours: fc.nat(30), rides: fc.array(ride, { maxLength: 4 }) });
  const step = fc.tuple(fc.constantFrom('merge', 'merge', 'split', 'cut'), fc.nat());
  const money = (logs) =>
    ['revenueYen', 'tollsYen', 'rides'].map((figure) =>
      sum(groupIntoReports(logs), (report) => reportTotals(report, 0)[figure]),
    );

  const property = fc.property(
    fc.array(day, { minLength: 2, maxLength: 6 }),
    fc.array(step),
    (days, steps) => {
      let at = startOfDate('2026-01-29');
      let logs = days.map(({ restHours, rides }, n) => {
        at += (13 + restHours) * HOUR_MS;
        const timed = rides.map(({ hour, ...fares }) => ({
          on: hour * 60,
          off: hour * 60 + 30,
          ...fares,
        }));
        return shiftLog({
          id: `s${n}`,
          depart: `${dateOf(at)} ${clockOf(at)}`,
          minutes: 780,
          rides: timed,
        });
      });
      logs = applied(logs);
      const before = money(logs);
      for (const [action, pick] of steps) {
        const reports = groupIntoReports(logs);
        const [report, next] = reports.slice(pick % reports.length);
        if (action === 'merge') logs = applied(logs, next && mergeReports(report, next));
        if (action === 'cut') logs = applied(logs, cutAtLongGap(report[0], newId));
        if (action === 'split') {
          const edits = splitByDay(report, newId);
          const dates = new Set(report.map((log) => dateOfShift(log.shift)));
          expect(groupIntoReports(applied(report, edits))).toHaveLength(dates.size);
          logs = applied(logs, edits);
        }
        expect(money(logs)).toEqual(before);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
