// Learns from the earlier trips as the phones and the server would, then tests on the later ones.

import { startOfDate } from '@andon/core/calendar';
import { legsOf } from '@andon/core/insight/legs';
import { poolInMemory } from '@andon/core/pool/inMemory';
import { isPoolable, poolSampleOf } from '@andon/core/pool/samples';
import { appAdviser, baselineAdvisers } from './advisers.js';
import { measureLift, testRidesOf } from './lift.js';
import { logsBefore } from './trips.js';

export const TEST_DAYS = { from: startOfDate('2008-06-02'), until: Infinity };
// The end of the learning days. Try changes on these, and keep the test days for the verdict.
export const VALIDATION_DAYS = { from: startOfDate('2008-05-29'), until: TEST_DAYS.from };

const uploadOf = (contributor, { shift, rides }) => ({
  contributor,
  at: rides.at(-1).offAt,
  samples: rides.filter(isPoolable).map((ride) => poolSampleOf(ride, shift)),
});

export function replay(cabs, { from, until }) {
  const rides = testRidesOf(cabs, from, until);
  if (rides.length === 0) throw new Error('The file has no rides on the days to be tested.');

  const logbooks = cabs.map((cab) => ({ id: cab.id, logs: logsBefore(cab, from) }));
  const legs = new Map(logbooks.map(({ id, logs }) => [id, logs.flatMap(legsOf)]));
  const uploads = logbooks
    .flatMap(({ id, logs }) => logs.map((log) => uploadOf(id, log)))
    .sort((a, b) => a.at - b.at);
  const pool = poolInMemory(uploads, from);
  const { busiest, nearest } = baselineAdvisers(uploads.flatMap((upload) => upload.samples));
  const noLegs = [];
  const withRecords = appAdviser(pool, (cab) => legs.get(cab));
  const withoutRecords = appAdviser(pool, () => noLegs);

  return {
    ...measureLift(rides, withRecords),
    testRides: rides.length,
    baselines: {
      busiest: measureLift(rides, busiest),
      nearest: measureLift(rides, nearest),
      noRecords: measureLift(rides, withoutRecords),
    },
  };
}
