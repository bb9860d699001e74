// Japan time (UTC+9, no daylight saving), whatever the phone's zone.
// An instant is epoch milliseconds, a date is 'YYYY-MM-DD' and a clock time is 'HH:MM'.

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = DAY_MS / MINUTE_MS;

// A fixed offset, because Hermes mishandles named time zones.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

// A Date whose local fields read as Japan's wall clock, for use with date-fns.
export const wallClock = (instant) => new UTCDateMini(instant + JAPAN_OFFSET_MS);

const asDate = (wall) => wall.toISOString().slice(0, 10);

export const dateOf = (instant) => asDate(wallClock(instant));
export const clockOf = (instant) => wallClock(instant).toISOString().slice(11, 16);
export const hourOf = (instant) => Math.floor(((instant + JAPAN_OFFSET_MS) % DAY_MS) / HOUR_MS);

export const startOfDate = (date) => Date.parse(date) - JAPAN_OFFSET_MS;
export const instantOn = (date, minutes) => startOfDate(date) + minutes * MINUTE_MS;

// 0 is Sunday.
export const weekdayOf = (date) => new UTCDateMini(date).getDay();

export const plusDays = (date, days) => asDate(addDays(new UTCDateMini(date), days));
export const plusMonths = (date, months) => asDate(addMonths(new UTCDateMini(date), months));
export const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;
export const lastOfMonth = (date) => asDate(endOfMonth(new UTCDateMini(date)));

export const daysBetween = (fromDate, toDate) =>
  differenceInCalendarDays(new UTCDateMini(toDate), new UTCDateMini(fromDate));

// A shift, with all its rides, belongs to the date on which it departed.
export const dateOfShift = (shift) => dateOf(shift.departAt);

const STILL_TODAY_AFTER_RETURN_MS = 8 * HOUR_MS;

export function workingToday(latestShift, now) {
  const stillToday =
    latestShift &&
    (latestShift.status === 'active' ||
      (latestShift.returnAt !== null && now < latestShift.returnAt + STILL_TODAY_AFTER_RETURN_MS));
  return stillToday ? dateOfShift(latestShift) : dateOf(now);
}
