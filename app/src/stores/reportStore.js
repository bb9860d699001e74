// Reading and correcting daily reports. Every correction can be undone.

import { dateOf, dateOfShift, firstOfMonth, lastOfMonth, plusDays } from '@andon/core/calendar';
import { idsOf } from '@andon/core/lists';
import { newReportFor } from '@andon/core/records/blanks';
import { shiftClash } from '@andon/core/report/clashes';
import { groupIntoReports } from '@andon/core/report/regroup';
import { t } from '../i18n';
import { newId } from '../services/ids';
import { removeShift, writeCut, writeMerge, writeSplit } from '../services/logbook/reportWrites';
import { readReportLogs, readReportsBetween } from '../services/logbook/shiftLogs';
import { handOver, useLogbookQuery } from './logbookQuery';
import { currentLogbook, edit } from './logbookStore';
import { useDay } from './shiftStore';

export { newId };

// Far enough to find any shift that could overlap or merge with one on the given date.
const NEARBY_DAYS = 3;

const readAround = (reader, from, to) =>
  readReportsBetween(reader, plusDays(from, -NEARBY_DAYS), plusDays(to, NEARBY_DAYS));

export const useReport = (reportId) =>
  useLogbookQuery(['report', reportId], (reader) => readReportLogs(reader, reportId));

export const handOverReport = (logs) => handOver(['report', logs[0].shift.reportId], logs);

// The month's reports and their neighbours, each whole.
export const useReportsAround = (month) =>
  useLogbookQuery(['month', month], (reader) =>
    readAround(reader, month, lastOfMonth(month)).then(groupIntoReports),
  );

export const useLatestMonth = () =>
  useDay(({ latestShift }) => firstOfMonth(dateOf(latestShift?.departAt ?? Date.now())));

export async function findShiftClash(logs, shift) {
  const date = dateOfShift(shift);
  const nearby = await currentLogbook().read((reader) => readAround(reader, date, date));
  const neighbours = nearby.map((log) => log.shift);
  return shiftClash(logs, shift, neighbours, Date.now());
}

// Only the changed fields are written, so that what tracking or another phone saved while the
// form was open stays. A record that is not stored, or no longer, is saved whole.
async function correct(writer, collection, record, changed) {
  const stored = await writer.get(collection, record.id);
  await writer.save(collection, [{ ...(stored ?? record), ...changed }]);
}

// `collection` is 'rides' or 'breaks'.
export const saveRow = (collection, record, changed) =>
  edit((writer) => correct(writer, collection, record, changed), t('common.saved'));

export const deleteRow = (collection, id) =>
  edit((writer) => writer.remove(collection, [id]), t('common.deleted'));

export const saveShift = (shift, changed, weather) =>
  edit(async (writer) => {
    await correct(writer, 'shifts', shift, changed);
    const shifts = (await readReportLogs(writer, shift.reportId)).map((log) => log.shift);
    if (shifts.length > 0) {
      const filed = { date: dateOfShift(shifts[0]), shiftIds: idsOf(shifts) };
      await correct(writer, 'reports', newReportFor(shifts[0]), filed);
    }
    if (!weather) return;
    const rides = await writer.childrenOf('rides', [shift.id]);
    await writer.save(
      'rides',
      rides.map(({ id }) => ({ id, weather })),
    );
  }, t('common.saved'));

export const deleteShift = (id) => edit((writer) => removeShift(writer, id), t('common.deleted'));

export const mergeReports = (earlierId, laterId) =>
  edit((writer) => writeMerge(writer, earlierId, laterId), t('history.merged'));

export const splitReport = (reportId) =>
  edit((writer) => writeSplit(writer, reportId, newId), t('report.splitDone'));

export const cutShift = (shiftId) =>
  edit((writer) => writeCut(writer, shiftId, newId), t('report.cutDone'));
