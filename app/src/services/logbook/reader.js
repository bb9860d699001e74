// Reads records from the database. Only `stored` returns tombstones.

import { isLive } from '@andon/core/records/versions';
import { createMemory } from './memory';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

// One JSON text for all rows crosses from SQLite to JavaScript far faster than a row at a time.
export const parseBodies = (concatenated) => JSON.parse(`[${concatenated ?? ''}]`);

export function createReader(database, account) {
  const memory = createMemory();

  async function select(clauses, ...params) {
    const { bodies } = await database.getFirstAsync(
      `SELECT group_concat(body) AS bodies FROM (SELECT body FROM records ${clauses})`,
      params,
    );
    return parseBodies(bodies);
  }

  const stored = (collection, ids) =>
    select(`WHERE collection = ? AND id ${IN_LIST}`, collection, JSON.stringify(ids));

  const getMany = async (collection, ids) => (await stored(collection, ids)).filter(isLive);

  return {
    ...account,
    database,
    memory,
    select,
    stored,
    getMany,
    get: async (collection, id) => (await getMany(collection, [id]))[0] ?? null,
    all: async (collection) => (await select('WHERE collection = ?', collection)).filter(isLive),

    // Several small collections in one query, as { collection: records }.
    async allOf(collections) {
      const columns = collections.map(
        (name) => `(SELECT group_concat(body) FROM records WHERE collection = ?) AS ${name}`,
      );
      const found = await database.getFirstAsync(`SELECT ${columns}`, collections);
      return Object.fromEntries(
        collections.map((name) => [name, parseBodies(found[name]).filter(isLive)]),
      );
    },

    // The rides or breaks of shifts, or the shifts of reports.
    childrenOf: (collection, parentIds) =>
      select(
        `INDEXED BY records_by_parent WHERE collection = ? AND parentId ${IN_LIST}`,
        collection,
        JSON.stringify(parentIds),
      ),

    // Values that belong to this phone and are never synced.
    async getLocal(key) {
      if (!memory.locals.has(key)) {
        const row = await database.getFirstAsync('SELECT value FROM local WHERE key = ?', [key]);
        memory.locals.set(key, row?.value ?? null);
      }
      return JSON.parse(memory.locals.get(key));
    },
  };
}
