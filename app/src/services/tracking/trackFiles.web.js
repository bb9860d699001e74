// Track files in a browser: each append is one IndexedDB row, and a file is its rows in order.

import { openDB } from 'idb';

const APPENDS = 'appends';
const BY_TRACK = 'byTrack';

let opening;

const database = () =>
  (opening ??= openDB('andon-tracks', 1, {
    upgrade(created) {
      const appends = created.createObjectStore(APPENDS, { autoIncrement: true });
      appends.createIndex(BY_TRACK, ['userId', 'shiftId']);
    },
  }));

// An array sorts after every string.
const tracksOf = (userId) => IDBKeyRange.bound([userId], [userId, []]);

async function removeRows(query) {
  const { store, done } = (await database()).transaction(APPENDS, 'readwrite');
  const keys = await store.index(BY_TRACK).getAllKeys(query);
  await Promise.all([...keys.map((key) => store.delete(key)), done]);
}

export async function appendToTrack(userId, shiftId, text) {
  await (await database()).add(APPENDS, { userId, shiftId, text });
}

export async function readTrack(userId, shiftId) {
  const rows = await (await database()).getAllFromIndex(APPENDS, BY_TRACK, [userId, shiftId]);
  return rows.map((row) => row.text).join('');
}

export async function listTrackedShiftIds(userId) {
  const index = (await database()).transaction(APPENDS).store.index(BY_TRACK);
  const shiftIds = [];
  let cursor = await index.openKeyCursor(tracksOf(userId), 'nextunique');
  for (; cursor; cursor = await cursor.continue()) shiftIds.push(cursor.key[1]);
  return shiftIds;
}

export const removeTrack = (userId, shiftId) => removeRows([userId, shiftId]);

export const removeAllTracks = (userId) => removeRows(tracksOf(userId));
