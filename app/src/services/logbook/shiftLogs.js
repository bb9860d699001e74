// Queries that return shift logs. Each takes the reader or writer that the logbook hands out.

import { plusDays, startOfDate } from '@andon/core/calendar';
import { assembleShiftLogs } from '@andon/core/shift/shiftLog';

const idsOf = (records) => records.map((record) => record.id);

async function withRows(reader, shifts, shiftIds = idsOf(shifts)) {
  if (shiftIds.length === 0) return [];
  return assembleShiftLogs({
    userId: reader.userId,
    shifts,
    rides: await reader.childrenOf('rides', shiftIds),
    breaks: await reader.childrenOf('breaks', shiftIds),
  });
}

export async function readShiftLogs(reader, shiftIds) {
  return withRows(reader, await reader.getMany('shifts', shiftIds), shiftIds);
}

// Rides without a shift show under a report that carries the missing shift's id.
export async function readReportLogs(reader, reportId) {
  const shifts = await reader.childrenOf('shifts', [reportId]);
  if (shifts.length > 0) return withRows(reader, shifts);
  const logs = await readShiftLogs(reader, [reportId]);
  return logs.filter((log) => log.shift.reportId === reportId);
}

// Both dates are included. Read a long period a month at a time, so that no press waits behind it.
export async function readLogsBetween(reader, fromDate, toDate) {
  const from = startOfDate(fromDate);
  const until = startOfDate(plusDays(toDate, 1));
  const shifts = await reader.between('shifts', from, until);
  const missingShifts = await reader.database.getAllAsync(
    `SELECT id FROM (
       SELECT DISTINCT parentId AS id FROM records WHERE collection = 'rides' AND at >= ? AND at < ?
     ) AS parent WHERE NOT EXISTS (
       SELECT 1 FROM records WHERE collection = 'shifts' AND id = parent.id AND at IS NOT NULL)`,
    [from, until],
  );
  const logs = await withRows(reader, shifts, idsOf([...shifts, ...missingShifts]));
  return logs.filter((log) => log.shift.departAt >= from);
}

// More than one only until two phones that departed offline have met.
export async function readActiveLogs(reader) {
  return withRows(reader, await reader.select('INDEXED BY records_active WHERE active = 1'));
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
