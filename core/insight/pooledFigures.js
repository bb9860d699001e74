// The rows of Analysis from pool entries. The pool holds no times, so yen per hour is an estimate
// and no wait or gap is given.

import { groupBy } from '../lists.js';
import { totalsOf } from '../pool/entries.js';
import { TOKYO_LEG, estimatedLeg, meanFareOf, outlookFor, yenPerHourOf } from './outlook.js';
import { byMethodAndCell, ridesIn, totalsByHour, typicalRidesIn } from './totals.js';

function placeRows(entries, methods) {
  const groups = byMethodAndCell(entries, methods);
  const places = groups.map(totalsOf);
  const meanFareYen = meanFareOf(totalsOf(places));
  const expectedYenPerHour = outlookFor({
    pace: TOKYO_LEG,
    usualFareYen: meanFareYen,
    meanFareYen,
    typicalRides: typicalRidesIn(places),
    poolWeight: 1,
  });
  return places.map(({ rides, fareSumYen }, n) => {
    const pooled = { totals: { rides, fareYen: fareSumYen }, bandRides: rides };
    return {
      cell: groups[n][0].cell,
      method: groups[n][0].method,
      yenPerHour: Math.round(expectedYenPerHour(pooled, null, 0)),
      rides,
      meanFareYen: Math.round(fareSumYen / rides),
      meanWaitMin: null,
    };
  });
}

function hourRows(entries) {
  const hours = totalsByHour(entries);
  const typicalRides = typicalRidesIn(hours);
  // Fewer cabs are out in a quiet hour, so a quarter of the rides means only twice the wait.
  const estimate = ({ rides, fareSumYen }) =>
    estimatedLeg(TOKYO_LEG, fareSumYen / rides, Math.sqrt(typicalRides / rides));
  return hours.map((totals, hour) => ({
    hour,
    yenPerHour: totals.rides > 0 ? Math.round(yenPerHourOf(estimate(totals))) : null,
    rides: Math.round(totals.rides),
    hoursWorked: null,
  }));
}

const busyRows = (entries) =>
  [...groupBy(entries, (entry) => entry.cell)].map(([cell, own]) => ({
    cell,
    medianGapMin: null,
    rides: ridesIn(own),
  }));

export const pooledFigures = (entries) => ({
  places: (methods) => placeRows(entries, methods),
  hours: () => hourRows(entries),
  gaps: () => busyRows(entries),
});
