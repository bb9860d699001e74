// The grid arithmetic, held against the japanmesh package.

import fc from 'fast-check';
import { japanmesh } from 'japanmesh';
import { cellBounds, cellCentre, cellOf, isCell } from './cells.js';

// The last digits keep these off the grid's lines, where the two may round differently.
const degrees = (from, to) =>
  fc.integer({ min: from * 1e5, max: to * 1e5 - 1 }).map((units) => units / 1e5 + 1e-7);
const inKanto = fc.record({ lat: degrees(35, 37), lng: degrees(138, 141) });
const onGrid = fc.record({ lat: degrees(20, 46), lng: degrees(122, 154) });
const always = (positions, check) => fc.assert(fc.property(positions, check), { seed: 1 });

test('Tokyo Tower is in 533935992', () => {
  expect(cellOf({ lat: 35.658581, lng: 139.745433 })).toBe('533935992');
});

test('ids and bounds agree with japanmesh', () => {
  always(inKanto, (position) => {
    const cell = japanmesh.toCode(position.lat, position.lng, 500);
    const bounds = japanmesh.toLatLngBounds(cell);
    const [southWest, northEast] = [bounds.getSouthWest(), bounds.getNorthEast()];
    expect(cellOf(position)).toBe(cell);
    expect(cellBounds(cell)).toEqual({
      south: expect.closeTo(southWest.lat, 9),
      west: expect.closeTo(southWest.lng, 9),
      north: expect.closeTo(northEast.lat, 9),
      east: expect.closeTo(northEast.lng, 9),
    });
  });
});

test('a cell holds its centre and its south-west corner', () => {
  always(onGrid, (position) => {
    const cell = cellOf(position);
    const { south, west } = cellBounds(cell);
    expect(isCell(cell)).toBe(true);
    expect([cellOf(cellCentre(cell)), cellOf({ lat: south, lng: west })]).toEqual([cell, cell]);
  });
});

test.each([
  [0, 0],
  [37.77, -122.42],
  [46, 140],
  [NaN, 139.7],
  [null, null],
])('%s, %s has no cell', (lat, lng) => {
  expect(cellOf({ lat, lng })).toBeNull();
});

test.each(['53393599', '533935995', '533985992', '003935992', '533935992 ', 533935992, null])(
  '%j is not a cell',
  (text) => expect(isCell(text)).toBe(false),
);
