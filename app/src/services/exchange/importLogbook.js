// Imports a CSV file into the logbook: first a preview of what it would add, then all or nothing.

import { dateOf, dateOfShift, firstOfMonth, lastOfMonth, plusDays } from '@andon/core/calendar';
import { idsToLookUp, planImport } from '@andon/core/exchange/plan';
import { readLogbookFile } from '@andon/core/exchange/readLogbookFile';
import { chunks } from '@andon/core/lists';
import { readActiveLogs, readLogsBetween } from '../logbook/shiftLogs';
import { createProgress, runInSteps } from './progress';

export { ImportError } from '@andon/core/exchange/problems';

const PAGE_SIZE = 500;

// From { rides: [...], … } to a list of [collection, page].
const inPages = (lists) =>
  Object.entries(lists).flatMap(([collection, items]) =>
    chunks(items, PAGE_SIZE).map((page) => [collection, page]),
  );

// A shift that departed the day before or after can overlap one of the file's.
function monthsAround(logs) {
  const dates = logs.map((log) => dateOfShift(log.shift));
  const neighbours = dates.flatMap((date) => [plusDays(date, -1), plusDays(date, 1)]);
  return [...new Set(neighbours.map(firstOfMonth))];
}

// `read` runs one query. Each is short, so that no press waits behind a preview.
async function plan(file, userId, read, report) {
  const stored = new Map();
  const logs = [];
  const queries = [
    ...inPages(idsToLookUp(file)).map(([collection, ids]) => async (reader) => {
      for (const record of await reader.stored(collection, ids)) {
        stored.set(`${collection}/${record.id}`, record);
      }
    }),
    ...monthsAround(file.logs).map((first) => async (reader) => {
      logs.push(...(await readLogsBetween(reader, first, lastOfMonth(first))));
    }),
  ];
  for (const [n, query] of queries.entries()) {
    await report(n / queries.length);
    await read(query);
  }
  const find = (collection, id) => stored.get(`${collection}/${id}`);
  const isOnDuty = (await read(readActiveLogs)).length > 0;
  return planImport(file, { userId, find, logs, isOnDuty });
}

export async function previewImport(logbook, bytes, { date, onProgress } = {}) {
  const progress = createProgress(onProgress);
  const reading = readLogbookFile(bytes, { date, today: dateOf(Date.now()) });
  const file = await runInSteps(reading, progress.part(0, 0.8));
  const { summary } = await plan(file, logbook.userId, logbook.read, progress.part(0.8, 1));
  await progress.report(1);
  return { ...summary, file };
}

// Resolves to the summary of what was added.
export async function commitImport(logbook, { file }, { onProgress } = {}) {
  const progress = createProgress(onProgress);
  const { result } = await logbook.write(async (writer) => {
    // Planned again, because a sync or a Depart may have changed the logbook since the preview.
    const read = (query) => query(writer);
    const { edits, summary } = await plan(file, logbook.userId, read, progress.part(0, 0.2));
    const pages = inPages(edits);
    for (const [n, [collection, records]] of pages.entries()) {
      await progress.part(0.2, 1)(n / pages.length);
      await writer.save(collection, records);
    }
    return summary;
  });
  await progress.report(1);
  return result;
}
