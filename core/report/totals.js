// The foot of the daily report, for one shift or many.

import { sum } from '../lists.js';
import { finishedRides, logRevenueYen, logRideCount, rideRevenueYen } from '../shift/shiftLog.js';
import { PAYMENTS, TAX_PCT } from '../vocabulary.js';

// Rounded once, on a total, never ride by ride.
export const beforeTax = (yen) => Math.round((yen * 100) / (100 + TAX_PCT));

// The second way of paying covers its amount, revenue before tolls. The first covers the rest.
function paidBy(payment, ride, chargedYen) {
  const secondYen = ride.secondPayment ? Math.min(ride.secondPaymentYen, chargedYen) : 0;
  return (
    (ride.payment === payment ? chargedYen - secondYen : 0) +
    (ride.secondPayment === payment ? secondYen : 0)
  );
}

export const rideChargeYen = (ride) => rideRevenueYen(ride) + ride.tollYen;

export function dutyMs({ shift }, now) {
  const endAt = shift.status === 'active' ? now : (shift.returnAt ?? shift.departAt);
  return Math.max(0, endAt - shift.departAt);
}

const occupiedMetres = (log) => sum(log.rides, (ride) => ride.distanceM);

// The odometer wins over GPS when the driver wrote down both readings. Zero means unknown.
function drivenMetres({ shift }) {
  const { departOdometerKm: from, returnOdometerKm: to } = shift;
  return from !== null && to !== null && to > from ? (to - from) * 1000 : shift.distanceM;
}

export function reportTotals(logs, now) {
  const rides = logs.flatMap(finishedRides);
  const revenueYen = sum(logs, logRevenueYen);
  const byPayment = PAYMENTS.map((payment) => ({
    payment,
    yen: sum(rides, (ride) => paidBy(payment, ride, rideRevenueYen(ride))),
  }));
  const totalMetres = (log) => Math.max(drivenMetres(log), occupiedMetres(log));
  const measured = logs.filter((log) => drivenMetres(log) > 0 && log.shift.lumpRevenueYen === 0);

  return {
    rides: sum(logs, logRideCount),
    passengers: sum(rides, (ride) => ride.passengers),
    revenueYen,
    revenueBeforeTaxYen: beforeTax(revenueYen),
    pickupFeesYen: sum(rides, (ride) => ride.pickupFeeYen),
    byPayment,
    unknownPaymentYen: revenueYen - sum(byPayment, ({ yen }) => yen),
    cashYen: byPayment.find(({ payment }) => payment === 'cash').yen,
    cashToHandInYen: sum(rides, (ride) => paidBy('cash', ride, rideChargeYen(ride))),
    tollsYen: sum(rides, (ride) => ride.tollYen),
    ownTollsYen: sum(rides, (ride) => ride.ownTollYen),
    distanceM: sum(logs, totalMetres),
    occupiedM: sum(logs, occupiedMetres),
    occupiedPct: measured.length
      ? Math.round((100 * sum(measured, occupiedMetres)) / sum(measured, totalMetres))
      : null,
    dutyMs: sum(logs, (log) => dutyMs(log, now)),
    breakMs: sum(logs, ({ shift, breaks }) =>
      sum(breaks, (rest) => Math.max(0, (rest.endAt ?? shift.returnAt ?? now) - rest.startAt)),
    ),
  };
}
