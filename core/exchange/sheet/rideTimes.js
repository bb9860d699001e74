// Puts ride rows on the calendar and into shifts. Some files date 01:30 by the shift's date and
// others by the calendar, and some list the newest ride first.

import { DAY_MINUTES, DAY_MS, HOUR_MS, dateOf, instantOn } from '../../calendar.js';
import { groupBy, sum } from '../../lists.js';
import { endAfter } from '../times.js';

const LONGEST_PAUSE_HOURS = 6;
const LONGEST_ROW_MS = 16 * HOUR_MS;

const pairs = (items) => items.slice(1).map((item, n) => [items[n], item]);

// A long step back is midnight, so only short ones speak for "newest first".
function isNewestFirst(clocks) {
  const vote = ([a, b]) => (a - b > LONGEST_PAUSE_HOURS * 60 ? 0 : Math.sign(a - b));
  return sum(pairs(clocks), vote) > 0;
}

const from = (opening) => (minutes) => (minutes < opening ? minutes + DAY_MINUTES : minutes);

// The clock time of a date's first row; earlier times are past midnight. Rows in no order begin
// after their longest pause.
function openingMinutes(clocks) {
  const first = clocks[0] % DAY_MINUTES;
  if (pairs(clocks.map(from(first))).every(([a, b]) => a <= b)) return first;
  const dial = clocks.map((minutes) => minutes % DAY_MINUTES).sort((a, b) => a - b);
  const pauses = pairs([dial.at(-1) - DAY_MINUTES, ...dial]);
  return pauses.sort(([a, b], [c, d]) => d - c - (b - a))[0][1];
}

function withInstants(entries) {
  const clocksOf = (some) => some.map((entry) => entry.start.minutes);
  const ordered = isNewestFirst(clocksOf(entries)) ? [...entries].reverse() : entries;
  return [...groupBy(ordered, (entry) => entry.date)].flatMap(([date, ofDate]) => {
    const pastMidnight = from(openingMinutes(clocksOf(ofDate)));
    return ofDate.map((entry) => {
      const { row, start, end } = entry;
      const startAt = instantOn(date, start.dateText ? start.minutes : pastMidnight(start.minutes));
      const endAt = end ? endAfter(startAt, end.minutes) : startAt;
      if (endAt - startAt > LONGEST_ROW_MS) {
        row.complain('ends_before_start', row.has('off') ? 'off' : 'end');
      }
      return { ...entry, startAt, endAt };
    });
  });
}

// The rows of each shift in time order, by the shift's date.
export function groupIntoShifts(entries) {
  let [first, previous] = [null, null];
  const inTimeOrder = withInstants(entries).sort((a, b) => a.startAt - b.startAt);
  return groupBy(inTimeOrder, (entry) => {
    const carriesOn =
      previous &&
      entry.startAt - previous.endAt < LONGEST_PAUSE_HOURS * HOUR_MS &&
      entry.startAt - first.startAt < DAY_MS &&
      // A file that keeps 01:30 under the day before means a new shift by a new date.
      (entry.date === previous.date || dateOf(previous.startAt) === previous.date);
    if (!carriesOn) first = entry;
    previous = entry;
    return first.date;
  });
}
