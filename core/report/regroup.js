// Merge, Split by day, and cutting a shift in two. Shift.reportId decides which report a shift
// is in. Shifts are saved whole, because a stand-in shift has no stored version to edit.

import { DAY_MS, HOUR_MS, dateOfShift } from '../calendar.js';
import { groupBy, idsOf, sum } from '../lists.js';
import { newReportFor } from '../records/blanks.js';
import { tombstone } from '../records/versions.js';
import { lastPressAt } from '../shift/shiftLog.js';

const MAX_SHIFTS_IN_REPORT = 100;

// Longer than any break in a working day, and shorter than the legal rest between two.
const REST_BETWEEN_DAYS_MS = 6 * HOUR_MS;

// Each report as the list of its shift logs, earliest first.
export const groupIntoReports = (logs) => [...groupBy(logs, (log) => log.shift.reportId).values()];

function fileUnder(reportId, logs, mergedFrom = null) {
  const shifts = logs.map((log) => ({ ...log.shift, reportId }));
  const shiftIds = idsOf(shifts);
  return { shifts, report: { ...newReportFor(shifts[0]), shiftIds, mergedFrom } };
}

export function canMerge(earlier, later) {
  const last = earlier.at(-1);
  const logs = [...earlier, ...later];
  return (
    logs.length <= MAX_SHIFTS_IN_REPORT &&
    logs.every((log) => log.shift.status === 'closed') &&
    later[0].shift.departAt - (last.shift.returnAt ?? lastPressAt(last)) <= DAY_MS
  );
}

export function mergeReports(earlier, later) {
  if (!canMerge(earlier, later)) return null;
  const [keptId, goneId] = [earlier[0].shift.reportId, later[0].shift.reportId];
  const { shifts, report } = fileUnder(keptId, [...earlier, ...later], [keptId, goneId]);
  return { shifts, reports: [report, tombstone(goneId)] };
}

const byDate = (logs) => [...groupBy(logs, (log) => dateOfShift(log.shift)).values()];

export const canSplit = (logs) => byDate(logs).length > 1;

export function splitByDay(logs, newId) {
  if (!canSplit(logs)) return null;
  const days = byDate(logs).map((day, n) => fileUnder(n ? newId() : day[0].shift.reportId, day));
  return { shifts: days.flatMap((day) => day.shifts), reports: days.map((day) => day.report) };
}

// The longest pause between two rides, if it is long enough to have been a night at home.
export function longGap({ shift, rides }) {
  if (shift.status !== 'closed') return null;
  const gaps = rides
    .slice(1)
    .map((ride, n) => ({ from: rides[n].offAt ?? rides[n].onAt, to: ride.onAt }))
    .filter(({ from, to }) => to - from >= REST_BETWEEN_DAYS_MS);
  return gaps.sort((a, b) => b.to - b.from - (a.to - a.from))[0] ?? null;
}

// Both halves are flagged: the times at the cut, and the shares of the distance, are estimates.
export function cutAtLongGap(log, newId) {
  const gap = longGap(log);
  if (!gap) return null;
  const { shift, rides, breaks } = log;
  const laterRides = rides.filter((ride) => ride.onAt >= gap.to);
  const occupiedM = (some) => sum(some, (ride) => ride.distanceM);
  const laterM = Math.round(shift.distanceM * (occupiedM(laterRides) / occupiedM(rides) || 0));

  const first = {
    ...shift,
    returnAt: gap.from,
    returnLat: null,
    returnLng: null,
    returnOdometerKm: null,
    distanceM: shift.distanceM - laterM,
    needsReview: true,
  };
  const second = {
    ...shift,
    id: newId(),
    reportId: newId(),
    departAt: gap.to,
    departLat: null,
    departLng: null,
    departOdometerKm: null,
    distanceM: laterM,
    lumpRevenueYen: 0,
    lumpRides: 0,
    note: '',
    needsReview: true,
  };
  const moved = ({ id }) => ({ id, shiftId: second.id });
  return {
    shifts: [first, second],
    reports: [newReportFor(second)],
    rides: laterRides.map(moved),
    breaks: breaks
      .filter((rest) => rest.startAt >= gap.from)
      .map((rest) => (rest.startAt >= gap.to ? moved(rest) : tombstone(rest.id))),
  };
}
