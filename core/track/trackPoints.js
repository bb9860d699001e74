// A track point is a fix with the odometer as it stood after it. A fix that would take more than
// 150 km/h to reach is refused, and leaves the odometer as it was.
//
// Nothing vouches for the first fixes of a track or the first after a gap. So when the refused
// fixes agree with each other and outnumber that run, it was the run that strayed.

import { canReach } from './fixes.js';
import { advanceOdometer, startOdometer } from './odometer.js';
import { isGap } from './stride.js';

export function nextPoint(previous, fix) {
  const newRun = { fix, runStartAt: fix.t, runCount: 1, refusedCount: 0 };
  if (!previous) return { ...newRun, odometer: startOdometer(fix) };

  const { last } = previous.odometer;
  if (!canReach(last, fix)) {
    const refusedCount = canReach(previous.fix, fix) ? previous.refusedCount + 1 : 1;
    return { ...previous, fix, refusedCount };
  }
  const odometer = advanceOdometer(previous.odometer, fix);
  if (isGap(last, fix)) return { ...newRun, odometer };
  return { ...previous, fix, odometer, runCount: previous.runCount + 1, refusedCount: 0 };
}

export const isOutvoted = (point) => point.refusedCount > point.runCount;

export const wasRefused = (point) => point.refusedCount > 0;
