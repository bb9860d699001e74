// What the track adds to a shift's records after the presses: missing places, distance that came
// late, and the end of a forgotten break. Each edit costs a write to the server, so they are few.

import { estimateFare } from '../fare/fare.js';
import { setOffAt } from './setOff.js';
import { followRides, isAsMeasured, rideTravel, shiftDistanceM } from './stint.js';

// A smaller correction is within the wander of one fix.
const WORTH_CORRECTING_M = 25;

// A running shift's distance is saved this often, for a phone that may have to take over.
const SAVED_EVERY_M = 15_000;

const isWorthCorrecting = (record, distanceM) =>
  Math.abs(distanceM - record.distanceM) >= WORTH_CORRECTING_M;

const isSaveDue = (stint, distanceM) => distanceM - stint.lastSaveM >= SAVED_EVERY_M;

function placeFields(track, record, instant, latField, lngField) {
  const stored = { lat: record[latField], lng: record[lngField] };
  if (stored.lat !== null && !track.isStray(stored)) return {};
  const { lat = null, lng = null } = track.placeAt(instant) ?? {};
  return lat === stored.lat && lng === stored.lng ? {} : { [latField]: lat, [lngField]: lng };
}

// A phone whose last save is still unsent may have been replaced without knowing it. More saves
// would help nobody, and as the newest edit they could undo the other phone's Return.
function shiftFields({ stint, track, isShiftUploaded }, shift) {
  const distanceM = shiftDistanceM(stint, track, shift);
  const isDue =
    shift.status === 'active'
      ? isShiftUploaded && isSaveDue(stint, distanceM)
      : isWorthCorrecting(shift, distanceM);
  return {
    ...placeFields(track, shift, shift.departAt, 'departLat', 'departLng'),
    ...(isDue && { distanceM }),
  };
}

function rideFields({ stint, track, fareTable }, ride) {
  if (ride.manual) return {};
  const pickup = placeFields(track, ride, ride.onAt, 'onLat', 'onLng');
  if (ride.offAt === null) return pickup;

  const places = { ...pickup, ...placeFields(track, ride, ride.offAt, 'offLat', 'offLng') };
  const travel = rideTravel(stint, track, ride);
  const { distanceM } = travel;
  if (!isWorthCorrecting(ride, distanceM) || !isAsMeasured(stint, ride)) return places;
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
export function followUp(tracked) {
  const { log, stint, track } = tracked;
  const edits = dueEdits({ ...tracked, stint: followRides(stint, log) });
  const corrected = edits.rides
    .filter((edit) => 'computedFareYen' in edit)
    .map((edit) => ({ ...log.rides.find((ride) => ride.id === edit.id), ...edit }));
  const distanceM = shiftDistanceM(stint, track, log.shift);
  const lastSaveM = isSaveDue(stint, distanceM) ? distanceM : stint.lastSaveM;
  return { edits, stint: { ...followRides(stint, log, corrected), lastSaveM } };
}

// Asked after every batch of fixes, so it looks only at the rows that new fixes can change.
export function isFollowUpDue({ log, stint, track, fareTable }) {
  if (isSaveDue(stint, shiftDistanceM(stint, track, log.shift))) return true;
  const isRecent = (endAt) => endAt === null || endAt >= track.heldFrom();
  const recent = {
    shift: log.shift,
    rides: log.rides.filter((ride) => isRecent(ride.offAt)),
    breaks: log.breaks.filter((rest) => isRecent(rest.endAt)),
  };
  const edits = dueEdits({ log: recent, stint, track, fareTable });
  return Object.values(edits).some((records) => records.length > 0);
}
