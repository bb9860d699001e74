// A shift cut into legs, which is all that analysis and suggestions read. A leg is a ride with the
// vacant time before it, or the time on duty that led to no ride. Breaks belong to no leg.

import { HOUR_MS, MINUTE_MS, dateOfShift, hourOf, weekdayOf } from '../calendar.js';
import { sum } from '../lists.js';
import { cellOf } from '../places/cells.js';
import { poolSampleOf } from '../pool/samples.js';
import { finishedRides, hasLump, rideRevenueYen } from '../shift/shiftLog.js';

const minutesIn = (parts) => sum(parts, (part) => part.minutes);

function splitByHour(from, to) {
  const parts = [];
  for (let at = from; at < to;) {
    const end = Math.min(to, (Math.floor(at / HOUR_MS) + 1) * HOUR_MS);
    parts.push({ hour: hourOf(at), minutes: (end - at) / MINUTE_MS });
    at = end;
  }
  return parts;
}

// A break that was never ended lasts until the press that ends this stretch.
const breaksWithin = (breaks, from, to) =>
  breaks.filter((rest) => rest.startAt < to && (rest.startAt >= from || rest.endAt > from));

function vacantHours(from, to, breaks) {
  const parts = [];
  let at = from;
  for (const rest of breaks) {
    parts.push(...splitByHour(at, rest.startAt));
    at = Math.max(at, rest.endAt ?? to);
  }
  return [...parts, ...splitByHour(at, to)].map((part) => ({ ...part, revenueYen: 0 }));
}

// A fare is earned evenly over its ride, so a long one taken at 07:58 does not swamp seven o'clock.
function occupiedHours(from, ride) {
  const revenueYen = rideRevenueYen(ride);
  const parts = splitByHour(from, ride.offAt);
  if (parts.length === 0) return [{ hour: hourOf(ride.onAt), minutes: 0, revenueYen }];
  const yenPerMinute = revenueYen / minutesIn(parts);
  return parts.map((part) => ({ ...part, revenueYen: part.minutes * yenPerMinute }));
}

// `since` is the press before the ride: { at, dropOffCell }. `at` is null if nobody recorded it.
function rideLeg({ shift, breaks }, ride, since) {
  // Filed as the pool files it, so that own and pooled rides are compared like with like.
  const { cell, hourBand, weekday, weather, method, fareYen } = poolSampleOf(ride, shift);
  const from = since.at ?? ride.onAt;
  const rests = breaksWithin(breaks, from, ride.onAt);
  const vacant = vacantHours(from, ride.onAt, rests);
  const occupied = occupiedHours(Math.max(from, ride.onAt), ride);
  const hours = [...vacant, ...occupied];
  const minutes = minutesIn(hours);
  // Overlapping rides, or rows with no times, say nothing about how long a fare took to find.
  const isTimed = since.at !== null && from <= ride.onAt && minutes > 0;
  return {
    rides: 1,
    demandWeekday: weekday,
    hour: hourBand,
    weather,
    method,
    cell: isTimed ? cell : null,
    dropOffCellBefore: isTimed && rests.length === 0 ? since.dropOffCell : null,
    fareYen,
    pickupFeeYen: ride.pickupFeeYen,
    vacantMin: minutesIn(vacant),
    rideMin: minutesIn(occupied),
    hours: minutes > 0 ? hours : [],
  };
}

const emptyLeg = (hours, weather) => ({
  rides: 0,
  weather,
  method: null,
  cell: null,
  dropOffCellBefore: null,
  hours,
});

// An import may know only the date, or start the shift at its first pickup for want of better.
function departureOf({ shift, rides }) {
  const onlyDateKnown = shift.status === 'closed' && shift.returnAt === null;
  return onlyDateKnown || rides[0]?.onAt <= shift.departAt ? null : shift.departAt;
}

export function legsOf(log) {
  const { shift, breaks } = log;
  // Rides are missing from such a day, so its hours would look idle.
  if (hasLump(shift)) return [];

  const legs = [];
  let since = { at: departureOf(log), dropOffCell: null };
  for (const ride of finishedRides(log)) {
    legs.push(rideLeg(log, ride, since));
    if (ride.offAt >= (since.at ?? 0)) {
      since = { at: ride.offAt, dropOffCell: cellOf({ lat: ride.offLat, lng: ride.offLng }) };
    }
  }
  if (since.at !== null && shift.returnAt !== null) {
    const rests = breaksWithin(breaks, since.at, shift.returnAt);
    const hours = vacantHours(since.at, shift.returnAt, rests);
    if (hours.length > 0) legs.push(emptyLeg(hours, legs.at(-1)?.weather ?? null));
  }

  const date = dateOfShift(shift);
  const weekday = weekdayOf(date);
  return legs.map((leg) => ({ date, weekday, ...leg }));
}
