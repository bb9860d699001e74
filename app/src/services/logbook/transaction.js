// A database whose work reaches the disk whole, or not at all. Rows are held back until the work
// ends or runs a query. A press runs none, so it is one statement and one trip to SQLite's thread.

import { writeRows } from './rows';

export function withTransactions(database) {
  // Both are null outside a transaction.
  let held = null;
  let begun = null;

  const flush = () => held.length > 0 && writeRows(database, held.splice(0));

  const afterHeldRows =
    (method) =>
    async (...query) => {
      if (held) await (begun = (begun ?? database.execAsync('BEGIN IMMEDIATE')).then(flush));
      return database[method](...query);
    };

  return {
    execAsync: afterHeldRows('execAsync'),
    runAsync: afterHeldRows('runAsync'),
    getFirstAsync: afterHeldRows('getFirstAsync'),
    getAllAsync: afterHeldRows('getAllAsync'),
    hold: (row) => held.push(row),

    async inTransaction(work) {
      held = [];
      try {
        const result = await work();
        await (begun ? afterHeldRows('execAsync')('COMMIT') : flush());
        return result;
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and then refuses a second rollback.
        if (begun) await database.execAsync('ROLLBACK').catch(() => {});
        throw error;
      } finally {
        held = begun = null;
      }
    },
  };
}
