// The phone's copy of the pool: kept for offline use, and cheap to keep fresh.

import { DAY_MS, MINUTE_MS } from '@andon/core/calendar';
import { MAX_PACKS } from '@andon/core/pool/packs';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { createLogbook } from '../logbook/logbook';
import { readPool, refreshPool } from './poolCache';

const PACK = { builtAt: 7, days: 3, totals: '[["533935992",[200200,5,9000]]]' };
const NOW = 100 * DAY_MS;

const cloudWith = (packs) => ({ fetchPacks: jest.fn().mockResolvedValue(packs) });

let logbook;

beforeEach(async () => {
  logbook = await createLogbook(openNodeDatabase(), { userId: 'driver', deviceId: 'phone' });
});

test('the pool is kept, and stays when the server is out of reach', async () => {
  expect(await readPool(logbook)).toBeNull();
  const pool = await refreshPool(logbook, cloudWith([PACK]), NOW);
  expect(pool).toMatchObject({ builtAt: 7, days: 3, entries: [{ rides: 5, fareSumYen: 9000 }] });

  const offline = { fetchPacks: () => Promise.reject(new Error('offline')) };
  expect(await refreshPool(logbook, offline, NOW + MINUTE_MS)).toBeNull();
  await expect(refreshPool(logbook, offline, NOW + DAY_MS)).rejects.toThrow('offline');
  expect(await readPool(logbook)).toEqual(pool);
});

test.each([0, 1, 2, MAX_PACKS])('with %d packs, a day costs at most 30 reads', async (count) => {
  const cloud = cloudWith(Array(count).fill(PACK));
  for (let now = NOW; now <= NOW + DAY_MS; now += 10 * MINUTE_MS) {
    await refreshPool(logbook, cloud, now);
  }
  const fetches = cloud.fetchPacks.mock.calls.length;
  expect(fetches).toBeGreaterThanOrEqual(4);
  expect(fetches * Math.max(count, 1)).toBeLessThanOrEqual(30);
});

test('a copy fetched while the clock ran far ahead does not stay fresh', async () => {
  await refreshPool(logbook, cloudWith([]), NOW + 30 * DAY_MS);
  expect((await refreshPool(logbook, cloudWith([PACK]), NOW)).entries).toHaveLength(1);
});
