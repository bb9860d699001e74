// What a driver would call a position or a cell, and the operating area that it lies in.

import { cellCentre, cellOf } from './cells.js';
import { placesIn } from './gazetteer.js';
import { boxAt, gapBetween, toPoint, toPosition } from './plane.js';

// The short search settles nearly every lookup in town. Past the long one is "outside the area".
const SEARCH_RADII_M = [1000, 4000];
// By rank: a better-known place wins even when it is this much farther away.
const HEAD_START_M = [0, 100, 200];
const DIRECTION_FROM_M = 500;
const DIRECTIONS = [
  { ja: '北', en: 'N' },
  { ja: '北東', en: 'NE' },
  { ja: '東', en: 'E' },
  { ja: '南東', en: 'SE' },
  { ja: '南', en: 'S' },
  { ja: '南西', en: 'SW' },
  { ja: '西', en: 'W' },
  { ja: '北西', en: 'NW' },
];

function placesAround(point) {
  for (const radius of SEARCH_RADII_M) {
    const places = placesIn(boxAt(point, 2 * radius, 2 * radius)).filter(
      (place) => gapBetween(place, point) <= radius,
    );
    if (places.length > 0) return places;
  }
  return [];
}

const leastBy = (places, costOf) =>
  places.reduce((best, place) => (costOf(place) < costOf(best) ? place : best), places[0]);

const bestKnown = (places, point) =>
  leastBy(places, (place) => gapBetween(place, point) - HEAD_START_M[place.rank]);

const labelOf = ({ ja, en, municipality }) => ({
  name: { ja, en },
  municipality: municipality.name,
});

function labelToward(place, point) {
  const turns = Math.atan2(point.x - place.x, place.y - point.y) / (2 * Math.PI);
  const { ja, en } = DIRECTIONS.at(Math.round(turns * DIRECTIONS.length));
  return labelOf({ ...place, ja: `${place.ja} ${ja}`, en: `${place.en} ${en}` });
}

export function placeAt(position) {
  if (!cellOf(position)) return null;
  const point = toPoint(position);
  const place = bestKnown(placesAround(point), point);
  if (!place) return null;
  return gapBetween(place, point) < DIRECTION_FROM_M ? labelOf(place) : labelToward(place, point);
}

// Only the cell that holds a place takes its bare name, so that neighbours in a list differ.
export function placeOfCell(cell) {
  const centre = toPoint(cellCentre(cell));
  const places = placesAround(centre);
  if (places.length === 0) return null;
  const inside = places.filter((place) => cellOf(toPosition(place)) === cell);
  return inside.length > 0
    ? labelOf(bestKnown(inside, centre))
    : labelToward(bestKnown(places, centre), centre);
}

// Suggestions ask about the same few thousand cells again and again.
const areaByCell = new Map();

export function operatingAreaOf(cell) {
  if (!areaByCell.has(cell)) {
    const centre = toPoint(cellCentre(cell));
    const nearest = leastBy(placesAround(centre), (place) => gapBetween(place, centre));
    areaByCell.set(cell, nearest?.municipality.area ?? null);
  }
  return areaByCell.get(cell);
}
