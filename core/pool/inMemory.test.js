// The pool's threshold, coarsening and expiry, from uploads to what a phone holds.

import fc from 'fast-check';
import { TOKYO_TOWER, poolSample } from '../../test/support/pool.js';
import { japanTime } from '../../test/support/records.js';
import { DAY_MS } from '../calendar.js';
import { poolInMemory } from './inMemory.js';

const onDay = (day) => japanTime('2026-01-31 04:00') + day * DAY_MS;
const upload = (contributor, day, ...samples) => ({
  contributor,
  at: onDay(day),
  samples: samples.map(poolSample),
});
const fromDrivers = (count, fieldsOf = () => ({})) =>
  Array.from({ length: count }, (_, driver) => upload(driver, 0, fieldsOf(driver)));
const entriesOnDay = (day, batches) => poolInMemory(batches, onDay(day)).entries;

const FIVE_RIDES = { cell: TOKYO_TOWER.cell, method: 'stand', rides: 5, fareSumYen: 10_000 };
const COARSE = { ...FIVE_RIDES, weekday: null, weather: null };

test('four contributors publish nothing, and the fifth does', () => {
  expect(entriesOnDay(30, fromDrivers(4))).toEqual([]);
  expect(poolInMemory([...fromDrivers(4), upload('fifth', 2, {})], onDay(3))).toEqual({
    builtAt: onDay(3),
    days: 3,
    entries: [{ ...FIVE_RIDES, weekday: 5, hourFrom: 22, hourSpan: 1, weather: 'rain' }],
  });
});

test('a sixth contributor does not change a published figure alone', () => {
  const batches = [...fromDrivers(5), upload('sixth', 1, { fareYen: 30_000 })];
  expect(entriesOnDay(70, batches)).toMatchObject([FIVE_RIDES]);
});

test('the same weekday of the next week can still complete the finest key', () => {
  const batches = [...fromDrivers(4), upload('fifth', 7, {})];
  expect(entriesOnDay(8, batches)).toMatchObject([{ hourSpan: 1, rides: 5 }]);
});

test('after a week, rides meet in their four-hour band', () => {
  const batches = fromDrivers(5, (driver) => ({ weekday: driver, hourBand: 20 + (driver % 4) }));
  expect(entriesOnDay(7, batches)).toEqual([]);
  expect(entriesOnDay(8, batches)).toEqual([{ ...COARSE, hourFrom: 20, hourSpan: 4 }]);
});

test('after two weeks, rides meet in their cell and method', () => {
  const batches = fromDrivers(5, (driver) => ({ hourBand: driver * 4 }));
  expect(entriesOnDay(14, batches)).toEqual([]);
  expect(entriesOnDay(15, batches)).toEqual([{ ...COARSE, hourFrom: 0, hourSpan: 24 }]);
});

test('one driver stays one contributor when their rides meet under a coarser key', () => {
  const batches = Array.from({ length: 24 }, (_, day) => upload('one', day, { hourBand: day }));
  expect(entriesOnDay(50, batches)).toEqual([]);
});

test('a ride expires after eight weeks, and younger ones under its key stay', () => {
  const late = (contributor, day) => upload(contributor, day, {});
  const first = [late('a', 0), late('b', 20), late('c', 20), late('d', 20)];
  expect(entriesOnDay(70, [...first, late('e', 41)])).toMatchObject([FIVE_RIDES]);
  expect(entriesOnDay(70, [...first, late('e', 43)])).toEqual([]);
  expect(entriesOnDay(70, [...first, late('e', 43), late('f', 43)])).toMatchObject([FIVE_RIDES]);
});

test('whatever is uploaded, each entry covers five drivers and no ride is published twice', () => {
  const anyRide = fc.record({
    driver: fc.nat(7),
    day: fc.nat(20),
    hourBand: fc.constantFrom(3, 21, 22, 22, 22),
    weather: fc.constantFrom('rain', 'rain', null),
  });
  const property = fc.property(fc.array(anyRide, { minLength: 25, maxLength: 50 }), (unordered) => {
    // Each fare is its own power of two, so a sum tells exactly which rides are in it.
    const rides = unordered.toSorted((a, b) => a.day - b.day);
    const batches = rides.map(({ driver, day, ...fields }, n) =>
      upload(driver, day, { ...fields, fareYen: 2 ** n }),
    );
    const published = entriesOnDay(40, batches).flatMap((entry) => {
      const own = rides.filter((_, n) => Math.floor(entry.fareSumYen / 2 ** n) % 2 === 1);
      expect(own).toHaveLength(entry.rides);
      expect(new Set(own.map((ride) => ride.driver)).size).toBeGreaterThanOrEqual(5);
      for (const { hourBand } of own)
        expect(hourBand - (hourBand % entry.hourSpan)).toBe(entry.hourFrom);
      return own;
    });
    expect(new Set(published).size).toBe(published.length);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});
