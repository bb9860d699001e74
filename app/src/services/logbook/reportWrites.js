// Changes to whole reports and shifts. Each reads what it changes inside its own transaction.

import { idsOf } from '@andon/core/lists';
import { cutAtLongGap, mergeReports, splitByDay } from '@andon/core/report/regroup';
import { readReportLogs, readShiftLogs } from './shiftLogs';

export async function writeMerge(writer, earlierReportId, laterReportId) {
  const earlier = await readReportLogs(writer, earlierReportId);
  const later = await readReportLogs(writer, laterReportId);
  if (earlier.length && later.length) await writer.apply(mergeReports(earlier, later) ?? {});
}

export async function writeSplit(writer, reportId, newId) {
  await writer.apply(splitByDay(await readReportLogs(writer, reportId), newId) ?? {});
}

export async function writeCut(writer, shiftId, newId) {
  const [log] = await readShiftLogs(writer, [shiftId]);
  if (log) await writer.apply(cutAtLongGap(log, newId) ?? {});
}

export async function removeShift(writer, shiftId) {
  const [log] = await readShiftLogs(writer, [shiftId]);
  if (!log) return;
  await writer.remove('rides', idsOf(log.rides));
  await writer.remove('breaks', idsOf(log.breaks));
  await writer.remove('shifts', [shiftId]);

  const report = await writer.get('reports', log.shift.reportId);
  if (!report) return;
  const shiftIds = idsOf(await writer.childrenOf('shifts', [report.id]));
  if (shiftIds.length > 0) await writer.save('reports', [{ id: report.id, shiftIds }]);
  else await writer.remove('reports', [report.id]);
}
