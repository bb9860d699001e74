// The server's pooling with no database: the same rules, on the same schedule.

import { HOUR_MS, dateOf } from '../calendar.js';
import { groupBy } from '../lists.js';
import { keyId } from './keys.js';
import { publishTallies } from './ledger.js';
import { createPacker, unpackPool } from './packs.js';
import {
  BUILD_EVERY_HOURS,
  READY,
  ageTallies,
  mergeTallies,
  overdueStages,
  talliesOfBatch,
} from './waiting.js';

const BUILD_EVERY_MS = BUILD_EVERY_HOURS * HOUR_MS;

function createServer() {
  const waiting = new Map();
  const ledgers = new Map();

  function join(tallies) {
    const held = tallies.flatMap((tally) => waiting.get(keyId(tally.key)) ?? []);
    for (const tally of mergeTallies([...held, ...tallies])) waiting.set(keyId(tally.key), tally);
  }

  function take(isWanted) {
    const tallies = [...waiting.values()].filter((tally) => isWanted(tally.stage));
    for (const tally of tallies) waiting.delete(keyId(tally.key));
    return tallies;
  }

  return {
    accept: ({ contributor, at, samples }) =>
      join(talliesOfBatch(samples, () => contributor, dateOf(at))),

    build(now) {
      for (const stages of overdueStages(dateOf(now))) {
        const overdue = take((stage) => stage >= stages.from && stage < stages.until);
        const { staying, moving } = ageTallies(overdue, stages);
        join([...staying, ...moving]);
      }
      const ready = take((stage) => stage === READY);
      for (const [cell, tallies] of groupBy(ready, (tally) => tally.key.cell)) {
        ledgers.set(cell, publishTallies(ledgers.get(cell), tallies).ledger);
      }
    },

    pack(now) {
      const packer = createPacker();
      for (const cell of [...ledgers.keys()].sort()) packer.add(ledgers.get(cell));
      return packer.finish(now);
    },
  };
}

// The pool that a phone would hold after a build at `now`. `batches` are the uploads until then,
// each { contributor, at, samples }, in time order.
export function poolInMemory(batches, now) {
  const server = createServer();
  let nextBuildAt = Math.ceil((batches[0]?.at ?? now) / BUILD_EVERY_MS) * BUILD_EVERY_MS;
  const runScheduleUntil = (instant) => {
    for (; nextBuildAt < instant; nextBuildAt += BUILD_EVERY_MS) server.build(nextBuildAt);
  };

  for (const batch of batches) {
    runScheduleUntil(batch.at);
    server.accept(batch);
  }
  runScheduleUntil(now);
  server.build(now);
  return unpackPool(server.pack(now));
}
