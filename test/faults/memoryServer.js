// Firestore and its rules in memory, behind the interface of cloudRecords.js, for runs that the
// emulator is too slow for. Its pages are tiny, so that a short run crosses many of them.

import { invalidField } from '@andon/core/records/validation';

const PAGE_SIZE = 3;

export const serverError = (code) => Object.assign(new Error(code), { code });

// Written apart from the app's isNewer, so that a mistake there is not repeated here.
export const versionOf = ({ editedAt, deviceId }) => `${String(editedAt).padStart(20)} ${deviceId}`;

export function createMemoryServer(userId = 'driver') {
  // In order of updatedAt, which counts writes.
  const documents = new Map();
  const watchers = new Set();
  let writes = 0;

  const within = (collection) => [...documents.values()].filter((d) => d.collection === collection);
  const recordsOf = (collection) => within(collection).map(({ record }) => record);

  function isRefused({ collection, record }) {
    const old = documents.get(`${collection}/${record.id}`)?.record;
    return invalidField(collection, record, userId) || (old && versionOf(record) < versionOf(old));
  }

  function watch(collection, report) {
    const watcher = (changed) => changed.includes(collection) && watchers.has(watcher) && report();
    watchers.add(watcher);
    Promise.resolve([collection]).then(watcher);
    return () => watchers.delete(watcher);
  }

  const cloud = {
    async send(entries) {
      if (entries.some(isRefused)) throw serverError('permission-denied');
      for (const entry of entries) {
        const path = `${entry.collection}/${entry.record.id}`;
        documents.delete(path);
        documents.set(path, { ...entry, updatedAt: (writes += 1) });
      }
      const changed = entries.map(({ collection }) => collection);
      for (const watcher of [...watchers]) watcher(changed);
    },
    fetchOne: async (collection, id) => recordsOf(collection).filter((record) => record.id === id),
    fetchAll: async (collection) => recordsOf(collection),
    fetchLatestShift: async () =>
      recordsOf('shifts')
        .filter((shift) => !shift.deleted)
        .sort((a, b) => a.departAt - b.departAt)
        .slice(-1),
    fetchOfShift: async (collection, id) =>
      recordsOf(collection).filter((row) => row.shiftId === id),
    count: async (collection) => within(collection).length,
    watch(collection, from, onPage) {
      let cursor = from;
      return watch(collection, () => {
        const page = within(collection)
          .filter(({ updatedAt }) => updatedAt > from)
          .slice(0, PAGE_SIZE);
        const news = page.filter(({ updatedAt }) => updatedAt > cursor);
        cursor = page.at(-1)?.updatedAt ?? cursor;
        onPage({
          records: news.map(({ record }) => record),
          cursor,
          more: page.length === PAGE_SIZE,
        });
      });
    },
    watchProfile: (onPage) => watch('profile', () => onPage({ records: recordsOf('profile') })),
    isAccountDeleted: async () => false,
    reconnect: async () => {},
  };

  return { userId, recordsOf, connect: async () => ({ cloud, close() {} }) };
}
