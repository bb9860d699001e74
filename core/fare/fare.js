// The fare of a ride, from a fare table and its travel: { distanceM, slowM, slowS }, where the
// slow parts are the metres and seconds spent at 10 km/h or less.

import { clockOf } from '../calendar.js';
import { MAX_FARE_YEN } from '../vocabulary.js';

function isNight({ nightStart, nightEnd }, onAt) {
  const clock = clockOf(onAt);
  return nightStart <= nightEnd
    ? clock >= nightStart && clock < nightEnd
    : clock >= nightStart || clock < nightEnd;
}

// 120 when a 20% night surcharge applies by this rule, else 100.
const nightScalePct = (table, rule, onAt) =>
  table.nightRule === rule && isNight(table, onAt) ? 100 + table.nightPct : 100;

// How many steps the meter has run past the first distance, not yet rounded. Whole numbers go
// into one division, so a ride that ends exactly on a step is never charged the next.
export function stepsRun(table, { distanceM, slowM = 0, slowS = 0 }, onAt) {
  const { baseM, stepM, timeChargeS } = table;
  const perMetre = timeChargeS || 1;
  const slowExtra = timeChargeS && Math.max(0, slowS * stepM - slowM * perMetre);
  const metered = (distanceM * perMetre + slowExtra) * nightScalePct(table, 'distance', onAt);
  return Math.max(0, metered - baseM * perMetre * 100) / (stepM * perMetre * 100);
}

export function fareAtStep(table, step, onAt) {
  const dayYen = table.baseYen + step * table.stepYen;
  const fullYen = Math.ceil((dayYen * nightScalePct(table, 'fare', onAt)) / 1000) * 10;
  const aboveYen = Math.max(0, fullYen - table.discountAboveYen);
  const discountYen = Math.ceil((aboveYen * table.discountPct) / 1000) * 10;
  return Math.min(fullYen - discountYen, MAX_FARE_YEN);
}

export const computeFare = (table, travel, onAt) =>
  fareAtStep(table, Math.ceil(stepsRun(table, travel, onAt)), onAt);

// A ride with no distance has no honest estimate.
export const estimateFare = (table, travel, onAt) =>
  travel.distanceM > 0 ? computeFare(table, travel, onAt) : 0;
