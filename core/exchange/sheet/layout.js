// Finds the rows that hold data in a driver's own file, among its titles, headers, totals and notes.

import { parseAmount, plain } from '../../typed.js';
import { ImportError } from '../problems.js';
import { mapInSteps } from '../steps.js';
import { matchColumns } from './headers.js';
import { REVENUE_FIELDS } from './revenue.js';
import { startField } from './rideFields.js';
import { DATE_FIELDS, looksDated, spellsDate } from './rowDates.js';
import { SheetRow } from './SheetRow.js';
import { periodOfTitle } from './titles.js';

const MAX_ROWS_ABOVE_HEADER = 100;
const SAMPLE_ROWS = 20;

const TOTAL =
  /^(.{0,12}([合小総累集月週日年]計|平均)(金額|額|売上|営収)?|計|.{0,12}totals?(for.+)?|sum|average|avg)([:(\d].*)?$/i;

const hasDigit = (text) => /[\d０-９]/.test(text);
const hasAny = (header, fields) => fields.some((field) => field in header.columns);
const fieldCount = (header) => Object.keys(header.columns).length;

// 売上 above 税抜 and 税込 reads as 売上 税抜 and 売上 税込.
function joinHeaderRows(upper, lower) {
  let group = '';
  return upper.map((name, index) => {
    group = name || group;
    return lower[index] ? `${group} ${lower[index]}`.trim() : name;
  });
}

function readHeader(names, rowsBelow) {
  const columns = matchColumns(names, rowsBelow);
  // The dates often stand under a word of the driver's own, or under none.
  const taken = Object.values(columns);
  if (taken.length > 0 && !('date' in columns)) {
    const at = (rowsBelow[0] ?? []).findIndex((cell, n) => !taken.includes(n) && spellsDate(cell));
    if (at >= 0) columns.date = at;
  }
  return { names, columns, used: new Set() };
}

function headerAt(table, index) {
  const [upper, lower = [], ...rest] = table.slice(index, index + SAMPLE_ROWS);
  const single = readHeader(upper, [lower, ...rest]);
  const continues = upper.some(Boolean) && lower.some(Boolean) && !lower.some(hasDigit);
  const double = continues ? readHeader(joinHeaderRows(upper, lower), rest) : single;
  const header =
    fieldCount(single) > 1 && fieldCount(double) > fieldCount(single) ? double : single;
  const isMonthly = 'month' in header.columns && !hasAny(header, DATE_FIELDS);
  return hasAny(header, REVENUE_FIELDS) && fieldCount(header) > 1 && !isMonthly ? header : null;
}

// A summary above the table has no date or time in its header, so one that has is preferred.
function findFirstHeader(table) {
  const headers = table.slice(0, MAX_ROWS_ABOVE_HEADER).map((_, n) => headerAt(table, n));
  const dated = headers.findIndex((header) => header && hasAny(header, DATE_FIELDS));
  const index = dated >= 0 ? dated : headers.findIndex(Boolean);
  if (index < 0) throw new ImportError([{ code: 'no_header' }]);

  const { names, columns } = headers[index];
  const isRepeated = (field) =>
    field in columns && names.lastIndexOf(names[columns[field]]) > columns[field];
  const repeated = REVENUE_FIELDS.find(isRepeated);
  if (repeated) {
    const column = names[columns[repeated]];
    throw new ImportError([{ code: 'repeated_column', row: index + 1, column }]);
  }
  return { index, isDated: dated >= 0 };
}

// A label stands before the amounts. After them, 合計 may head a summary beside the table.
function isLabelledTotal({ cells, header: { columns } }) {
  const first = cells.findIndex(Boolean);
  const firstAmount = Math.min(...REVENUE_FIELDS.map((field) => columns[field] ?? Infinity));
  const isLabel = (cell, index) =>
    (index === first ||
      (index < firstAmount && index !== columns.note) ||
      index === columns.date) &&
    TOTAL.test(plain(cell).replace(/[\s【】[\]<>■●]/g, ''));
  return cells.some(isLabel);
}

// Tells totals from data, row by row. A total is labelled as one, or has no date or time and
// equals the sum above it. Labelled figures under a total (pay, days worked) belong to it.
function createTotalSpotter(isDated) {
  let [count, allYen, sinceTotalYen, underTotal] = [0, 0, 0, false];
  return (row, yen) => {
    const hasDate = ['date', 'depart', startField(row)].some((field) => hasDigit(row.peek(field)));
    const isSum = count > 1 && (yen === allYen || yen === sinceTotalYen);
    const isFoot = underTotal && isDated && !hasDigit(row.cells.find(Boolean));
    const isRide = hasDigit(row.peek('on')) && hasDigit(row.peek('off'));
    underTotal = (!hasDate && (isSum || isFoot)) || (!isRide && isLabelledTotal(row));
    if (underTotal) sinceTotalYen = 0;
    else if (yen > 0)
      [count, allYen, sinceTotalYen] = [count + 1, allYen + yen, sinceTotalYen + yen];
    return underTotal;
  };
}

export function* findDataRows(untrimmed, problems, progressRange) {
  const table = untrimmed.map((cells) => cells.map((cell) => cell.trim()));
  const first = findFirstHeader(table);
  const isTotal = createTotalSpotter(first.isDated);
  let header = headerAt(table, first.index);
  let period = null;

  function toDataRow(cells, index) {
    if (index === first.index || !cells.some(Boolean)) return null;
    if (index > first.index) {
      const row = new SheetRow({ number: index + 1, cells, header, period, problems });
      const amount = REVENUE_FIELDS.map((field) => row.peek(field)).find(hasDigit);
      if (amount || looksDated(row)) {
        // Most often an amount such as 3,300 that lacks its quotation marks.
        if (cells.slice(header.names.length).some(Boolean)) row.complain('extra_cells');
        return isTotal(row, parseAmount(amount ?? '')) ? null : row;
      }
      const next = headerAt(table, index);
      if (next && hasAny(next, DATE_FIELDS) === first.isDated) header = next;
    }
    period = periodOfTitle(cells) ?? period;
    return null;
  }

  return (yield* mapInSteps(table, toDataRow, progressRange)).filter(Boolean);
}

const columnLetters = (index) =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

// The columns that hold something which was not imported. One without a header goes by its letter.
export function unusedColumns(rows) {
  const names = new Set();
  for (const { cells, header } of rows) {
    cells.forEach((cell, index) => {
      if (cell && !header.used.has(index)) names.add(header.names[index] || columnLetters(index));
    });
  }
  return [...names];
}
