// A few schedules of the fault simulation, through the Firestore SDK and the real rules.

import fc from 'fast-check';
import { nothingIsLost } from '../../faults/simulation';
import { eventually } from '../../support/syncedPhone';
import { closeEmulatedServers, openEmulatedServer } from './server';

afterAll(closeEmulatedServers);

test.each([1, 2, 3, 4])('two phones lose nothing, from seed %i', (seed) =>
  fc.assert(nothingIsLost({ openServer: openEmulatedServer, untilHolds: eventually }), {
    seed,
    numRuns: 2,
    unbiased: true,
    endOnFailure: true,
  }),
);
