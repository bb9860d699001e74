// A shift log is { shift, rides, breaks }, each list in time order: the unit that rules work on.

import { groupBy, idsOf, sum } from '../lists.js';
import { newShift } from '../records/blanks.js';

export const LOG_COLLECTIONS = ['shifts', 'rides', 'breaks'];

export const rideRevenueYen = (ride) => ride.fareYen + ride.pickupFeeYen;

export const finishedRides = (log) => log.rides.filter((ride) => ride.offAt !== null);
export const openRide = (log) => log.rides.findLast((ride) => ride.offAt === null) ?? null;
export const openBreak = (log) => log.breaks.findLast((rest) => rest.endAt === null) ?? null;

export const hasLump = (shift) => shift.lumpRevenueYen > 0 || shift.lumpRides > 0;

export const logRevenueYen = (log) => log.shift.lumpRevenueYen + sum(log.rides, rideRevenueYen);
export const logRideCount = (log) => log.shift.lumpRides + finishedRides(log).length;

export const lastPressAt = ({ shift, rides, breaks }) =>
  Math.max(
    shift.departAt,
    ...rides.map((ride) => ride.offAt ?? ride.onAt),
    ...breaks.map((rest) => rest.endAt ?? rest.startAt),
  );

// Keeps rides visible when their shift was deleted on another phone, or has not arrived yet.
function standInShift(id, userId, rides) {
  return newShift({
    id,
    userId,
    reportId: id,
    departAt: Math.min(...rides.map((ride) => ride.onAt)),
    returnAt: Math.max(...rides.map((ride) => ride.offAt ?? ride.onAt)),
    needsReview: true,
  });
}

export const recordsOf = (logs) => ({
  shifts: logs.map((log) => log.shift),
  rides: logs.flatMap((log) => log.rides),
  breaks: logs.flatMap((log) => log.breaks),
});

const inOrderOf = (time) => (a, b) => a[time] - b[time] || (a.id < b.id ? -1 : 1);

export function assembleShiftLogs({ userId, shifts, rides, breaks }) {
  const ridesByShift = groupBy(rides, (ride) => ride.shiftId);
  const breaksByShift = groupBy(breaks, (rest) => rest.shiftId);
  const known = new Set(idsOf(shifts));
  const standIns = [...ridesByShift]
    .filter(([shiftId]) => !known.has(shiftId))
    .map(([shiftId, orphans]) => standInShift(shiftId, userId, orphans));

  return [...shifts, ...standIns].sort(inOrderOf('departAt')).map((shift) => ({
    shift,
    rides: (ridesByShift.get(shift.id) ?? []).sort(inOrderOf('onAt')),
    breaks: (breaksByShift.get(shift.id) ?? []).sort(inOrderOf('startAt')),
  }));
}
