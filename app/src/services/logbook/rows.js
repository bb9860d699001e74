// The rows of the `records` and `local` tables, and one statement that writes any mix of them.

import { isLive, isRepair } from '@andon/core/records/versions';

// Only a trigger lets one statement write two tables. It lives in memory, not in the file.
const ROW_WRITER = `
  PRAGMA temp_store = MEMORY;
  CREATE TEMP VIEW IF NOT EXISTS incoming (json) AS SELECT NULL;
  CREATE TEMP TRIGGER IF NOT EXISTS incoming_record INSTEAD OF INSERT ON incoming
  WHEN NEW.json ->> 0 = 'records' BEGIN
    INSERT OR REPLACE INTO records
      (collection, id, parentId, at, active, unfinished, savedAt, syncState, body)
    VALUES (NEW.json ->> 1, NEW.json ->> 2, NEW.json ->> 3, NEW.json ->> 4, NEW.json ->> 5,
      NEW.json ->> 6, NEW.json ->> 7, NEW.json ->> 8, NEW.json -> 9);
  END;
  CREATE TEMP TRIGGER IF NOT EXISTS incoming_local INSTEAD OF INSERT ON incoming
  WHEN NEW.json ->> 0 = 'local' BEGIN
    DELETE FROM local WHERE key = NEW.json ->> 1;
    INSERT INTO local SELECT NEW.json ->> 1, NEW.json ->> 2 AS value WHERE value != 'null';
  END;`;

export const installRowWriter = (database) => database.execAsync(ROW_WRITER);

export const writeRows = (database, rows) =>
  database.runAsync('INSERT INTO incoming SELECT value FROM json_each(?)', [`[${rows}]`]);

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
export function recordRow(collection, record, savedAt, syncState) {
  const columns = isLive(record) ? INDEXED_COLUMNS[collection]?.(record) : null;
  const { parentId = null, at = null, active = false, unfinished = false } = columns ?? {};
  const indexed = [collection, record.id, parentId, at, active, unfinished];
  return JSON.stringify(['records', ...indexed, savedAt, syncState, record]);
}

// `text` is JSON, and 'null' removes the key.
export const localRow = (key, text) => JSON.stringify(['local', key, text]);
