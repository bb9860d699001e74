// Spots a day or a ride that the logbook already has under another id: recorded in the app,
// typed in by hand, or imported from a different file.

import { MINUTE_MS, dateOfShift, plusDays } from '../calendar.js';
import { groupBy } from '../lists.js';
import { hasTimes } from '../report/rows.js';
import { lastPressAt, logRevenueYen } from '../shift/shiftLog.js';

// A meter's clock and a driver's note differ by a few minutes.
const SAME_ROW_WITHIN_MS = 5 * MINUTE_MS;

const overlap = ([from, to], [otherFrom, otherTo]) => from < otherTo && otherFrom < to;
const spanOfLog = (log) => [log.shift.departAt, log.shift.returnAt ?? lastPressAt(log)];

export function spanOfRow(row) {
  const from = row.onAt ?? row.startAt;
  return [from, row.offAt ?? row.endAt ?? from];
}

export function isSameRow(row, other) {
  const [span, otherSpan] = [spanOfRow(row), spanOfRow(other)];
  return overlap(span, otherSpan) || Math.abs(span[0] - otherSpan[0]) <= SAME_ROW_WITHIN_MS;
}

function isSameDay(shape, log, other) {
  const sameDate = dateOfShift(log.shift) === dateOfShift(other.shift);
  const bothTimed = hasTimes(log.shift) && hasTimes(other.shift);
  const sameHours = bothTimed && overlap(spanOfLog(log), spanOfLog(other));
  // A spreadsheet's times are rough, so its date is enough.
  if (shape !== 'export') return sameDate || sameHours;

  // A shift that holds this one's rides was cut off it, and one without revenue doubles nothing.
  const wasCutOff = () => other.rides.some(({ id }) => log.rides.some((ride) => ride.id === id));
  return (bothTimed ? sameHours : sameDate) && logRevenueYen(other) > 0 && !wasCutOff();
}

// Gives a test for the file's logs.
export function createDoubleDayTest(file, presentLogs) {
  const inFile = new Set(file.logs.map((log) => log.shift.id));
  const others = presentLogs.filter((log) => !inFile.has(log.shift.id));
  const byDate = groupBy(others, (log) => dateOfShift(log.shift));
  return (log) =>
    [-1, 0, 1]
      .flatMap((days) => byDate.get(plusDays(dateOfShift(log.shift), days)) ?? [])
      .some((other) => isSameDay(file.shape, log, other));
}
