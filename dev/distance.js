// Prints the distance that the app measures for a recorded drive: node dev/distance.js TRACK.csv

import { parseArgs } from 'node:util';
import { measureTravel, readRecording } from './support/recordings.js';

try {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: node dev/distance.js TRACK.csv');
  const { distanceM } = measureTravel(await readRecording(positionals[0]));
  console.log(JSON.stringify({ distanceM }));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
