// The four tabs, on own records and on the pool.

import { shiftLog } from '../../test/support/records.js';
import {
  TUESDAY,
  cellAt,
  dropOffIn,
  pooledRides,
  ridesFrom,
} from '../../test/support/rideHistory.js';
import { analyse } from './analysis.js';
import { legsOf } from './legs.js';

const [A, B, C] = [cellAt(0, 0), cellAt(1, 0), cellAt(2, 0)];
const ALL = { fromDate: null, toDate: null, weekdays: [], weathers: [], methods: [] };
const show = (tab, legs, filter, pool = null) =>
  analyse({ tab, legs, pool, filter: { ...ALL, ...filter } });

describe('Waiting and Cruising', () => {
  const legs = [
    ...ridesFrom(A, 4, { method: 'stand', wait: 45, fareYen: 3000 }),
    ...ridesFrom(A, 3, { method: 'app', pickupFeeYen: 400, weather: 'rain' }),
    ...ridesFrom(B, 3, { method: 'venue_wait', date: '2026-06-12' }),
    ...ridesFrom(C, 1, { method: 'company', fareYen: 30_000 }),
    ...ridesFrom(C, 5),
  ];

  test('rank each cell and method by revenue over vacant and ride time, a lucky ride last', () => {
    expect(show('waiting', legs)).toMatchObject({
      source: 'own',
      rides: 11,
      rows: [
        { cell: A, method: 'app', yenPerHour: 4800, rides: 3, meanFareYen: 2000, meanWaitMin: 15 },
        { cell: B, method: 'venue_wait', yenPerHour: 4000, thin: false },
        { cell: A, method: 'stand', yenPerHour: 3000, meanWaitMin: 45, level: 0 },
        { cell: C, method: 'company', yenPerHour: 60_000, thin: true },
      ],
      heat: [
        { cell: A, level: 4 },
        { cell: B, level: 2 },
        { cell: C, level: 2 },
      ],
      legend: { worst: 3000, best: 4800 },
    });
    expect(show('cruising', legs).rows).toMatchObject([{ cell: C, rides: 5, level: 4 }]);
  });

  test.each([
    [{ fromDate: '2026-06-12', toDate: '2026-06-12' }, ['venue_wait']],
    [{ toDate: TUESDAY }, ['app', 'stand', 'company']],
    [{ weekdays: [5, 6] }, ['venue_wait']],
    [{ weathers: ['rain'] }, ['app']],
    [{ methods: ['stand', 'cruise'] }, ['stand']],
  ])('are filtered by %j', (filter, methods) => {
    expect(show('waiting', legs, filter).rows.map((row) => row.method)).toEqual(methods);
  });

  test('stay on own records when a filter leaves none', () => {
    expect(show('waiting', legs, { weathers: ['snow'] })).toEqual({
      source: 'own',
      rides: 0,
      rows: [],
      heat: [],
      legend: { worst: null, best: null },
    });
  });
});

describe('Hourly', () => {
  test('divides by all time on duty except breaks', () => {
    const idle = shiftLog({
      depart: '2026-06-10 14:00',
      minutes: 120,
      breaks: [{ start: 90, end: 120 }],
    });
    const { rows } = show('hourly', [...ridesFrom(A, 10, { fareYen: 3000 }), ...legsOf(idle)]);
    expect(rows).toHaveLength(24);
    expect(rows.slice(14, 17)).toEqual([
      { hour: 14, yenPerHour: 5000, rides: 10, hoursWorked: 6 },
      { hour: 15, yenPerHour: 0, rides: 0, hoursWorked: 0.5 },
      { hour: 16, yenPerHour: null, rides: 0, hoursWorked: 0 },
    ]);
  });

  test('shares a fare between the hours that its ride crosses', () => {
    const { rows } = show('hourly', ridesFrom(A, 10, { from: '23:50', wait: 5, fareYen: 3000 }));
    expect(rows[23]).toMatchObject({ yenPerHour: 6000, rides: 10 });
    expect(rows[0]).toMatchObject({ yenPerHour: 12_000, rides: 0 });
  });
});

test('Next-fare spots are the median gaps of cells with three samples, shortest first', () => {
  const gapsAfter = (cell, gaps, breaks) =>
    gaps.flatMap((gap) => {
      const rides = [
        { on: 5, off: 10, ...dropOffIn(cell) },
        { on: 10 + gap, off: 20 + gap, ...dropOffIn(C) },
      ];
      return legsOf(shiftLog({ depart: `${TUESDAY} 09:00`, minutes: 200, rides, breaks }));
    });
  const legs = [
    ...gapsAfter(A, [12, 9, 100]),
    ...gapsAfter(B, [2, 90, 4, 7]),
    ...gapsAfter(C, [1, 1]),
    ...gapsAfter(C, [3], [{ start: 11, end: 12 }]),
  ];
  expect(show('nextFare', legs)).toMatchObject({
    rows: [
      { cell: B, medianGapMin: 5.5, rides: 4, level: 4 },
      { cell: A, medianGapMin: 12, rides: 3, level: 0 },
    ],
    legend: { worst: 12, best: 5.5 },
  });
});

describe('under ten rides', () => {
  const legs = ridesFrom(C, 9);
  const pool = {
    entries: [
      pooledRides(A, 200, { fareYen: 3000 }),
      pooledRides(B, 300, { fareYen: 1500 }),
      pooledRides(B, 40, { fareYen: 1500, weekday: null, hourFrom: 12, hourSpan: 4 }),
      pooledRides(cellAt(3, 0), 5, { fareYen: 5000 }),
    ],
  };

  test('only the pool is shown, with no wait, and five lucky fares do not top it', () => {
    const { source, rides, rows } = show('cruising', legs, {}, pool);
    expect({ source, rides }).toEqual({ source: 'pooled', rides: 545 });
    expect(rows[0]).toMatchObject({ cell: A, rides: 200, meanFareYen: 3000, meanWaitMin: null });
    expect(show('cruising', ridesFrom(C, 10), {}, pool)).toMatchObject({
      source: 'own',
      rides: 10,
    });
  });

  test('a weekday filter leaves out the rides whose weekday the pool gave up', () => {
    expect(show('cruising', legs, { weekdays: [2] }, pool).rides).toBe(505);
  });

  test('Hourly spreads a four-hour entry over its hours', () => {
    const { rows } = show('hourly', legs, {}, pool);
    expect(rows.slice(11, 17).map((row) => row.rides)).toEqual([0, 10, 10, 515, 10, 0]);
    expect(rows[14].yenPerHour).toBeGreaterThan(rows[13].yenPerHour);
    expect(rows[11]).toMatchObject({ yenPerHour: null, hoursWorked: null });
  });

  test('Next-fare spots are the busiest cells, with no gap', () => {
    expect(show('nextFare', legs, {}, pool).rows).toMatchObject([
      { cell: B, rides: 340, medianGapMin: null, level: 4 },
      { cell: A },
      { rides: 5, level: 0 },
    ]);
  });

  test('with no pool there is nothing to show', () => {
    expect(show('cruising', legs)).toMatchObject({ source: 'pooled', rides: 0, rows: [] });
  });
});
