// A new phone first fetches what the driver needs in order to work. The rest comes page by page,
// and the progress is saved with each page.

import { sum } from '@andon/core/lists';
import { collectionFields } from '@andon/core/records/schemas';
import { receive } from './inbox';

const KEY = 'sync.restore';

export const COLLECTIONS = Object.keys(collectionFields);

// { done, total, waiting }, the last being the collections not yet read to their end.
// Null until the first records are in.
export const readRestore = (reader) => reader.getLocal(KEY);

async function fetchLatestLog(cloud) {
  const shifts = await cloud.fetchLatestShift();
  if (shifts.length === 0) return {};
  const [rides, breaks] = await Promise.all(
    ['rides', 'breaks'].map((collection) => cloud.fetchOfShift(collection, shifts[0].id)),
  );
  return { shifts, rides, breaks };
}

export async function beginRestore({ logbook, cloud }) {
  if (await logbook.read(readRestore)) return;
  const [latestLog, fareTables, counts] = await Promise.all([
    fetchLatestLog(cloud),
    cloud.fetchAll('fareTables'),
    Promise.all(COLLECTIONS.map((collection) => cloud.count(collection))),
  ]);
  await logbook.write(async (writer) => {
    for (const [collection, records] of Object.entries({ ...latestLog, fareTables })) {
      await receive(writer, collection, records);
    }
    await writer.setLocal(KEY, {
      done: 0,
      total: sum(counts, Number),
      waiting: COLLECTIONS.filter((_, n) => counts[n] > 0),
    });
  });
}

export async function advanceRestore(writer, collection, { records, more }) {
  const { done, total, waiting } = await readRestore(writer);
  if (!waiting.includes(collection)) return;
  await writer.setLocal(KEY, {
    // Records saved since the count arrive too.
    done: Math.min(done + records.length, total),
    total,
    waiting: waiting.filter((name) => more || name !== collection),
  });
}
