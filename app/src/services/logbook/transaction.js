// Runs work so that all of it reaches the disk, or none. Even one statement needs this: in a
// browser, a full disk during a statement's own commit leaves it open, and blocks every later one.

export async function inTransaction(database, work) {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses a second rollback.
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
