// Queries that return shift logs. Each takes the reader or writer that the logbook hands out.

import { plusDays, startOfDate } from '@andon/core/calendar';
import { isLive } from '@andon/core/records/versions';
import { assembleShiftLogs } from '@andon/core/shift/shiftLog';
import { parseBodies } from './reader';

// One query for the shifts, rides and breaks, since each query is several trips to SQLite's thread.
async function readLogs({ database, userId }, selectShiftIds, params = []) {
  const rowsOf = (
    collection,
  ) => `SELECT group_concat(body) FROM records INDEXED BY records_by_parent
    WHERE collection = '${collection}' AND parentId IN wanted`;
  const found = await database.getFirstAsync(
    `WITH wanted AS (${selectShiftIds}) SELECT
       (SELECT group_concat(body) FROM records WHERE collection = 'shifts' AND id IN wanted) AS shifts,
       (${rowsOf('rides')}) AS rides, (${rowsOf('breaks')}) AS breaks`,
    params,
  );
  const live = (collection) => parseBodies(found[collection]).filter(isLive);
  return assembleShiftLogs({
    userId,
    shifts: live('shifts'),
    rides: live('rides'),
    breaks: live('breaks'),
  });
}

export const readShiftLogs = (reader, shiftIds) =>
  readLogs(reader, 'SELECT value FROM json_each(?)', [JSON.stringify(shiftIds)]);

// Rides without a shift show under a report that carries the missing shift's id.
export async function readReportLogs(reader, reportId) {
  const filed = "SELECT id FROM records WHERE collection = 'shifts' AND parentId = ?";
  const logs = await readLogs(reader, `${filed} UNION ALL SELECT ?`, [reportId, reportId]);
  return logs.filter((log) => log.shift.reportId === reportId);
}

// By their rides too, so that a missing shift is found.
const SHIFTS_BETWEEN = `
  SELECT id FROM records WHERE collection = 'shifts' AND at >= ? AND at < ? UNION ALL
  SELECT DISTINCT parentId FROM records INDEXED BY records_by_time
  WHERE collection = 'rides' AND at >= ? AND at < ?`;

const spanOf = (fromDate, toDate) => [startOfDate(fromDate), startOfDate(plusDays(toDate, 1))];

// Both dates are included. Read a long period a month at a time, so that no press waits behind it.
export async function readLogsBetween(reader, fromDate, toDate) {
  const [from, until] = spanOf(fromDate, toDate);
  const logs = await readLogs(reader, SHIFTS_BETWEEN, [from, until, from, until]);
  return logs.filter(({ shift }) => shift.departAt >= from && shift.departAt < until);
}

// The same, with every other shift that is in a report with one of them.
export function readReportsBetween(reader, fromDate, toDate) {
  const span = spanOf(fromDate, toDate);
  const withTheirReports = `
    WITH near AS (${SHIFTS_BETWEEN}) SELECT id FROM near UNION ALL
    SELECT id FROM records INDEXED BY records_by_parent WHERE collection = 'shifts' AND parentId IN (
      SELECT parentId FROM records WHERE collection = 'shifts' AND id IN near)`;
  return readLogs(reader, withTheirReports, [...span, ...span]);
}

// More than one only until two phones that departed offline have met.
export async function readActiveLogs(reader) {
  const active = 'SELECT id FROM records INDEXED BY records_active WHERE active = 1';
  return (reader.memory.activeLogs ??= await readLogs(reader, active));
}

export async function readLatestShift(reader) {
  const clauses = "WHERE collection = 'shifts' AND at IS NOT NULL ORDER BY at DESC LIMIT 1";
  return (await reader.select(clauses))[0] ?? null;
}

// When the first record was made, or null for an empty logbook.
export async function readFirstInstant(reader) {
  const { first } = await reader.database.getFirstAsync(
    `SELECT min(first) AS first FROM (
       SELECT min(at) AS first FROM records WHERE collection = 'shifts'
       UNION ALL SELECT min(at) FROM records WHERE collection = 'rides')`,
  );
  return first;
}
