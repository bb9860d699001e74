// Distance and places from fixes as phones really deliver them.

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { measureTravel } from '../../dev/support/recordings.js';
import { asLocation, backStreets, carAt, moved } from '../../test/support/drives.js';
import { SECOND_MS } from '../calendar.js';
import { fixFrom } from './fixes.js';
import { metresBetween } from './geometry.js';
import { createTrack } from './track.js';
import { fromTrackLines, toTrackText } from './trackFile.js';

function trackOf(...batches) {
  const track = createTrack();
  batches.forEach((batch) => track.add(batch));
  return track;
}

const errorM = (fixes, trueM) => Math.abs(measureTravel(fixes).distanceM - trueM);
const withSpeed = (speedMps) => (fix) => fixFrom(asLocation({ ...fix, speedMps }));

describe.each([
  ['at 0, 0', (fix) => ({ ...fix, lat: 0, lng: 0 })],
  ['with no numbers', (fix) => ({ ...fix, lat: NaN })],
  ['5 km off', (fix) => moved(fix, 5000, 0)],
  ['less accurate than 50 m', (fix) => ({ ...moved(fix, 80, 0), accuracyM: 51 })],
])('fixes %s', (_, spoil) => {
  test.each([
    ['as the first', 0, 1],
    ['for the first ten seconds', 0, 10],
    ['as the second', 2, 3],
    ['in the middle', 101, 102],
    ['for half a minute', 100, 130],
  ])('%s change neither distance nor place', (_, from, until) => {
    const car = carAt(0);
    const fixes = [...car.park(30), ...car.drive(2000), ...car.park(10)];
    const isBad = (n) => n >= from && n < until;
    const spoiled = fixes.map((fix, n) => (isBad(n) ? spoil(fix) : fix));
    const without = fixes.filter((_, n) => !isBad(n));
    const placeIn = (some) => trackOf(some).placeAt(fixes[from].t);
    expect(errorM(spoiled, measureTravel(without).distanceM)).toBeLessThan(5);
    expect(metresBetween(placeIn(spoiled), placeIn(without))).toBe(0);
  });
});

test('ten minutes parked, wandering 15 m, adds under 50 m whatever the speed reads', () => {
  for (let seed = 1; seed <= 30; seed += 1) {
    for (const speedMps of [0, null, 0.8]) {
      const parked = carAt(0, seed).park(600, 15).map(withSpeed(speedMps));
      expect(errorM(parked, 0)).toBeLessThan(50);
    }
    const car = carAt(0, seed);
    const midRide = [...car.park(3), ...car.drive(500), ...car.park(600, 15), ...car.drive(500)];
    expect(errorM(midRide, 1000)).toBeLessThan(50);
  }
});

test('a three-minute tunnel counts as a straight line, also when it ends in a stray fix', () => {
  const car = carAt(0);
  const before = [...car.park(3), ...car.drive(600)];
  car.drive(1800);
  const [first, ...after] = [...car.drive(600), ...car.park(6)];
  expect(errorM([...before, first, ...after], 3000)).toBeLessThan(15);
  expect(errorM([...before, moved(first, 5000, 0), ...after], 3000)).toBeLessThan(15);
});

test.each([0, -1, null])('a speed that always reads %p leaves it to the positions', (speedMps) => {
  expect(errorM(carAt(0).drive(3000, 10, 180).map(withSpeed(speedMps)), 3000)).toBeLessThan(30);
});

test('slow, winding streets, a creeping queue and a tight loop are within 3%', () => {
  expect(errorM(backStreets(carAt(0)), 1800)).toBeLessThan(54);
  expect(errorM(backStreets(carAt(0)).map(withSpeed(null)), 1800)).toBeLessThan(54);
  expect(errorM(carAt(0).drive(500, 0.5), 500)).toBeLessThan(15);
  expect(errorM(carAt(0).drive(600, 3, 5 * 360), 600)).toBeLessThan(18);
});

test('time and distance at 10 km/h or less are counted apart', () => {
  const car = carAt(0);
  const fixes = [...car.drive(900), ...car.park(120, 3), ...car.drive(240, 2), ...car.drive(900)];
  const { slowM, slowS } = measureTravel(fixes);
  expect(Math.abs(slowS - 240)).toBeLessThan(10);
  expect(Math.abs(slowM - 240)).toBeLessThan(20);
});

test('batches in any order, some of them twice, measure the same', () => {
  const fixes = backStreets(carAt(-SECOND_MS));
  const batches = Array.from({ length: 20 }, (_, n) => fixes.slice(n * 30, n * 30 + 30));
  const arrivals = fc.shuffledSubarray([...batches, ...batches], { minLength: 40 });
  fc.assert(
    fc.property(arrivals, (arrived) => {
      expect(trackOf(...arrived).travelBetween(0, Infinity)).toEqual(measureTravel(fixes));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a place is the newest fix under 15 s old, else the first within 30 s', () => {
  const fixAt = (seconds) => carAt(seconds * SECOND_MS).here();
  const track = trackOf([fixAt(100), fixAt(200)]);
  const placedBy = (seconds) => track.placeAt(seconds * SECOND_MS)?.t;
  expect([114, 115, 169, 170].map(placedBy)).toEqual([100_000, undefined, undefined, 200_000]);
});

test('a stretch with no fix in it has no distance', () => {
  const fixes = carAt(0).drive(9000);
  expect(trackOf([fixes[0], fixes.at(-1)]).travelBetween(100_000, 500_000).distanceM).toBe(0);
});

test('a trimmed track still answers for the marked instants', () => {
  const track = trackOf(carAt(0).drive(36_000));
  track.trim([60_000, 360_000]);
  expect(track.fixesFrom(0)).toHaveLength(400);
  expect(track.travelBetween(60_000, 360_000).distanceM).toBe(3000);
  expect(track.travelBetween(61_000, 360_000)).toBeNull();
});

test('a track file of version 1 opens whole, without its torn lines', () => {
  const fixes = fromTrackLines(readFileSync('test/fixtures/track-v1.jsonl', 'utf8').split('\n'));
  expect(fixes).toEqual([
    { t: 1736118000000, lat: 35.66, lng: 139.73, accuracyM: 12.5, speedMps: 0 },
    { t: 1736118003000, lat: 35.6602695, lng: 139.73, accuracyM: 8, speedMps: 10 },
    { t: 1736118009000, lat: 35.6608085, lng: 139.73, accuracyM: null, speedMps: null },
    { t: 1736118006000, lat: 35.660539, lng: 139.73, accuracyM: 8, speedMps: 10 },
  ]);
  expect(measureTravel(fixes).distanceM).toBe(90);
  expect(fromTrackLines(toTrackText(fixes).split('\n'))).toEqual(fixes);
});
