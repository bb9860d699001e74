// Turns good fixes, in time order, into a running travel { distanceM, slowM, slowS }, at a constant
// cost per fix. Strides gather in a leg of about 50 m, which counts only once the car has surely
// moved on. So a parked car, whose leg never ends, adds next to nothing.

import { SLOW_MPS } from '../fare/tariffs.js';
import { MAX_ACCURACY_M, secondsBetween } from './fixes.js';
import { metresBetween } from './geometry.js';
import { WANDER_M, isGap, measureStride } from './stride.js';

// A leg that took longer holds a wait, during which the fixes drifted.
const WAITED_S = 60;

export const NO_TRAVEL = { distanceM: 0, slowM: 0, slowS: 0 };

const startLeg = (fix) => ({
  start: fix,
  centre: fix,
  fixCount: 1,
  pathM: 0,
  rollingM: 0,
  fastM: 0,
  fastS: 0,
  drivable: true,
  leaving: false,
});

function withStride(leg, { metres, seconds, drivable, rolling }) {
  const fast = metres > SLOW_MPS * seconds;
  return {
    ...leg,
    pathM: leg.pathM + metres,
    rollingM: rolling ? leg.rollingM + metres : 0,
    fastM: leg.fastM + (fast ? metres : 0),
    fastS: leg.fastS + (fast ? seconds : 0),
    drivable: leg.drivable && drivable,
  };
}

const hasWaited = (leg, fix) => secondsBetween(leg.start, fix) > WAITED_S;

const isLeaving = (leg, fix) =>
  metresBetween(leg.start, fix) > MAX_ACCURACY_M &&
  metresBetween(leg.centre, fix) > (hasWaited(leg, fix) ? MAX_ACCURACY_M : WANDER_M);

function withFix(leg, fix, leaving) {
  const fixCount = leg.fixCount + 1;
  const { lat, lng } = leg.centre;
  const centre = { lat: lat + (fix.lat - lat) / fixCount, lng: lng + (fix.lng - lng) / fixCount };
  return { ...leg, centre, fixCount, leaving };
}

// A leg that a car could have driven keeps every bend. Any other is drawn through the mean of its
// fixes, where their wander cancels out.
function finishedLengthM(leg, end) {
  if (leg.drivable && !hasWaited(leg, end)) return leg.pathM;
  const throughCentreM = metresBetween(leg.start, leg.centre) + metresBetween(leg.centre, end);
  return Math.max(leg.rollingM, Math.min(leg.pathM, throughCentreM));
}

// The least that an unfinished leg will come to. Its centre moves half as far as the car.
function lengthSoFarM(leg, fix) {
  const steadyM = leg.drivable ? Infinity : 2 * metresBetween(leg.start, leg.centre);
  return Math.max(leg.rollingM, Math.min(leg.pathM, metresBetween(leg.start, fix), steadyM));
}

function plusLeg(travel, leg, end, lengthM) {
  const fastShare = leg.fastM > lengthM ? lengthM / leg.fastM : 1;
  return {
    distanceM: travel.distanceM + lengthM,
    slowM: travel.slowM + lengthM - leg.fastM * fastShare,
    slowS: travel.slowS + secondsBetween(leg.start, end) - leg.fastS * fastShare,
  };
}

export const startOdometer = (fix) => ({
  first: fix,
  before: null,
  last: fix,
  leg: startLeg(fix),
  beforeLeg: NO_TRAVEL,
  travel: NO_TRAVEL,
});

export function advanceOdometer(odometer, fix) {
  const { first, before, last, beforeLeg } = odometer;
  const grown = withStride(odometer.leg, measureStride(before, last, fix));
  const leaving = isLeaving(grown, fix);
  // One fix far from the rest may be a reflection; a second one settles it.
  const finished =
    grown.rollingM > MAX_ACCURACY_M || (leaving && (grown.leaving || isGap(last, fix)));
  const leg = finished ? startLeg(fix) : withFix(grown, fix, leaving);
  const lengthM = finished ? finishedLengthM(grown, fix) : lengthSoFarM(leg, fix);
  const travel = plusLeg(beforeLeg, grown, fix, lengthM);
  return {
    first,
    before: last,
    last: fix,
    leg,
    beforeLeg: finished ? travel : beforeLeg,
    // The distance that the driver watches never runs backward.
    travel: { ...travel, distanceM: Math.max(travel.distanceM, odometer.travel.distanceM) },
  };
}
