// The advisers that the backtest compares. Each answers { cab, now, position } with up to three cells.

import { hourOf } from '@andon/core/calendar';
import { demandWeekday } from '@andon/core/insight/demandDay';
import { bandAround } from '@andon/core/insight/evidence';
import { REACH_M, SUGGESTED_CELLS, suggest } from '@andon/core/insight/suggestions';
import { groupBy } from '@andon/core/lists';
import { cellCentre, cellOf } from '@andon/core/places/cells';
import { metresBetween } from '@andon/core/track/geometry';
import { workingDateAt } from './trips.js';

// Tokyo's operating areas and the Ginza rule mean nothing in these trips.
const anywhere = () => true;

export const appAdviser =
  (pool, legsOfCab) =>
  ({ cab, now, position }) =>
    suggest({
      legs: legsOfCab(cab),
      pool,
      now,
      date: workingDateAt(now),
      weather: null,
      position,
      allows: anywhere,
    })
      .filter(({ distanceM }) => distanceM <= REACH_M)
      .map(({ cell }) => cell);

// Pickups within an hour of each hour of the week.
function weeklyPickups(samples) {
  const pickups = new Array(7 * 24).fill(0);
  for (const { weekday, hourBand } of samples) {
    for (const hour of bandAround(hourBand)) pickups[weekday * 24 + hour] += 1;
  }
  return pickups;
}

// The baselines see every sample, with no threshold, and measure from the middle of the cab's cell.
export function baselineAdvisers(samples) {
  const places = [...groupBy(samples, (sample) => sample.cell)].map(([cell, own]) => ({
    cell,
    centre: cellCentre(cell),
    pickups: weeklyPickups(own),
  }));
  const known = new Map([[null, []]]);

  function nearestFirst(position) {
    const cell = cellOf(position);
    if (!known.has(cell)) {
      const centre = cellCentre(cell);
      const inReach = places
        .map((place) => ({ ...place, distanceM: metresBetween(centre, place.centre) }))
        .filter((place) => place.distanceM <= REACH_M)
        .sort((a, b) => a.distanceM - b.distanceM);
      known.set(cell, inReach);
    }
    return known.get(cell);
  }

  const firstCells = (ranked) => ranked.slice(0, SUGGESTED_CELLS).map(({ cell }) => cell);
  return {
    nearest: ({ position }) => firstCells(nearestFirst(position)),
    busiest({ now, position }) {
      const at = demandWeekday(workingDateAt(now)) * 24 + hourOf(now);
      return firstCells(nearestFirst(position).toSorted((a, b) => b.pickups[at] - a.pickups[at]));
    },
  };
}
