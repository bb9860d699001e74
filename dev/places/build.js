// Rebuilds the table of places and the drawn map's layers: node dev/places/build.js

import { writeFileSync } from 'node:fs';
import { inRoot } from '../support/paths.js';
import { buildBaseMap } from './baseMap.js';
import { buildGazetteer } from './gazetteer.js';

// As JSON in a string, which costs nothing until the app parses it.
function writeModule(file, credit, data) {
  const json = JSON.stringify(data).replaceAll('],[', '],\n[');
  const source = `// Written by dev/places/build.js.\n// ${credit}\n\nexport default \`${json}\`;\n`;
  writeFileSync(inRoot(file), source);
  console.log(`${file}: ${Math.round(Buffer.byteLength(source) / 1000)} kB`);
}

writeModule(
  'core/places/gazetteer.generated.js',
  'Stations: japan-train-data (MIT). Readings, wards and other places are model-labelled.',
  buildGazetteer(),
);
writeModule(
  'app/src/components/map/baseMap.generated.js',
  'Sea: © OpenStreetMap contributors (ODbL). Rail: japan-train-data (MIT). The rest is model-drawn.',
  buildBaseMap(),
);
