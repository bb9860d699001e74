// The four buttons, and the break. Each rule takes the active shift's log (null when off duty)
// and returns the records to save, or null when the press does not apply in this state.

import { DAY_MS } from '../calendar.js';
import { newBreak, newReportFor, newRide, newShift } from '../records/blanks.js';
import { lastPressAt, openBreak, openRide } from './shiftLog.js';

export function dutyState(log) {
  if (!log) return 'off';
  return openRide(log) ? 'occupied' : 'vacant';
}

export const returnLooksForgotten = (log, now) => now - log.shift.departAt >= DAY_MS;

// Presses stay in order even when the phone's clock is set back.
const inOrder = (log, now) => Math.max(now, lastPressAt(log));

function endedBreaks(log, at) {
  const rest = openBreak(log);
  return rest ? [{ id: rest.id, endAt: at }] : [];
}

export function depart(log, { now, position, newId, userId, deviceId, driverName, carNumber }) {
  if (dutyState(log) !== 'off') return null;
  const shift = newShift({
    id: newId(),
    userId,
    reportId: newId(),
    status: 'active',
    departAt: now,
    departLat: position?.lat ?? null,
    departLng: position?.lng ?? null,
    trackingDeviceId: deviceId,
    driverName: driverName ?? '',
    carNumber: carNumber ?? '',
  });
  return { shifts: [shift], reports: [newReportFor(shift)] };
}

export function passengerOn(log, { now, position, newId, method, weather, waitCell }) {
  if (dutyState(log) !== 'vacant') return null;
  const ride = newRide({
    id: newId(),
    shiftId: log.shift.id,
    onAt: inOrder(log, now),
    onLat: position?.lat ?? null,
    onLng: position?.lng ?? null,
    method,
    weather: weather ?? null,
    waitCell: waitCell ?? null,
  });
  return { rides: [ride], breaks: endedBreaks(log, ride.onAt) };
}

// The ride stays flagged until the driver confirms its fare.
export function passengerOff(log, { now, position, distanceM, computedFareYen }) {
  if (dutyState(log) !== 'occupied') return null;
  const ride = {
    id: openRide(log).id,
    offAt: inOrder(log, now),
    offLat: position?.lat ?? null,
    offLng: position?.lng ?? null,
    distanceM,
    computedFareYen,
    fareYen: computedFareYen,
    needsReview: true,
  };
  return { rides: [ride] };
}

export function saveFare(log, { rideId, fare }) {
  if (!log?.rides.some((ride) => ride.id === rideId)) return null;
  return { rides: [{ ...fare, id: rideId, needsReview: false }] };
}

export const skipFare = (log) => (log ? {} : null);

export function returnToDepot(log, { now, position, distanceM }) {
  if (dutyState(log) !== 'vacant') return null;
  const shift = {
    id: log.shift.id,
    status: 'closed',
    returnAt: inOrder(log, now),
    returnLat: position?.lat ?? null,
    returnLng: position?.lng ?? null,
    distanceM: distanceM ?? log.shift.distanceM,
  };
  return { shifts: [shift], breaks: endedBreaks(log, shift.returnAt) };
}

// The phone has left the depot since, so its position says nothing about this Return. A ride
// left open has no known end: it is closed where it began, and flagged.
export function lateReturn(log, { returnAt, distanceM }) {
  if (dutyState(log) === 'off') return null;
  const rides = log.rides.map((ride) =>
    ride.offAt === null ? { ...ride, offAt: ride.onAt, needsReview: true } : ride,
  );
  return {
    ...returnToDepot({ ...log, rides }, { now: returnAt, distanceM }),
    rides: rides.filter((ride) => !log.rides.includes(ride)),
  };
}

export function startBreak(log, { now, position, newId }) {
  if (dutyState(log) !== 'vacant' || openBreak(log)) return null;
  const rest = newBreak({
    id: newId(),
    shiftId: log.shift.id,
    startAt: inOrder(log, now),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  });
  return { breaks: [rest] };
}

export const endBreak = (log, { now }) =>
  log && openBreak(log) ? { breaks: endedBreaks(log, inOrder(log, now)) } : null;

export const takeOver = (log, { deviceId }) =>
  log ? { shifts: [{ id: log.shift.id, trackingDeviceId: deviceId }] } : null;
