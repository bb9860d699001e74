// One account's records on this phone. Every query goes through one queue, because expo-sqlite
// lets other queries slip into an open transaction.

import pLimit from 'p-limit';
import { migrate } from './migrations';
import { createReader } from './reader';
import { inTransaction } from './transaction';
import { createWriter } from './writer';

export const PRESS_SOURCE = 'press';

export async function createLogbook(database, { userId, deviceId, clock = Date.now }) {
  await migrate(database);
  const enqueueNext = pLimit(1);
  // Other work waits outside that queue, so a press never has more than one job ahead of it.
  const waitOutside = pLimit(1);
  const enqueue = (job) => waitOutside(() => enqueueNext(job));
  const reader = createReader(database, { userId, deviceId });
  const listeners = new Set();

  async function transact(work) {
    const writer = createWriter(reader, clock());
    try {
      return { result: await inTransaction(database, () => work(writer)), changes: writer.changes };
    } catch (error) {
      reader.memory.forget();
      throw error;
    }
  }

  return {
    userId,
    deviceId,
    read: (work) => enqueue(() => work(reader)),

    // Resolves to { result, changes } once the transaction is on disk. `source` lets a listener
    // skip the writes that it made itself.
    async write(work, source = 'edit') {
      const outcome = await (source === PRESS_SOURCE ? enqueueNext : enqueue)(() => transact(work));
      if (outcome.changes.length > 0) {
        // Called apart from the write, so a failing listener cannot make a saved edit look lost.
        for (const listener of listeners) queueMicrotask(() => listener(outcome.changes, source));
      }
      return outcome;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close() {
      listeners.clear();
      return enqueue(() => database.closeAsync());
    },
  };
}
