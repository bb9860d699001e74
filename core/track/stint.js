// A stint is the part of a shift that this phone tracks. It notes the distance that was already
// there when the phone took over, and which rides' distances are still the track's own.

import { lastPressAt, openRide } from '../shift/shiftLog.js';
import { MAX_DISTANCE_M } from '../vocabulary.js';
import { metresBetween } from './geometry.js';

export const beginStint = (log, now) => ({
  shiftId: log.shift.id,
  // The shift's latest edit is its Depart or its takeover.
  since: Math.min(now, Math.max(log.shift.editedAt, lastPressAt(log))),
  carriedShiftM: log.shift.distanceM,
  lastSaveM: log.shift.distanceM,
  carriedRide: null,
  measured: {},
});

const isInStint = (stint, ride) =>
  ride.shiftId === stint.shiftId && !ride.manual && (ride.offAt ?? Infinity) > stint.since;

const measureOf = (ride) => `${ride.onAt} ${ride.offAt} ${ride.distanceM}`;

// False once the driver has corrected the ride's distance or its times.
export const isAsMeasured = (stint, ride) => stint.measured[ride.id] === measureOf(ride);

// Notes each finished ride as Passenger off left it, or as the track has just corrected it.
export function followRides(stint, log, corrected = []) {
  const measured = {};
  for (const ride of log.rides) {
    if (ride.offAt !== null) measured[ride.id] = stint.measured[ride.id] ?? measureOf(ride);
  }
  for (const ride of corrected) measured[ride.id] = measureOf(ride);

  const open = openRide(log);
  const isCarriedOver = open && open.onAt <= stint.since && open.id !== stint.carriedRide?.id;
  const carriedRide = isCarriedOver
    ? { id: open.id, distanceM: open.distanceM }
    : stint.carriedRide;
  return { ...stint, carriedRide, measured };
}

// What was already on the ride, and at least the straight line from the pickup.
function carriedRideM(stint, track, ride) {
  if (ride.id !== stint.carriedRide?.id) return 0;
  const first = track.first();
  const hasLine = first && ride.onLat !== null && ride.onAt < stint.since;
  const lineM = hasLine ? metresBetween({ lat: ride.onLat, lng: ride.onLng }, first) : 0;
  return Math.max(stint.carriedRide.distanceM, Math.round(lineM));
}

const storable = (metres) => Math.min(metres, MAX_DISTANCE_M);

export function rideTravel(stint, track, ride) {
  const travel = isInStint(stint, ride) && track.travelBetween(ride.onAt, ride.offAt ?? Infinity);
  if (!travel) return { distanceM: ride.distanceM };
  return { ...travel, distanceM: storable(travel.distanceM + carriedRideM(stint, track, ride)) };
}

export function shiftDistanceM(stint, track, shift) {
  const travel = track.travelBetween(stint.since, shift.returnAt ?? Infinity);
  return travel ? storable(stint.carriedShiftM + travel.distanceM) : shift.distanceM;
}

// The instants that the track must still answer for after it has let go of their points.
export const instantsToMark = (stint, { shift, rides, breaks }) =>
  [
    stint.since,
    shift.departAt,
    shift.returnAt,
    ...rides.flatMap((ride) => [ride.onAt, ride.offAt]),
    ...breaks.map((rest) => rest.startAt),
  ].filter((instant) => instant !== null);
