// The advice that a driver would expect from small, clear histories.

import { japanTime } from '../../test/support/records.js';
import { TUESDAY, cellAt, pooledRides, ridesFrom } from '../../test/support/rideHistory.js';
import { cellCentre } from '../places/cells.js';
import { poolWeight, suggest } from './suggestions.js';

// A and B are equally far from HERE.
const [HERE, A, B, C, D] = [cellAt(0, 0), cellAt(0, 1), cellAt(0, -1), cellAt(1, 0), cellAt(-1, 0)];
const OUT_OF_REACH = cellAt(10, 0);
const FRIDAY = '2026-06-12';
const SUNDAY = '2026-06-14';

const poolOf = (...entries) => ({ entries });
const ask = ({ date = TUESDAY, at = '14:30', ...question }) =>
  suggest({
    legs: [],
    pool: null,
    now: japanTime(`${date} ${at}`),
    date,
    weather: null,
    position: cellCentre(HERE),
    allows: () => true,
    ...question,
  });
const cellsFor = (question) => ask(question).map(({ cell }) => cell);

test("the pool's weight is the spec's", () => {
  expect([0, 100, 160, 5000].map(poolWeight)).toEqual([1, 0.5, 0.2, 0.2]);
});

test('nothing is suggested from nothing', () => {
  expect(ask({})).toEqual([]);
  expect(ask({ pool: poolOf(), position: null })).toEqual([]);
});

describe('from the pool alone', () => {
  test('a new driver gets the best three, each with its reason', () => {
    const pool = poolOf(
      ...[A, B, C, D].map((cell, n) => pooledRides(cell, 100, { fareYen: 3000 - 500 * n })),
    );
    expect(cellsFor({ pool })).toEqual([A, B, C]);
    expect(ask({ pool })[0]).toEqual({
      cell: A,
      score: expect.any(Number),
      source: 'pooled',
      distanceM: 565,
      method: 'cruise',
      why: { rides: 100, meanFareYen: 3000, match: 'weekday' },
    });
  });

  test('a busy cell beats a quiet one with the same fares, or with five lucky ones', () => {
    expect(cellsFor({ pool: poolOf(pooledRides(A, 5), pooledRides(B, 200)) })).toEqual([B, A]);
    const pool = poolOf(
      pooledRides(A, 5, { fareYen: 6000 }),
      pooledRides(B, 200, { fareYen: 3500 }),
      pooledRides(C, 400),
    );
    expect(cellsFor({ pool })[0]).toBe(B);
  });

  test('a night spot is not offered in the afternoon', () => {
    const pool = poolOf(pooledRides(A, 300, { fareYen: 5000, hourFrom: 23 }), pooledRides(B, 50));
    expect(ask({ pool })).toMatchObject([{ cell: B }, { cell: A, why: { match: 'any' } }]);
    expect(cellsFor({ pool, at: '00:30' })).toEqual([A, B]);
  });
});

describe('from own records alone', () => {
  test('the score is revenue over vacant and ride time', () => {
    const [best] = ask({ legs: ridesFrom(HERE, 500, { pickupFeeYen: 400 }) });
    expect(best.source).toBe('own');
    expect(best.score).toBeCloseTo(4800, -2);
  });

  test('a long queue outweighs a longer fare', () => {
    const legs = [
      ...ridesFrom(A, 20, { fareYen: 3000, wait: 60 }),
      ...ridesFrom(B, 20, { wait: 5 }),
    ];
    expect(cellsFor({ legs })).toEqual([B, A]);
  });

  test.each([1, 2])('%i lucky rides do not beat a steady cell', (lucky) => {
    const legs = [
      ...ridesFrom(A, lucky, { fareYen: 12_000, wait: 2 }),
      ...ridesFrom(B, 20, { fareYen: 3500, wait: 10 }),
      ...ridesFrom(C, 30),
    ];
    expect(cellsFor({ legs })[0]).toBe(B);
  });

  // A pays in the first circumstances and B in the second.
  test.each([
    [
      'weather',
      { weather: 'rain' },
      { weather: 'clear' },
      { weather: 'rain' },
      { weather: 'clear' },
    ],
    ['weekday', { date: TUESDAY }, { date: FRIDAY }, { date: TUESDAY }, { date: FRIDAY }],
    ['hour', { from: '09:00' }, { from: '20:00' }, { at: '10:59' }, { at: '19:00' }],
    [
      'holiday or its eve',
      { date: SUNDAY },
      { date: FRIDAY },
      { date: '2026-02-11' },
      { date: '2026-02-10' },
    ],
  ])('the advice follows the %s', (_, first, second, likeFirst, likeSecond) => {
    const legs = [
      ...ridesFrom(A, 12, { ...first, wait: 5 }),
      ...ridesFrom(A, 12, { ...second, wait: 30 }),
      ...ridesFrom(B, 12, { ...first, wait: 30 }),
      ...ridesFrom(B, 12, { ...second, wait: 5 }),
    ];
    expect(cellsFor({ legs, ...likeFirst })).toEqual([A, B]);
    expect(cellsFor({ legs, ...likeSecond })).toEqual([B, A]);
  });

  test.each([
    [{ weather: 'rain' }, { match: 'weather', rides: 3, meanFareYen: 4000 }],
    [{ weather: 'snow' }, { match: 'weekday', rides: 6, meanFareYen: 3000 }],
    [{ date: FRIDAY }, { match: 'hour', rides: 8, meanFareYen: 2750 }],
    [{ at: '03:00' }, { match: 'any', rides: 10, meanFareYen: 2600 }],
  ])('the reason for %j widens until it has three rides', (question, why) => {
    const legs = [
      ...ridesFrom(A, 3, { weather: 'rain', fareYen: 4000 }),
      ...ridesFrom(A, 3),
      ...ridesFrom(A, 2, { date: FRIDAY }),
      ...ridesFrom(A, 2, { from: '09:00' }),
    ];
    expect(ask({ legs, ...question })[0].why).toEqual(why);
  });
});

test('the advice leans toward own records as they grow', () => {
  const pool = poolOf(
    pooledRides(A, 300, { fareYen: 2400 }),
    pooledRides(B, 300),
    pooledRides(C, 300),
  );
  const history = (rides) => [
    ...ridesFrom(A, rides / 2, { wait: 30 }),
    ...ridesFrom(B, rides / 2, { wait: 5 }),
  ];
  expect(cellsFor({ pool, legs: history(6) })[0]).toBe(A);
  expect(ask({ pool, legs: history(160) })).toMatchObject([
    { cell: B, source: 'mixed' },
    { cell: C, source: 'pooled' },
    { cell: A, source: 'mixed' },
  ]);
});

describe('the drive', () => {
  const legs = [
    ...ridesFrom(OUT_OF_REACH, 20, { fareYen: 5000 }),
    ...ridesFrom(cellAt(6, 0), 20),
    ...ridesFrom(C, 20),
  ];

  test('counts against a cell, and rules out one beyond 3 km', () => {
    expect(cellsFor({ legs })).toEqual([C, cellAt(6, 0)]);
  });

  test('may be up to 15 km when nothing is nearer', () => {
    expect(cellsFor({ legs, position: cellCentre(cellAt(-30, 0)) })).toEqual([C]);
    expect(cellsFor({ legs, position: cellCentre(cellAt(-40, 0)) })).toEqual([]);
  });

  test('is left out when the position is unknown', () => {
    expect(ask({ legs, position: null })[0]).toMatchObject({ cell: OUT_OF_REACH, distanceM: null });
  });
});

test('rides by a barred method back no suggestion', () => {
  const pool = poolOf(
    pooledRides(A, 90, { fareYen: 5000 }),
    pooledRides(A, 10, { method: 'stand' }),
    pooledRides(B, 50),
  );
  const [open] = ask({ pool });
  const barred = ask({ pool, allows: (_, method) => method === 'stand' });
  expect(open).toMatchObject({ cell: A, method: 'cruise' });
  expect(barred).toMatchObject([
    { cell: A, method: 'stand', why: { rides: 10, meanFareYen: 2000 } },
  ]);
  expect(barred[0].score).toBeLessThan(open.score);
  expect(cellsFor({ pool, position: null, allows: (cell) => cell !== A })).toEqual([B]);
});
