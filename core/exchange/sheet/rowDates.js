// Gives each row of a driver's own file its date. What one cell leaves open (the year, or the
// order of day and month) is settled by the rest of the file or by the driver, never by a guess.

import { weekdayOf } from '../../calendar.js';
import { parseAmount, plain } from '../../typed.js';
import { dateReadings, dateReadingsIn } from '../dates.js';
import { ImportError } from '../problems.js';
import { readTime, splitDateAndClock } from '../times.js';
import { Unreadable } from '../values.js';

const TIME_FIELDS = ['on', 'start', 'depart', 'off'];
export const DATE_FIELDS = ['date', ...TIME_FIELDS, 'timeOrLength'];

const DAY_ALONE = /^(\d\d?)日?\s*(\(\D+\))?$/;
const A_LEAP_YEAR = 2024;
const ORDERS = [0, 1, 2];
const WEEKDAYS = ['日|sun', '月|mon', '火|tue', '水|wed', '木|thu', '金|fri', '土|sat'].map(
  (names) => new RegExp(`(^|\\()(${names})`, 'i'),
);

const lacksYear = (text) => dateReadingsIn(A_LEAP_YEAR, text).some(Boolean);
const withoutClock = (text) => splitDateAndClock(text)?.[0] ?? plain(text);
const isDate = (text) => dateReadings(text).some(Boolean) || lacksYear(text);

// A date that could not be taken for a number, as 46027 or 1.5 could.
export const spellsDate = (text) => Number.isNaN(parseAmount(text)) && isDate(withoutClock(text));

export function looksDated(row) {
  const text = withoutClock(row.peek('date'));
  const isTime = (field) => !(readTime(row.peek(field)) instanceof Unreadable);
  return DATE_FIELDS.some(isTime) || DAY_ALONE.test(text) || isDate(text);
}

// Each row with the text of its date: { row, field, text, isOwn }. A row with none takes that of
// the row above, as under a merged cell.
export function findDateTexts(rows) {
  let [above, year, month] = [null, '', ''];
  return rows.map((row) => {
    year = plain(row.text('year')).replace(/(?<=\d)$/, '年') || year;
    month = plain(row.text('month')).replace(/(?<=\d)$/, '月') || month;
    const dateIn = (field) => row.has(field) && readTime(row.peek(field)).dateText;
    const field = TIME_FIELDS.find(dateIn) ?? 'date';
    const dateCell = withoutClock(row.text('date'));
    const cell = field === 'date' ? dateCell : dateIn(field);
    const own = month && DAY_ALONE.test(cell) ? `${year} ${month} ${cell}`.trim() : cell;
    const inherited = above?.row.period === row.period ? above.text : '';
    above = { row, field, text: own || inherited, isOwn: own !== '' };
    return above;
  });
}

// Of last year, this year and next, the one that follows on from `near`: after December comes
// January, and a pay month called January may begin in December.
function readingNear(near, text, order) {
  const [year, month] = near.split('-').map(Number);
  const step = dateReadingsIn(A_LEAP_YEAR, text)[order]?.slice(5, 7) - month;
  return dateReadingsIn(year - (Math.abs(step) >= 10 ? Math.sign(step) : 0), text)[order];
}

function readingsOf({ row, text }, previous, givenDate) {
  // The title, or else the driver, must give at least this much of 'YYYY-MM-DD'.
  function known(length) {
    const period = row.period?.length >= length ? row.period : givenDate;
    if (!period) throw new ImportError([{ code: 'needs_date', row: row.number }]);
    return period;
  }
  if (text === '') return dateReadings(known(10));
  const [, day] = DAY_ALONE.exec(text) ?? [];
  if (day) return dateReadings(`${known(7).slice(0, 7)}-${day}`);
  if (!lacksYear(text)) return dateReadings(text);
  return ORDERS.map((order) => readingNear(previous?.readings[order] ?? known(4), text, order));
}

function fitsWeekday({ row, text }, date) {
  const weekday = WEEKDAYS.findIndex((name) => name.test(plain(row.peek('weekday')) || text));
  return weekday < 0 || weekday === weekdayOf(date);
}

// The orders of year, month and day that the whole file allows.
function possibleOrders(runs) {
  const evidence = [
    (dates) => dates.every((date, n) => fitsWeekday(runs[n], date)),
    (dates) => dates.every((date, n) => date.startsWith(runs[n].row.period?.slice(0, 7) ?? '')),
    // Nobody works one day a year: that is the day of the month, read as the year.
    (dates) =>
      dates.length < 3 || new Set(dates.map((date) => date.slice(0, 4))).size < dates.length,
  ];
  const datesIn = (order) => runs.map((run) => run.readings[order]);
  return evidence.reduce(
    (orders, fits) => {
      const fitting = orders.filter((order) => fits(datesIn(order)));
      return fitting.length > 0 ? fitting : orders;
    },
    ORDERS.filter((order) => datesIn(order).every(Boolean)),
  );
}

// Day numbers that start again, as 30, 31, 1 does, run over two months, and the title names one.
function checkOneMonth(lastThree) {
  const [a, b, c] = lastThree.map(({ text }) => Number(DAY_ALONE.exec(text)?.[1]));
  const { row } = lastThree.at(-1);
  if (lastThree[0].row.period === row.period && (b - a) * (c - b) < 0) {
    row.complain('date_without_month', 'date');
  }
}

// The entries that findDateTexts made, each with its `date`. Those with a problem are left out.
export function settleDates(entries, { date: givenDate, today }) {
  // Neighbours with the same text are read once, as a run.
  const runs = [];
  const runOfEntry = entries.map((entry) => {
    const previous = runs.at(-1)?.row.period === entry.row.period ? runs.at(-1) : null;
    if (previous?.text !== entry.text) {
      runs.push({ ...entry, readings: readingsOf(entry, previous, givenDate) });
      checkOneMonth(runs.slice(-3));
    }
    return runs.at(-1);
  });

  const readable = runs.filter(
    ({ row, field, readings }) => readings.some(Boolean) || row.complain('bad_date', field),
  );
  const possible = possibleOrders(readable);
  const confirmed = possible.filter((order) => readable[0]?.readings[order] === givenDate);
  const orders = confirmed.length > 0 ? confirmed : possible.length > 0 ? possible : ORDERS;
  const meanings = ({ readings }) => [...new Set(orders.map((n) => readings[n]).filter(Boolean))];
  const unsettled = readable.find((run) => meanings(run).length > 1);
  if (unsettled) {
    unsettled.row.complain('ambiguous_date', unsettled.field);
    return [];
  }

  for (const run of readable) {
    [run.date] = meanings(run);
    // A mistyped year would stay the "latest shift" until it came.
    if (run.date > today) run.row.complain('future_date', run.field, { value: run.date });
  }
  return entries
    .map((entry, n) => ({ ...entry, date: runOfEntry[n].date }))
    .filter((entry) => entry.date);
}
