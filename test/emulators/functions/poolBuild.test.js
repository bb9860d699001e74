// Uploads and builds on a database of their own, with the clock in the test's hands.

import { DAY_MS } from '@andon/core/calendar';
import { sum } from '@andon/core/lists';
import { poolInMemory } from '@andon/core/pool/inMemory';
import { keyId } from '@andon/core/pool/keys';
import { unpackPool } from '@andon/core/pool/packs';
import fc from 'fast-check';
import { buildPool } from '../../../functions/src/pool/build.js';
import { acceptBatch } from '../../../functions/src/pool/upload.js';
import { TOKYO_TOWER, poolSample } from '../../support/pool.js';
import { japanTime } from '../../support/records.js';
import { documentsOf, emptyDatabase } from './project.js';

const FIVE_DRIVERS = ['a', 'b', 'c', 'd', 'e'];
const onDay = (day) => japanTime('2026-01-31 04:00') + day * DAY_MS;

let db;
beforeEach(() => {
  db = emptyDatabase();
});

const upload = (uid, samples, day = 0) => acceptBatch(db, uid, { samples }, onDay(day));
const build = (day = 0) => buildPool(db, onDay(day));
const stored = (collection) => documentsOf(db.collection(collection));
const packedPool = async () => unpackPool(await stored('pooledPacks'));
const ridesIn = (parts) => sum(parts, (part) => part.rides);

// Samples under 120 different keys: more than one page of the build.
const FULL_BATCH = Array.from({ length: 120 }, (_, n) =>
  poolSample({ hourBand: n % 24, weekday: Math.floor(n / 24) }),
);

async function expectPublishedRides(count) {
  expect(ridesIn(await stored('pooledCells'))).toBe(count);
  expect(ridesIn((await packedPool()).entries)).toBe(count);
}

test("a published record has a PooledCell's fields, and grows five drivers at a time", async () => {
  for (const uid of FIVE_DRIVERS) await upload(uid, [poolSample({ fareYen: 1000 })]);
  await build();
  expect(await stored('poolWaiting')).toEqual([]);
  const key = { cellId: TOKYO_TOWER.cell, weekday: 5, hourBand: 22, hourSpan: 1 };
  const first = { ...key, weather: 'rain', method: 'stand', rides: 5, avgFareYen: 1000 };
  expect(await stored('pooledCells')).toEqual([{ ...first, avgWaitMin: 12 }]);

  for (const uid of FIVE_DRIVERS) {
    expect(await stored('pooledCells')).toMatchObject([first]);
    await upload(uid, [poolSample({ fareYen: 2000 })], 1);
    await build(1);
  }
  expect(await stored('pooledCells')).toMatchObject([
    { rides: 10, avgFareYen: 1500, avgWaitMin: 6 },
  ]);
});

test('one driver sending a hundred rides publishes nothing, and they expire', async () => {
  for (let n = 0; n < 10; n += 1) {
    await upload(
      'a',
      FULL_BATCH.slice(0, 10).map((sample) => ({ ...sample, fareYen: n })),
    );
  }
  for (const day of [0, 8, 15, 56]) await build(day);
  expect(await stored('poolWaiting')).toMatchObject([{ shares: [{ rides: 100 }] }]);
  await build(57);
  expect(await stored('poolWaiting')).toEqual([]);
  await expectPublishedRides(0);
});

test('a resent batch counts once, even when both copies arrive together', async () => {
  await Promise.all([upload('a', [poolSample()]), upload('a', [poolSample()])]);
  await upload('a', [poolSample()], 3);
  expect(await stored('poolWaiting')).toMatchObject([{ shares: [{ rides: 1 }] }]);
});

test("what is over an account's daily cap is taken on the next day", async () => {
  await upload('a', FULL_BATCH);
  await upload('a', FULL_BATCH.toReversed());
  await expect(upload('a', [poolSample()])).rejects.toHaveProperty('code', 'resource-exhausted');
  await upload('a', [poolSample()], 1);
  expect(ridesIn((await stored('poolWaiting')).flatMap((tally) => tally.shares))).toBe(241);
});

test('a contributor has another alias in every cell', async () => {
  await upload('a', [poolSample(), poolSample({ cell: '533946113' })]);
  const [here, there] = await stored('poolWaiting');
  expect(here.shares[0].alias).not.toBe(there.shares[0].alias);
});

describe('with more than a page to publish', () => {
  beforeEach(async () => {
    for (const uid of FIVE_DRIVERS) await upload(uid, FULL_BATCH);
  });

  test('a second run finds nothing to do', async () => {
    expect(await build()).toEqual({ aged: 0, published: 120, packs: 1 });
    expect(await build()).toEqual({ aged: 0, published: 0, packs: 0 });
    await expectPublishedRides(600);
  });

  test('two runs at once publish each ride once', async () => {
    await Promise.all([build(), build()]);
    await expectPublishedRides(600);
  });

  test('a run that stopped between pages, or before packing, is finished by the next', async () => {
    // Each run is cut off just after the first page that it commits.
    const runTransaction = db.runTransaction.bind(db);
    db.runTransaction = async (work) => {
      const page = await runTransaction(work);
      if (page.length > 0) throw new Error('stopped');
      return page;
    };
    await expect(build()).rejects.toThrow('stopped');
    expect(await stored('poolWaiting')).toHaveLength(20);
    await expect(build()).rejects.toThrow('stopped');
    expect(await build()).toEqual({ aged: 0, published: 0, packs: 1 });
    await expectPublishedRides(600);
  });
});

test('after a long outage, one run takes rides through every coarser key', async () => {
  for (const [n, uid] of FIVE_DRIVERS.entries())
    await upload(uid, [poolSample({ hourBand: n * 4 })]);
  await upload(
    'a',
    FULL_BATCH.map((sample) => ({ ...sample, weather: 'snow' })),
  );
  await build(30);
  expect(await stored('pooledCells')).toMatchObject([
    { weekday: null, weather: null, hourBand: 0, hourSpan: 24, rides: 125 },
  ]);
});

test('the server and poolInMemory publish the same pool', async () => {
  const anySample = fc.record({
    cell: fc.constantFrom(TOKYO_TOWER.cell, TOKYO_TOWER.cell, TOKYO_TOWER.cell, '533946113'),
    hourBand: fc.oneof(fc.constant(22), fc.nat(23)),
    weather: fc.constantFrom('rain', null),
    fareYen: fc.nat(9000),
  });
  const anyBatch = fc.array(anySample.map(poolSample), { minLength: 2, maxLength: 5 });
  const batches = fc.sample(anyBatch, { seed: 1, numRuns: 48 }).map((samples, n) => ({
    contributor: `driver-${n % 7}`,
    at: onDay(Math.floor(n / 2)),
    samples,
  }));

  // Of a day's scheduled runs, only the first and the one after the uploads find work.
  for (let day = 0; day <= 40; day += 1) {
    await build(day);
    for (const { contributor, samples } of batches.filter(({ at }) => at === onDay(day))) {
      await upload(contributor, samples, day);
    }
    await build(day);
  }

  const comparable = ({ days, entries }) => [days, new Map(entries.map((e) => [keyId(e), e]))];
  const pool = await packedPool();
  expect(new Set(pool.entries.map((entry) => entry.hourSpan))).toEqual(new Set([1, 4, 24]));
  expect(comparable(pool)).toEqual(comparable(poolInMemory(batches, onDay(40))));
});
