// Finds what corrected times run into. A clash is { code, from, to, number }, or null for none.
// Times are compared by the minute, as the driver reads them.

import { dateOfShift } from '../calendar.js';
import { hasTimes, reportRows } from './rows.js';
import { minuteOf } from './typedTimes.js';

const before = (a, b) => minuteOf(a) < minuteOf(b);
const overlap = (a, b) => before(a.from, b.to) && before(b.from, a.to);

function spansOf(logs, shiftId, now) {
  return reportRows(logs)
    .filter(({ ride, rest }) => (ride ?? rest)?.shiftId === shiftId)
    .map(({ kind, key, at, number, ride, rest }) => ({
      id: key,
      kind,
      number,
      from: at,
      to: (ride ? ride.offAt : rest.endAt) ?? now,
    }));
}

function ownClash({ from, to }, now) {
  if (before(to, from)) return { code: 'backwards', from, to };
  return before(now, to) ? { code: 'future', to } : null;
}

// `span` is { id, shiftId, from, to } for a ride or a break in the report that `logs` make up.
export function rowClash(logs, span, now) {
  const { shift } = logs.find((log) => log.shift.id === span.shiftId);
  if (before(span.from, shift.departAt)) return { code: 'before_depart', from: shift.departAt };
  if (shift.returnAt !== null && before(shift.returnAt, Math.max(span.from, span.to))) {
    return { code: 'after_return', to: shift.returnAt };
  }
  const other = spansOf(logs, shift.id, now).find(
    (row) => row.id !== span.id && overlap(row, span),
  );
  return ownClash(span, now) ?? (other ? { ...other, code: `overlaps_${other.kind}` } : null);
}

// `neighbours` are the shifts of the days around this one.
export function shiftClash(logs, shift, neighbours, now) {
  const others = neighbours.filter((other) => other.id !== shift.id);
  const spanOf = (some) => ({ from: some.departAt, to: some.returnAt ?? now });
  if (before(now, shift.departAt)) return { code: 'future', to: shift.departAt };

  // A total without times stands for its whole date, so nothing else may share that date.
  const sameDay = others.find(
    (other) => dateOfShift(other) === dateOfShift(shift) && !(hasTimes(other) && hasTimes(shift)),
  );
  if (sameDay && shift.manual) return { code: 'day_taken', from: sameDay.departAt };
  if (!hasTimes(shift)) return null;

  const span = spanOf(shift);
  const leftOut = spansOf(logs, shift.id, span.to).find(
    (row) => before(row.from, span.from) || before(span.to, row.to),
  );
  if (leftOut) return { ...leftOut, code: `leaves_out_${leftOut.kind}` };
  const other = others
    .filter(hasTimes)
    .map(spanOf)
    .find((rival) => overlap(rival, span));
  return ownClash(span, now) ?? (other ? { ...other, code: 'overlaps_shift' } : null);
}
