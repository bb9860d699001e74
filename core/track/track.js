// A shift's track in memory. It takes fixes late, twice and in any order, and tells where the car
// was and how far it had gone at an instant. To keep memory flat it holds only the latest points,
// and a mark for each earlier press.

import { SECOND_MS } from '../calendar.js';
import { isUsable, slotOf } from './fixes.js';
import { NO_TRAVEL } from './odometer.js';
import { isOutvoted, nextPoint, wasRefused } from './trackPoints.js';

export const FRESH_MS = 15 * SECOND_MS;
const FILL_IN_MS = 30 * SECOND_MS;
// Twenty minutes at the sampling rate.
const KEPT_POINTS = 400;

const positionOf = ({ lat, lng, t }) => ({ lat, lng, t });
const placeKey = ({ lat, lng }) => `${lat},${lng}`;

const combine = (a, b, partOf) => ({
  distanceM: partOf(a.distanceM, b.distanceM),
  slowM: partOf(a.slowM, b.slowM),
  slowS: partOf(a.slowS, b.slowS),
});

// `before` and `after` are the odometers at the good fixes on either side of the instant.
function travelAt(instant, before, after) {
  if (!before || !after) return before?.travel ?? NO_TRAVEL;
  const share = (instant - before.last.t) / (after.last.t - before.last.t);
  return combine(before.travel, after.travel, (from, to) => from + (to - from) * share);
}

function placeAt(instant, before, after) {
  if (before && instant - before.last.t < FRESH_MS) return positionOf(before.last);
  return after && after.last.t - instant <= FILL_IN_MS ? positionOf(after.last) : null;
}

export function createTrack() {
  const points = [];
  const marks = new Map();
  const strays = new Set();
  let heldFrom = -Infinity;

  function countUpTo(instant) {
    let [low, high] = [0, points.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (points[middle].fix.t <= instant) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function append(fix) {
    const point = nextPoint(points.at(-1), fix);
    points.push(point);
    if (!isOutvoted(point) || point.runStartAt <= heldFrom) return;
    for (const undone of points.splice(countUpTo(point.runStartAt) - 1)) {
      if (wasRefused(undone)) append(undone.fix);
      else strays.add(placeKey(undone.fix));
    }
  }

  function markAt(instant) {
    if (instant < heldFrom) return marks.get(instant);
    let next = countUpTo(instant);
    const before = points[next - 1]?.odometer;
    while (next < points.length && wasRefused(points[next])) next += 1;
    const after = points[next]?.odometer;
    return {
      travel: travelAt(instant, before, after),
      place: placeAt(instant, before, after),
      lastFixAt: before?.last.t,
    };
  }

  const isSlotTaken = (fix) => {
    const next = countUpTo(fix.t);
    return [points[next - 1], points[next]].some(
      (near) => near && slotOf(near.fix) === slotOf(fix),
    );
  };

  const inTimeOrder = (fixes) => fixes.sort((a, b) => a.t - b.t);

  return {
    // Returns the fixes worth storing. Those from before heldFrom() are not measured: only a track
    // built anew from all its fixes can count them.
    add(batch) {
      const sampled = inTimeOrder(batch.filter(isUsable)).filter(
        (fix, n, all) => (n === 0 || slotOf(all[n - 1]) !== slotOf(fix)) && !isSlotTaken(fix),
      );
      const held = sampled.filter((fix) => fix.t > heldFrom);
      if (held.length > 0) {
        const undone = points.splice(countUpTo(held[0].t)).map((point) => point.fix);
        inTimeOrder([...held, ...undone]).forEach(append);
      }
      return sampled;
    },

    // Lets go of old points, and keeps a mark for each of these instants.
    trim(instants) {
      if (points.length < 2 * KEPT_POINTS) return;
      for (const instant of instants) marks.set(instant, markAt(instant));
      points.splice(0, points.length - KEPT_POINTS);
      heldFrom = points[0].fix.t;
    },

    // Null when either instant is neither held nor marked.
    travelBetween(from, until) {
      const [start, end] = [markAt(from), markAt(until)];
      if (!start || !end) return null;
      // With no fix in between, a share of the gap would be a guess.
      if (start.lastFixAt === end.lastFixAt) return NO_TRAVEL;
      const travel = combine(start.travel, end.travel, (a, b) => Math.max(0, Math.round(b - a)));
      return { ...travel, slowM: Math.min(travel.slowM, travel.distanceM) };
    },

    // The good fixes still held, starting with the newest at that instant.
    fixesFrom: (instant) =>
      points.slice(Math.max(0, countUpTo(instant) - 1)).map((point) => point.odometer.last),

    placeAt: (instant) => markAt(instant)?.place ?? null,
    first: () => (points.length > 0 ? positionOf(points[0].odometer.first) : null),
    newest: () => (points.length > 0 ? positionOf(points.at(-1).odometer.last) : null),
    isStray: (position) => strays.has(placeKey(position)),
    heldFrom: () => heldFrom,
  };
}
