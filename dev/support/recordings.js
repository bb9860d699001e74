// Reads a recorded drive (t_ms, lat, lng, accuracy_m, speed_mps) and measures it as the app does.

import { readFile } from 'node:fs/promises';
import { fixFrom } from '@andon/core/track/fixes';
import { createTrack } from '@andon/core/track/track';
import Papa from 'papaparse';
import * as v from 'valibot';

const NOT_A_TRACK = 'Expected rows of numbers under t_ms,lat,lng,accuracy_m,speed_mps.';

const rowsSchema = v.pipe(
  v.array(
    v.object({
      ...v.entriesFromList(['t_ms', 'lat', 'lng'], v.number()),
      ...v.entriesFromList(['accuracy_m', 'speed_mps'], v.nullish(v.number())),
    }),
  ),
  v.nonEmpty(),
);

export async function readCsvRows(file) {
  const text = await readFile(file, 'utf8');
  return Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

export async function readRecording(file) {
  const rows = v.parse(rowsSchema, await readCsvRows(file), { message: NOT_A_TRACK });
  return rows.map(({ t_ms, lat, lng, accuracy_m, speed_mps }) =>
    fixFrom({
      timestamp: t_ms,
      coords: { latitude: lat, longitude: lng, accuracy: accuracy_m, speed: speed_mps },
    }),
  );
}

export function measureTravel(fixes) {
  const track = createTrack();
  track.add(fixes);
  return track.travelBetween(-Infinity, Infinity);
}
