import { shiftLog } from '../../test/support/records.js';
import { reportTotals } from './totals.js';

const totalsOf = (rides, fields) =>
  reportTotals(
    [
      shiftLog({
        depart: '2026-03-10 08:00',
        minutes: 600,
        rides: rides.map((ride, n) => ({ on: n * 20, off: n * 20 + 10, ...ride })),
        ...fields,
      }),
    ],
    0,
  );

test('revenue holds the pickup fee but no toll, and cash to hand in holds both', () => {
  const ride = { fareYen: 900, pickupFeeYen: 400, tollYen: 720, ownTollYen: 300, payment: 'cash' };
  expect(totalsOf([ride])).toMatchObject({
    revenueYen: 1300,
    tollsYen: 720,
    ownTollsYen: 300,
    cashYen: 1300,
    cashToHandInYen: 2020,
  });
});

test('a ride paid in two ways counts under each', () => {
  const ride = {
    fareYen: 6000,
    tollYen: 700,
    payment: 'cash',
    secondPayment: 'ticket',
    secondPaymentYen: 5000,
  };
  const totals = totalsOf([ride, { fareYen: 800 }]);
  expect(totals.byPayment.filter(({ yen }) => yen > 0)).toEqual([
    { payment: 'cash', yen: 1000 },
    { payment: 'ticket', yen: 5000 },
  ]);
  expect(totals).toMatchObject({ cashToHandInYen: 1700, unknownPaymentYen: 800 });
});

test('revenue before tax is rounded once, on the total', () => {
  // Ride by ride it would be 3 × 455.
  expect(totalsOf(Array(3).fill({ fareYen: 500 })).revenueBeforeTaxYen).toBe(1364);
});

test('a charter with no distance is counted, with no NaN anywhere', () => {
  const totals = totalsOf([{ fareYen: 16_080 }]);
  expect(totals).toMatchObject({ rides: 1, revenueYen: 16_080, distanceM: 0, occupiedPct: null });
  expect(Object.values(totals)).not.toContainEqual(NaN);
});

test('the odometer, when both readings are given, sets the distance and the occupied share', () => {
  const rides = [{ distanceM: 100_000 }];
  expect(totalsOf(rides, { distanceM: 200_000 })).toMatchObject({ occupiedPct: 50 });
  const odometer = { distanceM: 200_000, departOdometerKm: 1000, returnOdometerKm: 1250 };
  expect(totalsOf(rides, odometer)).toMatchObject({ distanceM: 250_000, occupiedPct: 40 });
});

test('hours on duty include the breaks, which are also given apart', () => {
  const breaks = [{ start: 100, end: 160 }, { start: 570 }];
  expect(totalsOf([], { breaks })).toMatchObject({ dutyMs: 600 * 60_000, breakMs: 90 * 60_000 });
});
