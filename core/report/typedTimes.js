// Turns a typed clock time, in minutes after midnight, into the instant that the driver means.

import { DAY_MS, MINUTE_MS, dateOf, startOfDate } from '../calendar.js';

const DAY_MINUTES = DAY_MS / MINUTE_MS;

export const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);

// A form shows whole minutes, so a time that reads the same as a recorded one keeps its seconds.
const keepSeconds = (instant, recorded) =>
  recorded.find((at) => at !== null && minuteOf(at) === minuteOf(instant)) ?? instant;

const instantOnDate = (date, minutes, recorded = null) =>
  keepSeconds(startOfDate(date) + minutes * MINUTE_MS, [recorded]);

// The first such time after `from`. If that is ambiguous because `recorded` is more than a day
// after `from`, the one nearest to `recorded`.
export function instantAfter(from, minutes, recorded = null) {
  let instant = instantOnDate(dateOf(from), minutes);
  if (minuteOf(instant) < minuteOf(from)) instant += DAY_MS;
  if (recorded - from >= DAY_MS && minutes < DAY_MINUTES) {
    instant += Math.max(0, Math.round((recorded - instant) / DAY_MS)) * DAY_MS;
  }
  return keepSeconds(instant, [recorded, from]);
}

// The reading that falls inside the shift, or else nearest to it.
function instantInShift(shift, minutes, { recorded = null, now }) {
  const endAt = shift.returnAt ?? (shift.status === 'active' ? now : shift.departAt + DAY_MS);
  const first = instantOnDate(dateOf(shift.departAt), minutes);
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
  const departAt = instantOnDate(date, from ?? 0, shift.departAt);
  return { departAt, returnAt: to === null ? null : instantAfter(departAt, to, shift.returnAt) };
}
