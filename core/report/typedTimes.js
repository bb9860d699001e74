// Turns a typed clock time, in minutes after midnight, into the instant that the driver means.

import { DAY_MINUTES, DAY_MS, MINUTE_MS, dateOf, instantOn } from '../calendar.js';

export const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);

// A form shows whole minutes, so a time that reads the same as a recorded one keeps its seconds.
const keepSeconds = (instant, recorded) =>
  recorded.find((at) => at !== null && minuteOf(at) === minuteOf(instant)) ?? instant;

// The first such time from `from` on.
export function instantAfter(from, minutes) {
  const sameDay = instantOn(dateOf(from), minutes);
  return minuteOf(sameDay) < minuteOf(from) ? sameDay + DAY_MS : Math.max(from, sameDay);
}

// The reading that falls inside the shift, or else nearest to it.
function instantInShift(shift, minutes, { recorded = null, now }) {
  const endAt = shift.returnAt ?? (shift.status === 'active' ? now : shift.departAt + DAY_MS);
  const first = instantOn(dateOf(shift.departAt), minutes);
  const days = minutes < DAY_MINUTES ? Math.ceil(Math.max(0, endAt - first) / DAY_MS) + 1 : 1;
  const outside = (at) => Math.max(0, shift.departAt - MINUTE_MS - at, at - endAt);
  const moved = (at) => Math.abs(at - (recorded ?? shift.departAt));
  const [best] = Array.from({ length: days }, (_, day) => first + day * DAY_MS).sort(
    (a, b) => outside(a) - outside(b) || moved(a) - moved(b),
  );
  return keepSeconds(best, [recorded, shift.departAt]);
}

// Where typed times, { from, to }, put a ride or a break. A new row has no `recorded` span.
export function spanInShift(shift, typed, recorded, now) {
  const from = instantInShift(shift, typed.from, { recorded: recorded?.from, now });
  const to = instantInShift(shift, typed.to, { recorded: recorded?.to ?? from, now });
  return { from, to: minuteOf(to) === minuteOf(from) ? Math.max(from, to) : to };
}

// A shift's times from its typed date and clocks. With no clocks, only its date is known.
export function shiftTimes(shift, { date, from, to }) {
  const departAt = keepSeconds(instantOn(date, from ?? 0), [shift.departAt]);
  if (to === null) return { departAt, returnAt: null };
  // A clock alone cannot say that a shift was longer than a day, so an untouched Return stays.
  const untouched =
    shift.returnAt !== null &&
    shift.returnAt >= departAt &&
    date === dateOf(shift.departAt) &&
    minuteOf(instantOn(dateOf(shift.returnAt), to)) === minuteOf(shift.returnAt);
  return { departAt, returnAt: untouched ? shift.returnAt : instantAfter(departAt, to) };
}
