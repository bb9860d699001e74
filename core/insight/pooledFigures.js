// The rows of Analysis from pool entries. The pool holds no times, so yen per hour is an estimate
// and no wait or gap is given.

import { groupBy } from '../lists.js';
import { totalsOf } from '../pool/entries.js';
import { METHODS } from '../vocabulary.js';
import { TOKYO_LEG, estimatedLeg, meanFareOf, outlookFor, yenPerHourOf } from './outlook.js';
import { ridesIn, totalsByHour, typicalRidesIn } from './totals.js';

// One total for each cell and method, in a single pass, since there are tens of thousands of entries.
function totalsByPlace(entries) {
  const places = [];
  const cellsByMethod = new Map(METHODS.map((method) => [method, new Map()]));
  entries.forEach(({ cell, method, rides, fareSumYen }) => {
    const cells = cellsByMethod.get(method);
    let place = cells.get(cell);
    if (!place) {
      place = { cell, method, rides: 0, fareSumYen: 0 };
      cells.set(cell, place);
      places.push(place);
    }
    place.rides += rides;
    place.fareSumYen += fareSumYen;
  });
  return places;
}

function placeRows(entries, methods) {
  const places = totalsByPlace(entries).filter((place) => methods.includes(place.method));
  const meanFareYen = meanFareOf(totalsOf(places));
  const expectedYenPerHour = outlookFor({
    pace: TOKYO_LEG,
    usualFareYen: meanFareYen,
    meanFareYen,
    typicalRides: typicalRidesIn(places),
    poolWeight: 1,
  });
  return places.map(({ cell, method, rides, fareSumYen }) => {
    const pooled = { totals: { rides, fareYen: fareSumYen }, bandRides: rides };
    return {
      cell,
      method,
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
