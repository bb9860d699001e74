// Sends pending records, and settles those that the server refuses.

import { receive } from './inbox';
import { isRefusal } from './problems';

// Holds the largest Split: 100 shifts and their 100 reports.
const BATCH_SIZE = 200;

// SQLite uses the partial index only when the query repeats its condition.
const UNSENT_AS = "syncState != 'synced' AND syncState =";

// Newest first, so that a press never waits behind an import.
async function readBatch({ database }) {
  const rows = await database.getAllAsync(
    `SELECT collection, savedAt, body FROM records INDEXED BY records_unsent
     WHERE ${UNSENT_AS} 'pending' ORDER BY rowid DESC LIMIT ${BATCH_SIZE + 1}`,
  );
  // What was saved together, such as a Merge, travels together unless it fills a batch by itself.
  const overflow = rows[BATCH_SIZE];
  const size =
    (overflow && rows.findIndex((row) => row.savedAt === overflow.savedAt)) || BATCH_SIZE;
  return rows
    .slice(0, size)
    .map(({ collection, body }) => ({ collection, record: JSON.parse(body) }));
}

// All refusals look alike. A newer copy on the server explains this one, and replaces the record;
// otherwise the version that was sent is still there to be marked.
async function settleRefusal({ logbook, cloud }, entry) {
  const copies = await cloud.fetchOne(entry.collection, entry.record.id);
  await logbook.write(async (writer) => {
    await receive(writer, entry.collection, copies);
    await writer.mark([entry], 'failed');
  });
}

async function sendBatch(link, entries) {
  try {
    await link.cloud.send(entries);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (entries.length === 1) return settleRefusal(link, entries[0]);
    // Halving finds the few refused records without a round trip for each of the others.
    const half = Math.ceil(entries.length / 2);
    await sendBatch(link, entries.slice(0, half));
    return sendBatch(link, entries.slice(half));
  }
  await link.logbook.write((writer) => writer.mark(entries, 'synced'));
}

export async function sendPending(link) {
  for (;;) {
    const entries = await link.logbook.read(readBatch);
    if (entries.length === 0) return;
    await sendBatch(link, entries);
  }
}

export const requeueFailed = ({ database }) =>
  database.runAsync(`UPDATE records SET syncState = 'pending' WHERE ${UNSENT_AS} 'failed'`);
