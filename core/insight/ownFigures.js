// The rows of Analysis from the driver's own legs. Every figure is measured, none is estimated.

import { groupBy, sum } from '../lists.js';
import { eachHour } from './totals.js';

const toTenth = (value) => Math.round(value * 10) / 10;
const perHour = (yen, minutes) => Math.round((60 * yen) / minutes);

function median(values) {
  const middle = (values.length - 1) / 2;
  values.sort((a, b) => a - b);
  return (values[Math.floor(middle)] + values[Math.ceil(middle)]) / 2;
}

function placeRow(legs) {
  const fareYen = sum(legs, (leg) => leg.fareYen);
  const vacantMin = sum(legs, (leg) => leg.vacantMin);
  const revenueYen = fareYen + sum(legs, (leg) => leg.pickupFeeYen);
  return {
    cell: legs[0].cell,
    method: legs[0].method,
    yenPerHour: perHour(revenueYen, vacantMin + sum(legs, (leg) => leg.rideMin)),
    rides: legs.length,
    meanFareYen: Math.round(fareYen / legs.length),
    meanWaitMin: toTenth(vacantMin / legs.length),
  };
}

function placeRows(legs, method) {
  const placed = legs.filter((leg) => leg.method === method && leg.cell !== null);
  return [...groupBy(placed, (leg) => leg.cell).values()].map(placeRow);
}

function hourRows(legs) {
  const totals = eachHour(() => ({ rides: 0, minutes: 0, revenueYen: 0 }));
  for (const leg of legs) {
    if (leg.rides > 0 && leg.hours.length > 0) totals[leg.hour].rides += 1;
    for (const { hour, minutes, revenueYen } of leg.hours) {
      totals[hour].minutes += minutes;
      totals[hour].revenueYen += revenueYen;
    }
  }
  return totals.map(({ rides, minutes, revenueYen }, hour) => ({
    hour,
    yenPerHour: minutes > 0 ? perHour(revenueYen, minutes) : null,
    rides,
    hoursWorked: minutes / 60,
  }));
}

function gapRows(legs) {
  const following = legs.filter((leg) => leg.dropOffCellBefore !== null);
  return [...groupBy(following, (leg) => leg.dropOffCellBefore)].map(([cell, next]) => ({
    cell,
    medianGapMin: toTenth(median(next.map((leg) => leg.vacantMin))),
    rides: next.length,
  }));
}

export const ownFigures = (legs) => ({
  places: (methods) => methods.flatMap((method) => placeRows(legs, method)),
  hours: () => hourRows(legs),
  gaps: () => gapRows(legs),
});
