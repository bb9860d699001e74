// However patchy the records are, every figure is a number and every minute is counted once.

import fc from 'fast-check';
import { japanTime, shiftLog } from '../../test/support/records.js';
import {
  TUESDAY,
  cellAt,
  dropOffIn,
  pickupIn,
  pooledRides,
} from '../../test/support/rideHistory.js';
import { sum } from '../lists.js';
import { cellCentre } from '../places/cells.js';
import { METHODS, WEATHERS } from '../vocabulary.js';
import { analyse } from './analysis.js';
import { legsOf } from './legs.js';
import { suggest } from './suggestions.js';

const SHIFT_MINUTES = 120;
const CELLS = [cellAt(0, 0), cellAt(1, 1)];

const span = fc
  .tuple(fc.nat(10), fc.nat(2))
  .map(([from, length]) => [from * 10, (from + length) * 10]);
const inOrder = (rows, field) => rows.sort((a, b) => a[field] - b[field]);
const fareYen = fc.constantFrom(0, 500, 200_000);
const place = fc.constantFrom(
  {},
  ...CELLS.map((cell) => ({ ...pickupIn(cell), ...dropOffIn(cell) })),
);
const details = fc.record({
  fareYen,
  method: fc.constantFrom(null, ...METHODS),
  weather: fc.constantFrom(null, ...WEATHERS),
});
const ride = fc
  .tuple(span, place, details)
  .map(([[on, off], where, rest]) => ({ on, off, ...where, ...rest }));
const rides = fc.array(ride).map((rows) => inOrder(rows, 'on'));
const breaks = fc
  .array(
    span.map(([start, end]) => ({ start, end })),
    { maxLength: 2 },
  )
  .map((rows) => inOrder(rows, 'start'));
const shift = fc.record({ rides, breaks, minutes: fc.constantFrom(undefined, SHIFT_MINUTES) });
const entry = fc
  .tuple(fc.constantFrom(...CELLS), fareYen)
  .map(([cell, yen]) => pooledRides(cell, 5, { fareYen: yen }));

const legsIn = (log) => legsOf(shiftLog({ depart: `${TUESDAY} 13:30`, ...log }));
const leavesOf = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value];
const isBroken = (leaf) =>
  leaf === undefined || (typeof leaf === 'number' && !(leaf >= 0 && leaf < Infinity));

test('no figure is missing, negative, infinite or NaN', () => {
  const filter = { fromDate: null, toDate: null, weekdays: [], weathers: [], methods: [] };
  const moment = {
    now: japanTime(`${TUESDAY} 14:00`),
    date: TUESDAY,
    weather: 'rain',
    allows: () => true,
  };
  const property = fc.property(
    fc.array(shift, { maxLength: 6 }),
    fc.array(entry),
    (shifts, entries) => {
      const records = { legs: shifts.flatMap(legsIn), pool: { entries } };
      const results = [
        ['waiting', 'cruising', 'hourly', 'nextFare'].map((tab) =>
          analyse({ tab, filter, ...records }),
        ),
        [null, cellCentre(CELLS[0])].map((position) =>
          suggest({ position, ...moment, ...records }),
        ),
      ];
      expect(leavesOf(results).filter(isBroken)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('the legs of a shift without breaks fill it exactly', () => {
  const property = fc.property(rides, (rows) => {
    const hours = legsIn({ rides: rows, minutes: SHIFT_MINUTES }).flatMap((leg) => leg.hours);
    expect(sum(hours, (part) => part.minutes)).toBe(SHIFT_MINUTES);
  });
  fc.assert(property, { seed: 1 });
});
