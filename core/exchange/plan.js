// Decides which of a file's records to add to a logbook, so that nothing is overwritten and
// nothing counts twice.

import { dateOfShift } from '../calendar.js';
import { groupBy, idsOf, sum } from '../lists.js';
import { newReportFor } from '../records/blanks.js';
import { isLive } from '../records/versions.js';
import { lateReturn } from '../shift/presses.js';
import { lastPressAt, logRevenueYen, logRideCount, recordsOf } from '../shift/shiftLog.js';
import { createDoubleDayTest, isSameRow, spanOfRow } from './doubles.js';

// What a plan needs to know of the logbook. `find` gives the stored record, live or deleted, for
// each of idsToLookUp(file); `logs` are those on and next to the file's dates.
export const EMPTY_LOGBOOK = { find: () => undefined, logs: [], isOnDuty: false };

export const idsToLookUp = ({ logs, fareTables, cellNames }) => ({
  shifts: logs.map((log) => log.shift.id),
  reports: logs.map((log) => log.shift.reportId),
  rides: logs.flatMap((log) => idsOf(log.rides)),
  breaks: logs.flatMap((log) => idsOf(log.breaks)),
  fareTables: idsOf(fareTables),
  cellNames: idsOf(cellNames),
});

function closedAtLastPress(log) {
  const edits = lateReturn(log, { returnAt: lastPressAt(log) });
  const edited = (records, changes) =>
    records.map((record) => ({ ...record, ...changes.find(({ id }) => id === record.id) }));
  return {
    shift: { ...log.shift, ...edits.shifts[0], needsReview: true },
    rides: edited(log.rides, edits.rides),
    breaks: edited(log.breaks, edits.breaks),
  };
}

// A day imported earlier stretches to hold the rows that the file has gained.
function stretched(shift, rows) {
  if (shift.returnAt === null) return null;
  const times = [shift.departAt, shift.returnAt, ...rows.flatMap(spanOfRow)].sort((a, b) => a - b);
  const [departAt, returnAt] = [times[0], times.at(-1)];
  const fits = departAt === shift.departAt && returnAt === shift.returnAt;
  return fits ? null : { id: shift.id, departAt, returnAt };
}

// The file's logs, cut down to what the logbook lacks. `isNew` tells whether it lacks the shift.
function missingLogs(file, logbook) {
  const { find } = logbook;
  const isDoubleDay = createDoubleDayTest(file, logbook.logs);
  const presentLogs = new Map(logbook.logs.map((log) => [log.shift.id, log]));
  let { isOnDuty } = logbook;

  function missingRows(log, collection, isNew) {
    const inFile = new Set(idsOf(log[collection]));
    const present = presentLogs.get(log.shift.id)?.[collection] ?? [];
    const others = present.filter(({ id }) => !inFile.has(id));
    // A row that the driver deleted from a spreadsheet's day stays deleted while that day is kept.
    const restores = isNew || file.shape === 'export';
    return log[collection].filter((row) => {
      const stored = find(collection, row.id);
      const isMissing = restores ? !isLive(stored) : !stored;
      return isMissing && !others.some((other) => isSameRow(row, other));
    });
  }

  // Latest first, because only the latest active shift may stay active.
  const latestFirst = [...file.logs].sort((a, b) => b.shift.departAt - a.shift.departAt);
  return latestFirst.flatMap((log) => {
    const isNew = !isLive(find('shifts', log.shift.id));
    if (isNew && isDoubleDay(log)) return [];
    const rides = missingRows(log, 'rides', isNew);
    const breaks = missingRows(log, 'breaks', isNew);
    if (!isNew && rides.length + breaks.length === 0) return [];

    const totals = isNew ? {} : { lumpRevenueYen: 0, lumpRides: 0 };
    const missing = { shift: { ...log.shift, ...totals, userId: logbook.userId }, rides, breaks };
    const isActive = log.shift.status === 'active';
    const mustClose = isActive && (isOnDuty || !isNew);
    isOnDuty ||= isActive && isNew;
    return [{ ...(mustClose ? closedAtLastPress(missing) : missing), isNew }];
  });
}

// Every shift gets its report: the logbook's own, else the file's, else a new one.
function reportsFor(newShifts, file, { find, userId }) {
  const inFile = new Map(file.reports.map((report) => [report.id, report]));
  const keptShifts = file.logs
    .map(({ shift }) => find('shifts', shift.id))
    .filter((kept, n) => isLive(kept) && kept.reportId === file.logs[n].shift.reportId);
  const isNew = new Set(newShifts);
  const inTimeOrder = [...keptShifts, ...newShifts].sort((a, b) => a.departAt - b.departAt);

  return [...groupBy(inTimeOrder, (shift) => shift.reportId)].flatMap(([id, shifts]) => {
    const present = find('reports', id);
    if (!isLive(present)) {
      return [{ ...newReportFor(shifts[0]), ...inFile.get(id), userId, shiftIds: idsOf(shifts) }];
    }
    const unlisted = shifts.filter(
      (shift) => isNew.has(shift) && !present.shiftIds.includes(shift.id),
    );
    return unlisted.length > 0 ? [{ id, shiftIds: [...present.shiftIds, ...idsOf(unlisted)] }] : [];
  });
}

// Gives the `edits` to save, by collection, and the `summary` that the driver sees first.
export function planImport(file, logbook) {
  const logs = missingLogs(file, logbook);
  const newShifts = logs.filter((log) => log.isNew).map((log) => log.shift);
  const stretchedShifts = logs
    .filter((log) => !log.isNew && file.shape === 'rides')
    .map((log) => stretched(logbook.find('shifts', log.shift.id), [...log.rides, ...log.breaks]))
    .filter(Boolean);
  const missing = (collection) =>
    file[collection].filter(({ id }) => !isLive(logbook.find(collection, id)));

  const edits = {
    reports: reportsFor(newShifts, file, logbook),
    ...recordsOf(logs),
    shifts: [...newShifts, ...stretchedShifts],
    fareTables: missing('fareTables'),
    cellNames: missing('cellNames'),
  };

  // A day without rows counts as one.
  const rowCount = (log) => log.rides.length + log.breaks.length || 1;
  const dates = logs.map((log) => dateOfShift(log.shift));
  const summary = {
    shape: file.shape,
    days: new Set(dates).size,
    rides: sum(logs, logRideCount),
    breaks: edits.breaks.length,
    revenueYen: sum(logs, logRevenueYen),
    fromDate: dates.at(-1) ?? null,
    toDate: dates[0] ?? null,
    records: sum(Object.values(edits), (records) => records.length),
    alreadyThere: sum(file.logs, rowCount) - sum(logs, rowCount),
    ignoredColumns: file.ignoredColumns,
  };
  return { edits, summary };
}
