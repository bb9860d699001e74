// What the track adds to a shift's records after the presses: missing places, distance that came
// late, and the end of a forgotten break. Each edit costs a write to the server, so they are few.

import { estimateFare } from '../fare/fare.js';
import { setOffAt } from './setOff.js';
import { followRides, isAsMeasured, rideTravel, shiftDistanceM } from './stint.js';

// A smaller correction is within the wander of one fix.
const WORTH_CORRECTING_M = 25;

// Running distances are saved this often, for a phone that may have to take over.
const SHIFT_SAVED_EVERY_M = 15_000;
const RIDE_SAVED_EVERY_M = 10_000;

function placeFields(track, record, instant, latField, lngField) {
  const stored = { lat: record[latField], lng: record[lngField] };
  if (stored.lat !== null && !track.isStray(stored)) return {};
  const { lat = null, lng = null } = track.placeAt(instant) ?? {};
  return lat === stored.lat && lng === stored.lng ? {} : { [latField]: lat, [lngField]: lng };
}

function shiftFields({ stint, track }, shift) {
  const distanceM = shiftDistanceM(stint, track, shift);
  const dueM = shift.status === 'active' ? SHIFT_SAVED_EVERY_M : WORTH_CORRECTING_M;
  return {
    ...placeFields(track, shift, shift.departAt, 'departLat', 'departLng'),
    ...(Math.abs(distanceM - shift.distanceM) >= dueM && { distanceM }),
  };
}

function rideFields({ stint, track, fareTable }, ride) {
  if (ride.manual) return {};
  const travel = rideTravel(stint, track, ride);
  const { distanceM } = travel;
  const changeM = Math.abs(distanceM - ride.distanceM);
  const pickup = placeFields(track, ride, ride.onAt, 'onLat', 'onLng');
  if (ride.offAt === null)
    return { ...pickup, ...(changeM >= RIDE_SAVED_EVERY_M && { distanceM }) };

  const places = { ...pickup, ...placeFields(track, ride, ride.offAt, 'offLat', 'offLng') };
  if (changeM < WORTH_CORRECTING_M || !isAsMeasured(stint, ride)) return places;
  const computedFareYen = estimateFare(fareTable, travel, ride.onAt);
  const isEstimate = ride.needsReview && ride.fareYen === ride.computedFareYen;
  return { ...places, distanceM, computedFareYen, ...(isEstimate && { fareYen: computedFareYen }) };
}

function breakFields({ track }, rest) {
  const endAt = rest.endAt === null ? setOffAt(track, rest.startAt) : null;
  return {
    ...placeFields(track, rest, rest.startAt, 'lat', 'lng'),
    ...(endAt !== null && { endAt }),
  };
}

// Returns { shifts, rides, breaks }, each edit holding an id and the fields to change.
function dueEdits(tracked) {
  const editsOf = (records, fieldsOf) =>
    records.flatMap((record) => {
      const fields = fieldsOf(tracked, record);
      return Object.keys(fields).length > 0 ? [{ id: record.id, ...fields }] : [];
    });
  const { shift, rides, breaks } = tracked.log;
  return {
    shifts: editsOf([shift], shiftFields),
    rides: editsOf(rides, rideFields),
    breaks: editsOf(breaks, breakFields),
  };
}

// The edits that are due, and the stint to store with them.
export function followUp({ log, stint, track, fareTable }) {
  const edits = dueEdits({ log, stint: followRides(stint, log), track, fareTable });
  const corrected = edits.rides
    .filter((edit) => 'computedFareYen' in edit)
    .map((edit) => ({ ...log.rides.find((ride) => ride.id === edit.id), ...edit }));
  return { edits, stint: followRides(stint, log, corrected) };
}

// Asked after every batch of fixes, so it looks only at the rows that new fixes can change.
export function isFollowUpDue({ log, stint, track, fareTable }) {
  const isRecent = (endAt) => endAt === null || endAt >= track.heldFrom();
  const recent = {
    shift: log.shift,
    rides: log.rides.filter((ride) => isRecent(ride.offAt)),
    breaks: log.breaks.filter((rest) => isRecent(rest.endAt)),
  };
  const edits = dueEdits({ log: recent, stint, track, fareTable });
  return Object.values(edits).some((records) => records.length > 0);
}
