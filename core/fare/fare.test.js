// The fare formula, a real meter's rules, and the readings offered on the Fare sheet.

import fc from 'fast-check';
import * as v from 'valibot';
import { japanTime } from '../../test/support/records.js';
import { fareTableFields } from '../records/schemas.js';
import { MAX_FARE_YEN, NIGHT_RULES } from '../vocabulary.js';
import { computeFare, estimateFare } from './fare.js';
import { likelyMeterReadings } from './meterReadings.js';
import { TARIFFS, defaultFareTable } from './tariffs.js';

const at = (clock) => japanTime(`2026-03-02 ${clock}`);
const tableOf = (id) => TARIFFS.find((tariff) => tariff.id === id).table;
const WARDS = defaultFareTable('wards_mm');
const METER = tableOf('wards_meter_2022');
const NOON = at('12:00');

test.each([
  [2000, '14:00', 900, 900, 1000],
  [2000, '23:00', 1080, 1100, 1200],
  [500, '23:00', 600, 500, 500],
  [1096, '14:00', 500, 500, 600],
  [1097, '14:00', 600, 600, 600],
  [1351, '14:00', 600, 600, 700],
])('%i m at %s is ¥%i by formula, ¥%i and ¥%i by meter', (distanceM, clock, ...fares) => {
  const tables = [WARDS, METER, tableOf('wards_meter_2026')];
  expect(tables.map((table) => computeFare(table, { distanceM }, at(clock)))).toEqual(fares);
});

test('night runs from 22:00:00 up to 05:00:00, or as the table says', () => {
  const fares = (table) =>
    ['21:59:59', '22:00:00', '04:59:59', '05:00:00'].map((clock) =>
      computeFare(table, { distanceM: 500 }, at(clock)),
    );
  expect(fares(WARDS)).toEqual([500, 600, 600, 500]);
  expect(fares({ ...WARDS, nightStart: '00:00' })).toEqual([500, 500, 600, 500]);
  expect(fares({ ...WARDS, nightStart: '05:00' })).toEqual([500, 500, 500, 500]);
});

test('a meter charges slow time instead of slow distance', () => {
  const travel = { distanceM: 1196, slowM: 100, slowS: 190 };
  expect(computeFare(METER, travel, NOON)).toBe(700);
  expect(computeFare(METER, { ...travel, slowS: 191 }, NOON)).toBe(800);
  expect(computeFare(WARDS, travel, NOON)).toBe(600);
});

test('a meter takes 10% off the part above ¥9,000', () => {
  const travel = { distanceM: 1096 + 105 * 255 };
  expect(computeFare(WARDS, travel, NOON)).toBe(11_000);
  expect(computeFare(METER, travel, NOON)).toBe(10_800);
});

test('a ride with no distance has no estimate and no readings', () => {
  expect(estimateFare(WARDS, { distanceM: 0 }, NOON)).toBe(0);
  expect(likelyMeterReadings(WARDS, { distanceM: 0 }, NOON)).toEqual([]);
});

test('the presets are valid tables with the published time charges', () => {
  for (const { table } of TARIFFS) v.parse(v.strictObject(fareTableFields), table);
  expect(TARIFFS.map(({ table }) => table.timeChargeS)).toEqual([0, 95, 85, 0, 85, 80]);
  expect(defaultFareTable('tama')).toMatchObject({ baseM: 1091, stepM: 233, nightRule: 'fare' });
});

test('the readings model a real meter even when the table is the plain formula', () => {
  const travel = { distanceM: 2000, slowM: 100, slowS: 200 };
  expect(computeFare(METER, travel, at('23:00'))).toBe(1300);
  expect(likelyMeterReadings(WARDS, travel, at('23:00'))).toEqual([1100, 1200, 1300, 1400]);
  expect(likelyMeterReadings(WARDS, { distanceM: 300 }, NOON)).toEqual([500, 600, 700, 800]);
});

describe('for any table and ride', () => {
  const tens = (min, max) => fc.integer({ min, max }).map((count) => count * 10);
  const tables = fc
    .record({
      baseYen: tens(0, 1000),
      baseM: fc.nat(10_000),
      stepYen: tens(1, 100),
      stepM: fc.integer({ min: 10, max: 5000 }),
      nightPct: fc.nat(100),
      nightRule: fc.constantFrom(...NIGHT_RULES),
      timeChargeS: fc.nat(600),
      discountPct: fc.nat(50),
      discountAboveYen: fc.nat(20_000),
    })
    .map((fields) => ({ ...WARDS, ...fields }));
  const travels = fc.record({
    distanceM: fc.integer({ min: 1, max: 100_000 }),
    slowM: fc.nat(1000),
    slowS: fc.nat(3600),
  });
  const times = fc.constantFrom(NOON, at('23:00'));
  const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 1000 });

  test('the fare never falls as distance grows', () =>
    holds(tables, travels, times, fc.nat(2000), (table, travel, onAt, moreM) => {
      const further = { ...travel, distanceM: travel.distanceM + moreM };
      return computeFare(table, further, onAt) >= computeFare(table, travel, onAt);
    }));

  test('the fare is a whole multiple of ¥10 that can be stored', () =>
    holds(tables, travels, times, (table, travel, onAt) => {
      const fare = computeFare(table, travel, onAt);
      return fare % 10 === 0 && fare >= 0 && fare <= MAX_FARE_YEN;
    }));

  test("four readings surround the meter's own fare", () =>
    holds(travels, times, (travel, onAt) => {
      const readings = likelyMeterReadings(METER, travel, onAt);
      expect(readings).toHaveLength(4);
      expect(readings).toEqual([...readings].sort((a, b) => a - b));
      expect(readings).toContain(computeFare(METER, travel, onAt));
    }));
});
