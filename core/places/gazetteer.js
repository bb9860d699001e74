// The table of stations, districts and landmarks. It stays text until the first search.

import KDBush from 'kdbush';
import tableText from './gazetteer.generated.js';

let table;

function readTable() {
  const { municipalities, places } = JSON.parse(tableText);
  const index = new KDBush(places.length);
  for (const place of places) index.add(place[0], place[1]);
  return { municipalities, places, index: index.finish() };
}

// Places inside a box of the plane. Rank is 0 for a local name, 1 for a known one, 2 for a hub.
export function placesIn({ left, top, right, bottom }) {
  table ??= readTable();
  return table.index.range(left, top, right, bottom).map((id) => {
    const [x, y, ja, en, rank, municipality, isStation] = table.places[id];
    return { id, x, y, ja, en, rank, isStation, municipality: table.municipalities[municipality] };
  });
}
