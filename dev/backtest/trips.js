// Reads a file of taxi trips as the shift logs that each cab's app would have recorded.

import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { HOUR_MS, SECOND_MS, dateOf, startOfDate } from '@andon/core/calendar';
import { computeFare } from '@andon/core/fare/fare';
import { defaultFareTable } from '@andon/core/fare/tariffs';
import { groupBy } from '@andon/core/lists';
import { newRide, newShift } from '@andon/core/records/blanks';
import Papa from 'papaparse';
import * as v from 'valibot';

// A cab that stays empty for longer was off duty.
export const LONGEST_WAIT_MS = HOUR_MS;
// These cabs run round the clock, so their day is cut when it is quietest.
const DAY_STARTS_AT_MS = 5 * HOUR_MS;

const NUMBERS = ['on_s', 'ride_s', 'on_lat', 'on_lng', 'off_lat', 'off_lng', 'distance_m'];
const tripsSchema = v.array(
  v.object({ cab: v.union([v.number(), v.string()]), ...v.entriesFromList(NUMBERS, v.number()) }),
);

function rideOf(trip) {
  const onAt = trip.on_s * SECOND_MS;
  return newRide({
    onAt,
    offAt: onAt + trip.ride_s * SECOND_MS,
    onLat: trip.on_lat,
    onLng: trip.on_lng,
    offLat: trip.off_lat,
    offLng: trip.off_lng,
    method: 'cruise',
    fareYen: computeFare(defaultFareTable('wards_mm'), { distanceM: trip.distance_m }, onAt),
  });
}

export const workingDateAt = (instant) => dateOf(instant - DAY_STARTS_AT_MS);

const sameShift = (before, ride) =>
  ride.onAt - before.offAt <= LONGEST_WAIT_MS &&
  workingDateAt(before.onAt) === workingDateAt(ride.onAt);

function shiftLogsOf(rides) {
  const runs = [];
  for (const [n, ride] of rides.entries()) {
    if (n > 0 && sameShift(rides[n - 1], ride)) runs.at(-1).push(ride);
    else runs.push([ride]);
  }
  return runs.map((run) => ({
    // The trips have no Depart or Return, so this is a shift of which only the date is known.
    shift: newShift({ departAt: startOfDate(workingDateAt(run[0].onAt)) }),
    rides: run,
    breaks: [],
  }));
}

export const logsBefore = (cab, instant) =>
  shiftLogsOf(cab.rides.filter((ride) => ride.onAt < instant));

// Each cab is { id, rides }, in time order.
export async function readCabs(file) {
  const csv = gunzipSync(await readFile(file)).toString();
  const { data } = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const trips = v.parse(tripsSchema, data, { abortEarly: true });
  return [...groupBy(trips, (trip) => trip.cab)].map(([id, own]) => ({
    id,
    rides: own.map(rideOf).sort((a, b) => a.onAt - b.onAt),
  }));
}
