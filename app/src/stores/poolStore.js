// The pooled data that this phone keeps, and what it owes to the pool.

import { readPool, refreshPool } from '../services/pool/poolCache';
import { sendPooled } from '../services/pool/poolQueue';
import { createAccountStore } from './accountStore';
import { currentLogbook } from './logbookStore';

export const usePool = createAccountStore({ pool: null });

export async function loadKeptPool(logbook) {
  const pool = await readPool(logbook);
  usePool.setState((state) => ({ pool: state.pool ?? pool }));
}

// When the pool is out of reach, the queue and the kept copy stay as they are until the next try.
export async function exchangeWithPool(logbook, cloudPool) {
  const [, refreshed] = await Promise.allSettled([
    sendPooled(logbook, cloudPool),
    refreshPool(logbook, cloudPool, Date.now()),
  ]);
  if (refreshed.value && logbook === currentLogbook()) usePool.setState({ pool: refreshed.value });
}
