// Finds when the car set off from a break that was left running.

import { MINUTE_MS, SECOND_MS } from '../calendar.js';
import { MAX_ACCURACY_M } from './fixes.js';
import { metresBetween } from './geometry.js';

const BREAK_OVER_M = 500;
// Longer than any red light: the driver moved the car and went on resting.
const RESTED_MS = 5 * MINUTE_MS;
// Dates the start of a move that was first seen some way off, as on leaving a garage.
const TOWN_MPS = 20 / 3.6;

function endOfLastRest(fixes) {
  let restedUntil = null;
  let spot = fixes[0];
  for (const fix of fixes) {
    const awayM = metresBetween(spot, fix);
    if (awayM <= MAX_ACCURACY_M) continue;
    const leftAt = Math.max(spot.t, Math.round(fix.t - (awayM / TOWN_MPS) * SECOND_MS));
    if (restedUntil === null || leftAt - spot.t >= RESTED_MS) restedUntil = leftAt;
    spot = fix;
  }
  return restedUntil;
}

// Null until the car has been driven 500 m. A walk to lunch with the phone is too slow to count.
export function setOffAt(track, breakStartAt) {
  const hasDrivenSince = (instant) => {
    const { distanceM, slowM } = track.travelBetween(Math.max(instant, track.heldFrom()), Infinity);
    return distanceM >= BREAK_OVER_M && distanceM - slowM >= BREAK_OVER_M / 2;
  };
  if (!hasDrivenSince(breakStartAt)) return null;
  const leftAt = endOfLastRest(track.fixesFrom(breakStartAt));
  return leftAt !== null && hasDrivenSince(leftAt) ? Math.max(leftAt, breakStartAt) : null;
}
