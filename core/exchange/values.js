// Reads the text of one cell. Each reader returns the value, or an Unreadable that says why not.

import { parseISO } from 'date-fns/parseISO';
import { clockOf, dateOf } from '../calendar.js';
import { parseAmount, parseClockMinutes, plain } from '../typed.js';

export class Unreadable {
  constructor(code) {
    this.code = code;
  }
}

// 1.000 is one yen or a thousand, depending on who saved the file.
const NOT_WHOLE = /%|\.\d{3}(?!\d)/;

const wholeNumber = (code) => (text) => {
  const number = parseAmount(text);
  return Number.isInteger(number) && !NOT_WHOLE.test(plain(text)) ? number : new Unreadable(code);
};

export const readYen = wholeNumber('bad_amount');

export const readCount = (text) => wholeNumber('bad_number')(text.replace(/[回件組本人名]$/, ''));

// From kilometres, with a decimal point or a decimal comma.
export function readMetres(text) {
  const digits = plain(text).replace(/\s*(km|キロ)$/i, '');
  const km = parseAmount(digits.replace(/^(\d+),(\d\d?)$/, '$1.$2'));
  return Number.isNaN(km) ? new Unreadable('bad_number') : Math.round(km * 1000);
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
  if (EXCEL_NEXT_DAY.test(dateText)) return { minutes: minutes + 24 * 60, dateText: '' };
  return { minutes, dateText: EXCEL_SAME_DAY.test(dateText) ? '' : dateText };
}
