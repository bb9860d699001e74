// Writes records inside one transaction, and lists what changed.

import { idsOf } from '@andon/core/lists';
import { invalidField } from '@andon/core/records/validation';
import { isLive, stampEdit, tombstone } from '@andon/core/records/versions';
import { localRow, recordRow } from './rows';

const MARK = `
  UPDATE records SET syncState = ? WHERE rowid IN (
    SELECT records.rowid FROM json_each(?) AS sent CROSS JOIN records
    ON collection = sent.value ->> 0 AND records.id = sent.value ->> 1
    WHERE syncState != 'synced'
      AND body ->> 'editedAt' = sent.value ->> 2 AND body ->> 'deviceId' = sent.value ->> 3)`;

export function createWriter(reader, now) {
  const { database, memory, userId, deviceId } = reader;
  const changes = [];

  // Stores versions exactly as given. `edits` is a list of { before, after }.
  async function store(collection, edits, syncState) {
    if (edits.length === 0) return;
    const records = edits.map(({ after }) => after);
    for (const record of records) database.hold(recordRow(collection, record, now, syncState));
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
      database.hold(localRow(key, text));
      memory.locals.set(key, text);
    },
  };
}
