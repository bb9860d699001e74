// Rides by cell and by hour, indexed once for each pool and each version of the logbook.
// The driver's own rides take the shape of pool entries, so that one set of rules reads both.

import { groupBy } from '../lists.js';
import { cellCentre } from '../places/cells.js';
import { totalsOf } from '../pool/entries.js';
import { meanFareOf, paceOf, pullToward } from './outlook.js';
import { eachSpan, ridesIn, totalsByHour, typicalRidesIn } from './totals.js';

// An hour's mean fare is half trusted at this many rides.
const HOUR_TRUST_RIDES = 20;

const usualFaresOf = (hours, meanFareYen) =>
  eachSpan((from, span) => {
    const { rides, fareSumYen } = totalsOf(hours.slice(from, from + span));
    return pullToward(meanFareYen, HOUR_TRUST_RIDES, fareSumYen, rides);
  });

function indexEntries(entries) {
  const hours = totalsByHour(entries);
  const rides = ridesIn(hours);
  const meanFareYen = meanFareOf(totalsOf(hours));
  const places = [...groupBy(entries, (entry) => entry.cell)]
    .map(([cell, own]) => ({ cell, centre: cellCentre(cell), entries: own, rides: ridesIn(own) }))
    .sort((a, b) => b.rides - a.rides);
  return {
    rides,
    meanFareYen,
    usualFares: usualFaresOf(hours, meanFareYen),
    hourShares: hours.map((hour) => hour.rides / (rides || 1)),
    // Busiest first.
    places,
    placeByCell: new Map(places.map((place) => [place.cell, place])),
    typicalRides: typicalRidesIn(places),
  };
}

const entryOfLeg = (leg) => ({
  cell: leg.cell,
  method: leg.method,
  weekday: leg.demandWeekday,
  hourFrom: leg.hour,
  hourSpan: 1,
  weather: leg.weather,
  rides: 1,
  fareSumYen: leg.fareYen,
  leg,
});

function oncePerObject(build) {
  const built = new WeakMap();
  return (source) => built.get(source) ?? built.set(source, build(source)).get(source);
}

export const NO_POOL = { entries: [] };

export const indexPool = oncePerObject((pool) => indexEntries(pool.entries));

export const indexLegs = oncePerObject((legs) => {
  const placed = legs.filter((leg) => leg.cell !== null);
  return { ...indexEntries(placed.map(entryOfLeg)), pace: paceOf(placed), allRides: ridesIn(legs) };
});
