// What is pooled about a ride, and which rides are.

import { TOKYO_TOWER } from '../../test/support/pool.js';
import { shiftLog } from '../../test/support/records.js';
import { isPoolable, poolSampleOf } from './samples.js';

const RIDE = {
  on: 60,
  off: 75,
  onLat: TOKYO_TOWER.lat,
  onLng: TOKYO_TOWER.lng,
  method: 'cruise',
  fareYen: 1300,
  pickupFeeYen: 400,
};

function sampleOf(fields, depart = '2026-01-30 08:00') {
  const { shift, rides } = shiftLog({ depart, rides: [{ ...RIDE, ...fields }] });
  return poolSampleOf(rides[0], shift);
}

test('a sample has the six fields and no other', () => {
  expect(sampleOf({ note: 'a regular' })).toEqual({
    cell: TOKYO_TOWER.cell,
    hourBand: 9,
    weekday: 5,
    weather: null,
    method: 'cruise',
    fareYen: 1300,
  });
});

test('01:00 on Saturday is Friday night', () => {
  expect(sampleOf({ on: 17 * 60, off: 18 * 60 })).toMatchObject({ hourBand: 1, weekday: 5 });
});

test('a public holiday counts as a Sunday, and its eve as a Friday', () => {
  expect(sampleOf({}, '2026-02-11 08:00').weekday).toBe(0);
  expect(sampleOf({}, '2026-02-10 08:00').weekday).toBe(5);
});

test('only a dispatched ride counts for the cell where the car waited', () => {
  const waitCell = '533946113';
  expect(sampleOf({ method: 'app', waitCell }).cell).toBe(waitCell);
  expect(sampleOf({ method: 'cruise', waitCell }).cell).toBe(TOKYO_TOWER.cell);
  expect(sampleOf({ method: 'company' }).cell).toBe(TOKYO_TOWER.cell);
});

test.each([
  [{}, true],
  [{ off: undefined }, false],
  [{ onLat: null, onLng: null }, false],
  [{ onLat: 37.77, onLng: -122.42 }, false],
  [{ needsReview: true }, false],
  [{ manual: true }, false],
  [{ method: null }, false],
])('a ride with %j is poolable: %s', (fields, expected) => {
  const { rides } = shiftLog({ depart: '2026-01-30 08:00', rides: [{ ...RIDE, ...fields }] });
  expect(isPoolable(rides[0])).toBe(expected);
});
