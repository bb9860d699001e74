// A database whose writes stay prepared. Each is then one trip to SQLite's thread instead of three.
// Reads gain little from this, since they would need a trip to reset them.

export function withPreparedWrites(database) {
  const statements = new Map();

  function release(sql) {
    const statement = statements.get(sql);
    statements.delete(sql);
    return statement.finalizeAsync();
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    getFirstAsync: (...query) => database.getFirstAsync(...query),
    getAllAsync: (...query) => database.getAllAsync(...query),

    async runAsync(sql, params = []) {
      if (!statements.has(sql)) statements.set(sql, await database.prepareAsync(sql));
      try {
        await statements.get(sql).executeAsync(params);
      } catch (error) {
        // In a browser it is this call that throws the cause, such as a full disk.
        await release(sql);
        throw error;
      }
    },

    async closeAsync() {
      await Promise.all([...statements.keys()].map(release));
      await database.closeAsync();
    },
  };
}
