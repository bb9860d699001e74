// Packs keep every published ride, within a fixed size.

import { groupBy } from '../lists.js';
import { METHODS, WEATHERS } from '../vocabulary.js';
import { encodeEntries, totalsOf } from './entries.js';
import { keyId } from './keys.js';
import { MAX_PACKS, createPacker, unpackPool } from './packs.js';

const upTo = (length) => Array.from({ length }, (_, n) => n);

// Every one of a cell's 4,200 finest keys, busier by the hour.
const fullCell = (cell, scale = 1) =>
  METHODS.flatMap((method) =>
    [...WEATHERS, null].flatMap((weather) =>
      upTo(7 * 24).map((n) => {
        const key = { cell, method, weekday: n % 7, hourFrom: Math.floor(n / 7), hourSpan: 1 };
        return { ...key, weather, rides: (5 + n) * scale, fareSumYen: (5 + n) * scale * 1830 };
      }),
    ),
  );

const byCell = (entries) => [...groupBy(entries, (entry) => entry.cell).values()];

function pack(entries) {
  const packer = createPacker();
  for (const own of byCell(entries)) {
    packer.add({ firstDate: '2026-01-01', lastDate: '2026-01-31', totals: encodeEntries(own) });
  }
  return packer.finish(1234);
}

test('a small pool reaches the phone exactly as it was published', () => {
  const entries = fullCell('533935992');
  expect(unpackPool(pack(entries))).toEqual({ builtAt: 1234, days: 31, entries });
});

test('packs that phones have already stored stay readable', () => {
  const totals = '[["533935992",[222053,5,10000,120100,6,7200,200,7,9100]]]';
  const coarse = { cell: '533935992', weekday: null, weather: null };
  expect(unpackPool([{ builtAt: 1, days: 2, totals }]).entries).toMatchObject([
    { method: 'stand', weekday: 5, hourFrom: 22, hourSpan: 1, weather: 'rain', rides: 5 },
    { ...coarse, method: 'cruise', hourFrom: 20, hourSpan: 4, rides: 6, fareSumYen: 7200 },
    { ...coarse, method: 'app', hourFrom: 0, hourSpan: 24, rides: 7, fareSumYen: 9100 },
  ]);
});

test('a large pool folds its thinnest entries, and still holds each ride once', () => {
  const busiest = fullCell('533935991', 10_000);
  const published = [...upTo(25).flatMap((n) => fullCell(`533936${10 + n}1`)), ...busiest];
  const packs = pack(published);
  const { entries } = unpackPool(packs);

  expect(packs.length).toBeLessThanOrEqual(MAX_PACKS);
  for (const { totals } of packs) expect(totals.length).toBeLessThan(500_000);
  expect(new Set(entries.map(keyId)).size).toBe(entries.length);
  expect(byCell(entries).map(totalsOf)).toEqual(byCell(published).map(totalsOf));
  expect(byCell(entries).at(-1)).toEqual(busiest);
});

test('a pool with more places than the packs can hold keeps the busiest', () => {
  const allDay = { method: 'cruise', weekday: null, hourFrom: 0, hourSpan: 24, weather: null };
  const places = upTo(10_001).flatMap((n) =>
    METHODS.map((method) => ({
      ...allDay,
      method,
      cell: `${5e8 + n}`,
      rides: 5 + n,
      fareSumYen: 0,
    })),
  );
  const packs = pack(places);
  expect(packs).toHaveLength(MAX_PACKS);
  expect(unpackPool(packs).entries.some((entry) => entry.rides === 5)).toBe(false);
});
