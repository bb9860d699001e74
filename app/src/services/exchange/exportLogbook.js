// Exports the whole logbook as one CSV text.

import { writeExport } from '@andon/core/exchange/export/writeExport';
import { collectionFields } from '@andon/core/records/schemas';
import { isLive } from '@andon/core/records/versions';
import { createProgress, runInSteps } from './progress';

const PAGE_SIZE = 500;
const NEXT_PAGE = `WHERE collection = ? AND id > ? ORDER BY id LIMIT ${PAGE_SIZE}`;

const countRecords = async ({ database }) =>
  (await database.getFirstAsync('SELECT count(*) AS total FROM records')).total;

// A page at a time, so that no press waits behind the export.
async function readRecords(logbook, report) {
  const total = await logbook.read(countRecords);
  const records = {};
  let done = 0;
  for (const collection of Object.keys(collectionFields)) {
    const stored = [];
    let page;
    do {
      page = await logbook.read(({ select }) =>
        select(NEXT_PAGE, collection, stored.at(-1)?.id ?? ''),
      );
      stored.push(...page);
      done += page.length;
      await report(done / Math.max(total, done, 1));
    } while (page.length === PAGE_SIZE);
    records[collection] = stored.filter(isLive);
  }
  return records;
}

export async function exportLogbook(logbook, { language, onProgress }) {
  const progress = createProgress(onProgress);
  const records = await readRecords(logbook, progress.part(0, 0.2));
  const text = await runInSteps(writeExport(records, language), progress.part(0.2, 1));
  await progress.report(1);
  return text;
}
