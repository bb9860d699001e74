// Dates as people and spreadsheets spell them.

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { parse } from 'date-fns/parse';
import { dateOf, plusDays } from '../calendar.js';
import { plain } from '../typed.js';

const FIRST_YEAR = 1980;
const LAST_YEAR = 2098;

const MIDNIGHT = /[\sT]+(0?0:00(:00(\.0+)?)?|12:00(:00)?\s*AM)\s*(Z|\+0[09]:?00)?$/i;
const WEEKDAY =
  /\([^\d)]*\)|[月火水木金土日]曜日?|\s[月火水木金土日]$|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/gi;
const ERA = /^(令和?|R|平成?|H)\.?\s*(元|\d{1,2})(?=\D)/i;
const YEAR_BEFORE_ERA = { 令: 2018, R: 2018, 平: 1988, H: 1988 };

// What is left of a date in a cell that has lost its format: days counted from this one.
const EXCEL_DAY_ZERO = '1899-12-30';
const EXCEL_SERIAL = /^[3-6]\d{4}$/;

// A shape, then its date-fns format. Where countries differ there are three: year first, month
// first and day first.
const SPELLINGS = [
  [/^\d{4} \d+ \d+$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]{3} \d+$/, 'yyyy MMM d'],
  [/^\d+ [a-z]{3} \d{4}$/, 'd MMM yyyy'],
  [/^\d+ [a-z]{3} \d\d$/, 'd MMM yy'],
  [/^[a-z]{3} \d+ \d{4}$/, 'MMM d yyyy'],
  [/^\d+ \d+ \d{4}$/, null, 'M d yyyy', 'd M yyyy'],
  [/^\d\d \d+ \d$/, 'yy M d', null, null],
  [/^\d \d+ \d\d$/, null, 'M d yy', 'd M yy'],
  [/^\d\d \d+ \d\d$/, 'yy M d', 'M d yy', 'd M yy'],
];
const SPELLINGS_WITHOUT_YEAR = [
  [/^\d+月\d+$/, 'M月d'],
  [/^\d\d? [a-z]{3}$/, 'd MMM'],
  [/^[a-z]{3} \d\d?$/, 'MMM d'],
  [/^\d\d? \d\d?$/, 'M d', 'M d', 'd M'],
];

// The date's parts with single spaces between them. 1月5日 keeps its 月, which settles the order.
const tidy = (text) =>
  plain(text)
    .replace(MIDNIGHT, '')
    .replace(WEEKDAY, '')
    .replace(ERA, (_, era, year) => YEAR_BEFORE_ERA[era[0].toUpperCase()] + (Number(year) || 1))
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/([a-z]{3})[a-z]+/, '$1')
    .replace(/年\s*(\d+)\s*月/, ' $1 ')
    .replace(/\s*月\s*/, '月')
    .replace(/[-−‐–ー/.,\s日]+/g, ' ')
    .trim();

function readAs(spellings, parts, nearYear) {
  const [, ...formats] = spellings.find(([shape]) => shape.test(parts)) ?? [null, null];
  const dates = formats.map((format) => {
    const day = format && parse(parts, format, new UTCDateMini(nearYear, 0, 1));
    const year = day?.getFullYear();
    return year >= FIRST_YEAR && year <= LAST_YEAR ? dateOf(day.getTime()) : null;
  });
  return dates.length === 1 ? Array(3).fill(dates[0]) : dates;
}

// What the text means when read year first, month first and day first: each a date or null.
export function dateReadings(text) {
  const parts = tidy(text);
  if (EXCEL_SERIAL.test(parts)) return Array(3).fill(plusDays(EXCEL_DAY_ZERO, Number(parts)));
  // date-fns puts a two-digit year within fifty years of the one that it is given.
  return readAs(SPELLINGS, parts, FIRST_YEAR + 50);
}

// The same for a text that names no year, such as 1月5日.
export const dateReadingsIn = (year, text) => readAs(SPELLINGS_WITHOUT_YEAR, tidy(text), year);

// Null unless the text can mean only one date.
export function parseDate(text) {
  const dates = [...new Set(dateReadings(text).filter(Boolean))];
  return dates.length === 1 ? dates[0] : null;
}
