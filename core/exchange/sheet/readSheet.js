// Reads a driver's own file, with a row per ride or a row per day, into shift logs.

import { groupBy } from '../../lists.js';
import { refuseIfAny } from '../problems.js';
import { readDayRows } from './dayRows.js';
import { findDataRows, unusedColumns } from './layout.js';
import { readRideRows } from './rideRows.js';
import { findDateTexts } from './rowDates.js';

const RIDE_FIELDS = ['on', 'off', 'onPlace', 'offPlace', 'payment', 'method'];
const DAY_FIELDS = ['rides', 'depart', 'return'];

const isRideRow = ({ row }) => RIDE_FIELDS.some((field) => row.has(field));
const isDayRow = (entry) => !isRideRow(entry) && DAY_FIELDS.some((field) => entry.row.has(field));

// Where the headers fit both shapes, rides show by sharing their dates. A day can have two
// shifts, so that takes more rows under "revenue" than under "fare".
function shapeOf(entries) {
  if (entries.some(isRideRow)) return 'rides';
  if (entries.some(isDayRow)) return 'days';
  const dates = new Set(entries.map(({ row, text }) => `${row.period} ${text}`));
  const rowsPerDate = entries.length / dates.size;
  return rowsPerDate >= 2 || (rowsPerDate > 1 && entries[0].row.has('fare')) ? 'rides' : 'days';
}

// A daily report's head is a table of one row. It has lent its date to the rides under it, and
// its total must not count beside them.
function withoutReportHeads(entries) {
  for (const [, second] of groupBy(entries.filter(isDayRow), ({ row }) => row.header).values()) {
    second?.row.complain('mixed_tables');
  }
  return entries.filter((entry) => !isDayRow(entry));
}

export function* readSheet(table, given) {
  const problems = [];
  const rows = yield* findDataRows(table, problems, [0, 0.4]);
  const entries = findDateTexts(rows);
  const shape = shapeOf(entries);
  const logs = yield* shape === 'rides'
    ? readRideRows(withoutReportHeads(entries), given, [0.4, 1])
    : readDayRows(entries, given, [0.4, 1]);
  refuseIfAny(problems);
  return { shape, logs, ignoredColumns: unusedColumns(rows) };
}
