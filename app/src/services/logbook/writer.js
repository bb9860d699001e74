// Writes records inside one transaction, and lists what changed.

import { isLive, stampEdit, tombstone } from '@andon/core/records/versions';

const UPSERT = `
  INSERT OR REPLACE INTO records (collection, syncState, id, parentId, at, active, body)
  SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4 FROM json_each(?)`;

// A tombstone has no parent and no time, so it drops out of every indexed query.
const toRow = (record) => [
  record.id,
  record.shiftId ?? record.reportId ?? null,
  record.onAt ?? record.departAt ?? record.startAt ?? null,
  record.status === 'active' ? 1 : 0,
  record,
];

export function createWriter(reader, now) {
  const { database, deviceId } = reader;
  const changes = [];

  // Stores versions exactly as given. `edits` is a list of { before, after }.
  async function store(collection, edits, syncState) {
    if (edits.length === 0) return;
    const rows = JSON.stringify(edits.map(({ after }) => toRow(after)));
    await database.runAsync(UPSERT, [collection, syncState, rows]);
    for (const { before, after } of edits) {
      changes.push({
        collection,
        id: after.id,
        before: isLive(before) ? before : null,
        after: isLive(after) ? after : null,
      });
    }
  }

  // Saves this phone's edits. Fields that an edit does not name keep their stored values.
  async function save(collection, records) {
    if (records.length === 0) return;
    const ids = records.map((record) => record.id);
    const previous = new Map((await reader.stored(collection, ids)).map((old) => [old.id, old]));
    const edits = records.map((record) => {
      const before = previous.get(record.id);
      const content = isLive(before) && isLive(record) ? { ...before, ...record } : record;
      return { before, after: stampEdit(content, before, { now, deviceId }) };
    });
    await store(collection, edits, 'pending');
  }

  return {
    ...reader,
    now,
    changes,
    store,
    save,
    remove: (collection, ids) => save(collection, ids.map(tombstone)),

    // Saves what a rule in core returns: { shifts: [...], rides: [...] }, tombstones included.
    async apply(edits) {
      for (const [collection, records] of Object.entries(edits)) await save(collection, records);
    },

    setLocal: (key, value) =>
      value === null
        ? database.runAsync('DELETE FROM local WHERE key = ?', [key])
        : database.runAsync('INSERT OR REPLACE INTO local VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]),
  };
}
