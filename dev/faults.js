// The long run of the fault simulation: npm run test:faults [-- --schedules N --seed N]

import { parseArgs } from 'node:util';
import fc from 'fast-check';
import * as v from 'valibot';
import { importBundled } from './support/importBundled.js';

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
  },
});
const positive = v.pipe(v.string(), v.transform(Number), v.integer(), v.minValue(1));
const { schedules, seed } = v.parse(v.object({ schedules: positive, seed: positive }), values);

const { nothingIsLost } = await importBundled('test/faults/simulation.js');
const events = {};
const onEvent = (kind) => (events[kind] = (events[kind] ?? 0) + 1);

await fc.assert(nothingIsLost({ onEvent }), { seed, numRuns: schedules });
console.table(events);
console.log(`${schedules} schedules from seed ${seed}: nothing lost.`);
