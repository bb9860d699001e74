// Runs work so that all of it reaches the disk, or none.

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
