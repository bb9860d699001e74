// A stride is the move from one fix to the next: how long it was, and whether a car could make it.

import { secondsBetween } from './fixes.js';
import { metresBetween } from './geometry.js';

// How far a fix among tall buildings strays from where the car is.
export const WANDER_M = 25;

const MAX_ACCELERATION_MPS2 = 3;
const WALKING_MPS = 1.5;
// The speeds at the two ends of a longer stride say little about its middle.
const GAP_S = 10;
// Receivers smooth their speed, so in town it reads a little low.
const SPEED_ALLOWANCE = 1.1;

export const isGap = (from, to) => secondsBetween(from, to) > GAP_S;

// A receiver takes its speed from the Doppler shift, which reflections disturb far less than they
// do the position.
function bySpeed(from, to, seconds, lineM) {
  const impliedM = ((from.speedMps + to.speedMps) / 2) * seconds;
  const drivable =
    Math.abs(to.speedMps - from.speedMps) <= MAX_ACCELERATION_MPS2 * seconds &&
    impliedM <= lineM + WANDER_M;
  return {
    seconds,
    metres: Math.min(Math.max(lineM, drivable ? impliedM : 0), impliedM * SPEED_ALLOWANCE),
    drivable,
    rolling: drivable && Math.min(from.speedMps, to.speedMps) > WALKING_MPS,
  };
}

// Wandering fixes jerk and double back. A car does neither.
function followsOn(before, from, to) {
  const earlierS = secondsBetween(before, from);
  const seconds = secondsBetween(from, to);
  const coastedTo = {
    lat: from.lat + ((from.lat - before.lat) * seconds) / earlierS,
    lng: from.lng + ((from.lng - before.lng) * seconds) / earlierS,
  };
  const swerveM = metresBetween(coastedTo, to);
  const aheadM = metresBetween(from, coastedTo);
  const lineM = metresBetween(from, to);
  // The swerve of a 120° turn, by the law of cosines.
  const hairpinM = Math.sqrt(aheadM ** 2 + lineM ** 2 + aheadM * lineM);
  const gripM = (MAX_ACCELERATION_MPS2 * seconds * (earlierS + seconds)) / 2;
  return swerveM <= Math.min(hairpinM, gripM);
}

// `before` is the fix that led to `from`, or null. `rolling` means that the receiver's own speed
// vouches for the movement.
export function measureStride(before, from, to) {
  const seconds = secondsBetween(from, to);
  const lineM = metresBetween(from, to);
  // Android reports a speed of 0 when it has none.
  if (from.speedMps && to.speedMps && !isGap(from, to)) return bySpeed(from, to, seconds, lineM);
  const drivable = !before || followsOn(before, from, to);
  return { seconds, metres: lineM, drivable, rolling: false };
}
