// Takes in the server's records. One that this version cannot read is set aside, not dropped: a
// later version of the app may understand it.

import { groupBy, idsOf } from '@andon/core/lists';
import { invalidField } from '@andon/core/records/validation';
import { isNewer } from '@andon/core/records/versions';
import equal from 'fast-deep-equal';

// JSON would turn NaN into null, and so make some malformed records look valid.
const keepingFaults = (_, value) =>
  typeof value === 'number' && !Number.isFinite(value) ? { number: String(value) } : value;

async function setAside({ database }, collection, unreadable, replaced) {
  await database.runAsync(
    'DELETE FROM unreadable WHERE collection = ? AND id IN (SELECT value FROM json_each(?))',
    [collection, JSON.stringify(replaced)],
  );
  if (unreadable.length === 0) return;
  await database.runAsync(
    "INSERT OR REPLACE INTO unreadable SELECT ?, value ->> 'id', value FROM json_each(?)",
    [collection, JSON.stringify(unreadable, keepingFaults)],
  );
}

export async function receive(writer, collection, records) {
  if (records.length === 0) return;
  const ids = idsOf(records);
  const stored = new Map((await writer.stored(collection, ids)).map((own) => [own.id, own]));
  const edits = [];
  const echoes = [];
  const unreadable = [];
  for (const record of records) {
    const before = stored.get(record.id);
    if (equal(before, record)) echoes.push({ collection, record });
    else if (invalidField(collection, record, writer.userId)) unreadable.push(record);
    // The same version is taken too: it may carry fields that this phone has not seen.
    else if (!before || !isNewer(before, record)) edits.push({ before, after: record });
  }
  await writer.store(collection, edits, 'synced');
  await writer.mark(echoes, 'synced');
  await setAside(writer, collection, unreadable, ids);
}

export async function receiveSetAside(writer) {
  const rows = await writer.database.getAllAsync('SELECT collection, body FROM unreadable');
  for (const [collection, group] of groupBy(rows, (row) => row.collection)) {
    const records = group.map((row) => JSON.parse(row.body));
    const readable = records.filter((record) => !invalidField(collection, record, writer.userId));
    await receive(writer, collection, readable);
  }
}

export async function countUnreadable({ database }) {
  return (await database.getFirstAsync('SELECT count(*) AS records FROM unreadable')).records;
}
