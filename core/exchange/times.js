// Times in a file's cells, with or without their date, and the instants that they stand for.

import { parseISO } from 'date-fns/parseISO';
import { DAY_MINUTES, DAY_MS, clockOf, dateOf, instantOn } from '../calendar.js';
import { parseClockMinutes, plain } from '../typed.js';
import { Unreadable } from './values.js';

// The first time, from `start` on, that the clock shows these minutes.
export function endAfter(start, minutes) {
  const sinceThatClock = (start - instantOn('1970-01-01', minutes)) % DAY_MS;
  return start + ((DAY_MS - sinceThatClock) % DAY_MS);
}

const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

// NaN unless the text is an ISO 8601 time that names its zone.
export const parseZonedInstant = (text) => (WITH_ZONE.test(text) ? parseISO(text).getTime() : NaN);

const DATE_THEN_CLOCK = /^(.*\d.*?)(?:T|\s+|(?<=[日)]))((?:午[前後]\s*)?\d\d?[:時].*)$/;

// Excel writes a time under its day zero, and 27:15 as 3:15 on the day after.
const EXCEL_SAME_DAY = /^(1899\D12\D30|1900\D0?1\D0?0|0?1\D0\D1900)$/;
const EXCEL_NEXT_DAY = /^(1899\D12\D31|1900\D0?1\D0?1|0?1\D0?1\D1900)$/;

// The two halves of a text such as 2026/1/5 8:12, or null if it is not one.
export function splitDateAndClock(text) {
  const instant = parseZonedInstant(plain(text));
  if (instant >= 0) return [dateOf(instant), clockOf(instant)];
  return DATE_THEN_CLOCK.exec(plain(text))?.slice(1) ?? null;
}

// Gives { minutes, dateText }, with an empty dateText when the cell holds a time alone.
export function readTime(text) {
  const [dateText, clock] = splitDateAndClock(text) ?? ['', text];
  const minutes = parseClockMinutes(clock);
  if (Number.isNaN(minutes)) return new Unreadable('bad_time');
  if (EXCEL_NEXT_DAY.test(dateText)) return { minutes: minutes + DAY_MINUTES, dateText: '' };
  return { minutes, dateText: EXCEL_SAME_DAY.test(dateText) ? '' : dateText };
}
