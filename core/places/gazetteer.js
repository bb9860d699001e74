// The table of stations, districts and landmarks. It stays text until the first search.

import { groupBy } from '../lists.js';
import tableText from './gazetteer.generated.js';

// East–west strips are index enough, and quicker to set up than a tree.
const stripOf = (y) => Math.floor(y / 1000);

let table;

function readTable() {
  const { municipalities, places } = JSON.parse(tableText);
  return { municipalities, strips: groupBy(places, (row) => stripOf(row[1])) };
}

// Rank is 0 for a local name, 1 for a known one, 2 for a hub.
function placeOf([x, y, ja, en, rank, municipality, isStation]) {
  return { x, y, ja, en, rank, isStation, municipality: table.municipalities[municipality] };
}

// The places inside a box of the plane.
export function placesIn({ left, top, right, bottom }) {
  table ??= readTable();
  const isInside = (row) => row[0] >= left && row[0] <= right && row[1] >= top && row[1] <= bottom;
  const rows = [];
  for (let strip = stripOf(top); strip <= stripOf(bottom); strip += 1) {
    rows.push(...(table.strips.get(strip) ?? []).filter(isInside));
  }
  return rows.map(placeOf);
}
