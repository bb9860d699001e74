// A file with a row per ride: the rides and breaks of each working day become one shift.

import { DAY_MINUTES } from '../../calendar.js';
import { groupBy } from '../../lists.js';
import { newBreak, newRide } from '../../records/blanks.js';
import { rideRevenueYen } from '../../shift/shiftLog.js';
import { mapInSteps } from '../steps.js';
import { importedId, importedShift, readDuty, refuseRepeats } from './importedShift.js';
import { readRideRow, startField } from './rideFields.js';
import { groupIntoShifts } from './rideTimes.js';
import { settleDates } from './rowDates.js';

// Rows with the same key are numbered, so a row added elsewhere changes no other row's id.
const withIds = (entries, keyOf) =>
  [...groupBy(entries, keyOf)].flatMap(([key, same]) =>
    same.map((entry, n) => ({ ...entry, id: importedId(key, n + 1) })),
  );

// The fare is no part of it: correcting one in the file does not make a second ride.
const timeKey = ({ ride, date, start }) =>
  `${ride ? 'ride' : 'break'}-${date}-${start.minutes % DAY_MINUTES}`;

function timedLog([date, entries]) {
  refuseRepeats(
    // Without an end time, two fares may well be noted under one minute.
    entries.filter((entry) => entry.end),
    ({ startAt, endAt, ride }) => [startAt, endAt, ride?.fareYen].join(),
  );
  const [{ row, startAt: firstAt }] = entries;
  const lastAt = entries.reduce((latest, entry) => Math.max(latest, entry.endAt), firstAt);
  const duty = readDuty(row, date, 'depart', 'return');
  const shiftId = importedId('rides', date);
  const shift = importedShift(shiftId, date, row, {
    departAt: Math.min(firstAt, duty?.departAt ?? firstAt),
    returnAt: Math.max(lastAt, duty?.returnAt ?? lastAt),
  });

  const rowsOf = (kind) => entries.filter((entry) => entry[kind]);
  return {
    shift,
    rides: rowsOf('ride').map(({ id, ride, startAt, endAt }) =>
      newRide({ ...ride, id, shiftId, onAt: startAt, offAt: endAt }),
    ),
    breaks: rowsOf('rest').map(({ id, rest, startAt, endAt }) =>
      newBreak({ ...rest, id, shiftId, startAt, endAt }),
    ),
  };
}

// Fares without times sit on a shift of which only the date is known.
function untimedLog([date, entries]) {
  const shift = importedShift(importedId('fares', date), date, entries[0].row);
  const at = { shiftId: shift.id, onAt: shift.departAt, offAt: shift.departAt };
  const rides = withIds(entries, ({ ride }) => `fare-${date}-${rideRevenueYen(ride)}`);
  return { shift, rides: rides.map(({ id, ride }) => newRide({ ...ride, ...at, id })), breaks: [] };
}

export function* readRideRows(rowEntries, given, [from, to]) {
  const read = (entry) => ({ ...entry, ...readRideRow(entry.row) });
  const halfway = (from + to) / 2;
  const all = yield* mapInSteps(rowEntries, read, [from, halfway]);
  const entries = settleDates(
    all.filter(({ ride, rest }) => ride ?? rest),
    given,
  );

  // Spreadsheets attach 0:00 to dates that never had a time.
  const clockKnown = entries.some((entry) => entry.start?.minutes > 0);
  const timed = entries.filter((entry) => clockKnown && entry.start);
  const untimed = entries.filter((entry) => entry.ride && !(clockKnown && entry.start));
  const timedDates = new Set(timed.map((entry) => entry.date));
  for (const { row, date } of untimed) {
    if (timedDates.has(date)) row.complain('missing_time', startField(row));
  }
  const shifts = [...groupIntoShifts(withIds(timed, timeKey))];
  return [
    ...(yield* mapInSteps(shifts, timedLog, [halfway, to])),
    ...[...groupBy(untimed, (entry) => entry.date)].map(untimedLog),
  ];
}
