// Joins the lists of places to the stations' positions, as core/places/gazetteer.js reads them.

import { gapBetween, toPoint } from '@andon/core/places/plane';
import { readList } from './lists.js';
import { stationsByName } from './railways.js';

const PLACE_LISTS = ['wards', 'tama', 'beyond'];
const AT_STATION_M = 500;

// Stations share names, so a row means the one nearest to `near`.
function stationOf({ name, station }, near) {
  const namesakes = stationsByName.get(station ?? name) ?? [];
  return namesakes.toSorted((a, b) => gapBetween(a, near) - gapBetween(b, near))[0];
}

export function buildGazetteer() {
  const municipalities = readList('municipalities').map(({ name, reading, area }) => ({
    name: { ja: name, en: reading },
    area,
  }));

  let previous = { x: 0, y: 0 };
  const places = PLACE_LISTS.flatMap(readList).map((row) => {
    const point = row.lat ? toPoint(row) : stationOf(row, previous);
    const municipality = municipalities.findIndex(({ name }) => name.ja === row.municipality);
    if (!point) throw new Error(`${row.name} needs a position: no station has that name.`);
    if (municipality < 0) throw new Error(`${row.municipality} is not in municipalities.csv.`);
    previous = point;

    const station = stationOf(row, point);
    const isStation = Boolean(station) && gapBetween(station, point) < AT_STATION_M;
    const [x, y] = [point.x, point.y].map(Math.round);
    return [x, y, row.name, row.reading, row.rank, municipality, isStation];
  });
  return { municipalities, places };
}
