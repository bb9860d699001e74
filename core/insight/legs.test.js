// How a shift's time is shared out between its rides.

import { shiftLog } from '../../test/support/records.js';
import { cellAt, dropOffIn, pickupIn } from '../../test/support/rideHistory.js';
import { sum } from '../lists.js';
import { legsOf } from './legs.js';
import { ridesIn } from './totals.js';

const [A, B] = [cellAt(0, 0), cellAt(1, 0)];
const ride = (on, off, fields) => ({
  on,
  off,
  fareYen: 1000,
  ...pickupIn(A),
  ...dropOffIn(B),
  ...fields,
});
const legsIn = (log) => legsOf(shiftLog({ depart: '2026-06-09 08:00', ...log }));
const minutesOf = (legs) =>
  sum(
    legs.flatMap((leg) => leg.hours),
    (part) => part.minutes,
  );

test('a ride takes the vacant time before it, less breaks', () => {
  const legs = legsIn({
    minutes: 120,
    rides: [ride(10, 30), ride(100, 120)],
    breaks: [{ start: 35, end: 95 }],
  });
  expect(legs).toMatchObject([
    { cell: A, vacantMin: 10, rideMin: 20 },
    { cell: A, vacantMin: 10, rideMin: 20 },
  ]);
});

test('breaks that overlap, or were never ended, come off once', () => {
  const breaks = [{ start: 10, end: 30 }, { start: 20, end: 40 }, { start: 50 }];
  const legs = legsIn({ rides: [ride(60, 70), ride(80, 90)], breaks });
  expect(legs.map((leg) => leg.vacantMin)).toEqual([20, 10]);
});

test('a drop-off leads to the next pickup unless a break lies between', () => {
  const rides = [ride(10, 20), ride(30, 40), ride(60, 70), ride(80, 90)];
  const legs = legsIn({ rides, breaks: [{ start: 45, end: 50 }] });
  expect(legs.map((leg) => leg.dropOffCellBefore)).toEqual([null, B, null, B]);
});

test('time that led to no ride is kept, and is not a ride', () => {
  const legs = legsIn({
    minutes: 90,
    rides: [ride(10, 30, { weather: 'rain' })],
    breaks: [{ start: 60, end: 70 }],
  });
  expect(minutesOf(legs)).toBe(80);
  expect(ridesIn(legs)).toBe(1);
  expect(legs[1].weather).toBe('rain');
  expect(minutesOf(legsIn({ minutes: 45 }))).toBe(45);
});

test('an active shift counts up to its last drop-off', () => {
  expect(minutesOf(legsIn({ rides: [ride(10, 30), ride(40)] }))).toBe(30);
});

test('a day with only a total has no legs', () => {
  expect(legsIn({ minutes: 1200, lumpRevenueYen: 60_000, lumpRides: 25 })).toEqual([]);
});

test('a dispatched ride counts where the car waited, and any other where it was boarded', () => {
  const rides = [
    ride(10, 20, { method: 'app', waitCell: B }),
    ride(30, 40, { method: 'company' }),
    ride(50, 60, { method: 'stand', waitCell: B }),
    ride(70, 80, { onLat: null, onLng: null }),
  ];
  expect(legsIn({ rides }).map((leg) => leg.cell)).toEqual([B, A, A, null]);
});

test('a ride after midnight keeps the date and weekday of its departure', () => {
  const [leg] = legsIn({ depart: '2026-02-10 20:00', rides: [ride(330, 340)] });
  expect(leg).toMatchObject({ date: '2026-02-10', weekday: 2, demandWeekday: 5, hour: 1 });
});

test.each([
  ['only the date is known', { depart: '2026-06-09 00:00', status: 'closed' }, 600],
  ['it starts at its first pickup', { minutes: 30 }, 0],
])('when %s, the first ride rates no cell and adds no vacant time', (_, shift, first) => {
  const legs = legsIn({ ...shift, rides: [ride(first, first + 10), ride(first + 20, first + 30)] });
  expect(legs.map((leg) => leg.cell)).toEqual([null, A]);
  expect(minutesOf(legs)).toBe(30);
});

test('rides that overlap count their minutes once', () => {
  const legs = legsIn({ minutes: 60, rides: [ride(10, 40), ride(20, 30), ride(35, 50)] });
  expect(minutesOf(legs)).toBe(60);
  expect(ridesIn(legs)).toBe(3);
});
