// The weekday whose demand a date has: a public holiday is like a Sunday, and its eve like a Friday.

// Works the holidays out from the law's rules, so it is a few kilobytes and never runs out of years.
import japaneseHolidays from 'japanese-holidays';
import { DAY_MS, HOUR_MS, startOfDate, weekdayOf } from '../calendar.js';

const SUNDAY = 0;
const FRIDAY = 5;

// Asked at noon: the library does its sums in the phone's zone, where daylight saving shifts an hour.
const noonOf = (date) => startOfDate(date) + 12 * HOUR_MS;
const isHolidayAt = (instant) => Boolean(japaneseHolidays.isHolidayAt(new Date(instant)));

export const isPublicHoliday = (date) => isHolidayAt(noonOf(date));

function workOut(date) {
  if (isPublicHoliday(date)) return SUNDAY;
  return isHolidayAt(noonOf(date) + DAY_MS) ? FRIDAY : weekdayOf(date);
}

// Every ride of a shift asks about the same date.
const weekdayByDate = new Map();

export function demandWeekday(date) {
  if (!weekdayByDate.has(date)) weekdayByDate.set(date, workOut(date));
  return weekdayByDate.get(date);
}
