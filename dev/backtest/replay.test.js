// The backtest on a made-up fleet, small enough to work out by hand.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { cellCentre } from '@andon/core/places/cells';
import Papa from 'papaparse';
import { japanTime } from '../../test/support/records.js';
import { cellAt } from '../../test/support/rideHistory.js';
import { TEST_DAYS, replay } from './replay.js';
import { readCabs } from './trips.js';

const [HOME, KNOWN, UNKNOWN] = [cellAt(0, 0), cellAt(0, 1), cellAt(0, -1)].map(cellCentre);
const CABS = [1, 2, 3, 4, 5];

const trip = (cab, time, pickup, metres) => ({
  cab,
  on_s: japanTime(`2008-${time}`) / 1000,
  ride_s: 600,
  on_lat: pickup.lat,
  on_lng: pickup.lng,
  off_lat: HOME.lat,
  off_lng: HOME.lng,
  distance_m: metres,
});

// Cab 1 takes ¥900 in the known cell and its four peers ¥500 elsewhere, in the same time.
const testDay = CABS.flatMap((cab) => [
  trip(cab, '06-03 14:00', UNKNOWN, 30_000),
  cab === 1 ? trip(cab, '06-03 14:20', KNOWN, 2000) : trip(cab, '06-03 14:20', UNKNOWN, 1000),
  trip(cab, '06-03 15:31', KNOWN, 1000),
]);

async function replayAfter(learningCabs) {
  const trips = [...learningCabs.map((cab) => trip(cab, '05-27 14:00', KNOWN, 2000)), ...testDay];
  const folder = await mkdtemp(join(tmpdir(), 'andon-trips-'));
  const file = join(folder, 'trips.csv.gz');
  await writeFile(file, gzipSync(Papa.unparse(trips)));
  return replay(await readCabs(file).finally(() => rm(folder, { recursive: true })), TEST_DAYS);
}

test('hits are set against their peers, and nothing is learnt from the test days', async () => {
  const result = { pickups: 1, pickupsPct: 20, liftPct: 55.2 };
  expect(await replayAfter(CABS)).toMatchObject({
    ...result,
    testRides: 5,
    baselines: { busiest: result, nearest: result, noRecords: result },
  });
});

test('the app is held to the five-contributor threshold', async () => {
  const { baselines } = await replayAfter(CABS.slice(1));
  expect(baselines).toMatchObject({
    noRecords: { pickups: 0, liftPct: null },
    busiest: { pickups: 1 },
  });
});
