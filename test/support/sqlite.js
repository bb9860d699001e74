// Real SQLite in Node, behind the part of expo-sqlite's interface that the app uses.

import Database from 'better-sqlite3';

export function openNodeDatabase(path = ':memory:') {
  const sqlite = new Database(path);
  return {
    sqlite,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params = []) => sqlite.prepare(sql).run(...params),
    getAllAsync: async (sql, params = []) => sqlite.prepare(sql).all(...params),
    getFirstAsync: async (sql, params = []) => sqlite.prepare(sql).get(...params) ?? null,
    async prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      return { executeAsync: async (params) => statement.run(...params), async finalizeAsync() {} };
    },
    closeAsync: async () => void sqlite.close(),
  };
}
