// Writes records inside one transaction, and lists what changed.

import { idsOf } from '@andon/core/lists';
import { invalidField } from '@andon/core/records/validation';
import { isLive, isRepair, stampEdit, tombstone } from '@andon/core/records/versions';

const UPSERT = `
  WITH given AS MATERIALIZED (SELECT value FROM json_each(?))
  INSERT OR REPLACE INTO records
    (collection, syncState, savedAt, id, parentId, at, active, unfinished, body)
  SELECT ?, ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5
  FROM given`;

const MARK = `
  UPDATE records SET syncState = ? WHERE rowid IN (
    SELECT records.rowid FROM json_each(?) AS sent CROSS JOIN records
    ON collection = sent.value ->> 0 AND records.id = sent.value ->> 1
    WHERE syncState != 'synced'
      AND body ->> 'editedAt' = sent.value ->> 2 AND body ->> 'deviceId' = sent.value ->> 3)`;

// "Unfinished" is what no driver has ended yet: all that sync may have to repair.
const INDEXED_COLUMNS = {
  shifts: (shift) => ({
    parentId: shift.reportId,
    at: shift.departAt,
    active: shift.status === 'active',
    unfinished: shift.status === 'active' || isRepair(shift),
  }),
  rides: (ride) => ({ parentId: ride.shiftId, at: ride.onAt, unfinished: ride.offAt === null }),
  breaks: (rest) => ({ parentId: rest.shiftId, at: rest.startAt, unfinished: rest.endAt === null }),
};

// A tombstone has no parent and no time, so it drops out of every indexed query.
function toRow(collection, record) {
  const columns = isLive(record) ? INDEXED_COLUMNS[collection]?.(record) : null;
  const { parentId = null, at = null, active = false, unfinished = false } = columns ?? {};
  return [record.id, parentId, at, active, unfinished, record];
}

export function createWriter(reader, now) {
  const { database, memory, userId, deviceId } = reader;
  const changes = [];

  // Stores versions exactly as given. `edits` is a list of { before, after }.
  async function store(collection, edits, syncState) {
    if (edits.length === 0) return;
    const records = edits.map(({ after }) => after);
    const rows = JSON.stringify(records.map((record) => toRow(collection, record)));
    await database.runAsync(UPSERT, [rows, collection, syncState, now]);
    memory.noteSaved(collection, records);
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
  // Throws on what the server would refuse, which includes part of a record that is gone.
  async function saveOver(stored, collection, records) {
    const previous = new Map(stored.map((old) => [old.id, old]));
    const edits = records.map((record) => {
      const before = previous.get(record.id);
      const content = isLive(before) && isLive(record) ? { ...before, ...record } : record;
      const after = stampEdit(content, before, { now, deviceId });
      const field = invalidField(collection, after, userId);
      if (field) throw new Error(`Cannot save ${collection}/${record.id}: invalid ${field}.`);
      previous.set(record.id, after);
      return { before, after };
    });
    await store(collection, edits, 'pending');
  }

  async function save(collection, records) {
    if (records.length === 0) return;
    await saveOver(await reader.stored(collection, idsOf(records)), collection, records);
  }

  return {
    ...reader,
    now,
    changes,
    store,
    save,
    saveOver,
    remove: (collection, ids) => save(collection, ids.map(tombstone)),

    // Saves what a rule in core returns: { shifts: [...], rides: [...] }, tombstones included.
    async apply(edits) {
      for (const [collection, records] of Object.entries(edits)) await save(collection, records);
    },

    // Notes the server's answer to entries of { collection, record }. A record that was edited
    // or acknowledged since is left as it is.
    async mark(entries, syncState) {
      if (entries.length === 0) return;
      const versions = entries.map(({ collection, record }) => [
        collection,
        record.id,
        record.editedAt,
        record.deviceId,
      ]);
      await database.runAsync(MARK, [syncState, JSON.stringify(versions)]);
    },

    async setLocal(key, value) {
      const text = JSON.stringify(value);
      if (value === null) await database.runAsync('DELETE FROM local WHERE key = ?', [key]);
      else await database.runAsync('INSERT OR REPLACE INTO local VALUES (?, ?)', [key, text]);
      memory.locals.set(key, text);
    },
  };
}
