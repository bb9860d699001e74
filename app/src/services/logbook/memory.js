// What a press needs to know, kept in memory so that saving it reads nothing from SQLite. Every
// write passes through the writer, which keeps this true, and a failed transaction empties it.

import { isLive } from '@andon/core/records/versions';
import { assembleShiftLogs, recordsOf } from '@andon/core/shift/shiftLog';

// Null when only the database can say: a shift that has just become active may have rides there.
function activeLogsAfter(logs, collection, saved) {
  const records = recordsOf(logs);
  if (!(collection in records)) return logs;
  const isKnown = (shiftId) => records.shifts.some(({ id }) => id === shiftId);
  if (saved.some(({ id, status }) => status === 'active' && !isKnown(id))) return null;

  const belongs = (record) =>
    isLive(record) &&
    (collection === 'shifts' ? record.status === 'active' : isKnown(record.shiftId));
  const latest = new Map(records[collection].map((record) => [record.id, record]));
  if (!saved.some((record) => latest.has(record.id) || belongs(record))) return logs;

  for (const record of saved) latest.set(record.id, record);
  const changed = { ...records, [collection]: [...latest.values()].filter(belongs) };
  return assembleShiftLogs(changed).filter(({ shift }) => shift.status === 'active');
}

export function createMemory() {
  const memory = {
    // Null until they have been read.
    activeLogs: null,
    // The JSON text of each local value that has been read or written.
    locals: new Map(),

    noteSaved(collection, records) {
      memory.activeLogs &&= activeLogsAfter(memory.activeLogs, collection, records);
    },

    forget() {
      memory.activeLogs = null;
      memory.locals.clear();
    },
  };
  return memory;
}
