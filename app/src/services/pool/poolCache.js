// This phone's copy of the published pool, kept packed for offline use.

import { HOUR_MS } from '@andon/core/calendar';
import { unpackPool } from '@andon/core/pool/packs';

const PACKS = 'pool.packs';
const LAST_FETCH = 'pool.lastFetch';

export async function readPool(logbook) {
  const packs = await logbook.read((reader) => reader.getLocal(PACKS));
  return packs && unpackPool(packs);
}

// Each document read buys an hour. So a small pool is fetched often, a full one seldom, and no day
// costs 30 reads. A clock that was set far back does not make the copy fresh for longer.
const isFresh = ({ at, reads }, now) => Math.abs(now - at) < reads * HOUR_MS;

// Resolves to the new pool, or to null if the kept one is fresh enough. Rejects when out of reach.
export async function refreshPool(logbook, cloudPool, now) {
  const lastFetch = await logbook.read((reader) => reader.getLocal(LAST_FETCH));
  if (lastFetch && isFresh(lastFetch, now)) return null;
  const packs = await cloudPool.fetchPacks();
  const pool = unpackPool(packs);
  await logbook.write(async (writer) => {
    await writer.setLocal(PACKS, packs);
    // Firestore bills an empty answer as one read.
    await writer.setLocal(LAST_FETCH, { at: now, reads: Math.max(packs.length, 1) });
  });
  return pool;
}
