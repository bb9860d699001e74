// Two phones work through a random schedule of deeds, deliveries and faults. Then the faults end,
// and the promises of docs/sync.md are checked.

import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@andon/core/calendar';
import fc from 'fast-check';
import { japanTime } from '../support/records';
import { DEEDS } from './deeds';
import { createMemoryServer } from './memoryServer';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { checkPromises } from './promises';

// Far more than the longest schedule needs. Beyond it, the phones are answering each other's edits.
const MOST_DELIVERIES = 5000;

const FAULTS = {
  kill: (phone, pick) => phone.killAfter(pick % 60),
  fillDisk: (phone, pick) => phone.fillDiskAfter(pick % 10),
  dropNetwork: ({ line }) => Object.assign(line, { online: false }),
  loseAck: ({ line }) => Object.assign(line, { losesNextAck: true }),
  expireSession: ({ line }) => Object.assign(line, { sessionExpired: true }),
  setClock: (phone, pick) => Object.assign(phone, { clockSkewMs: ((pick % 19) - 9) * HOUR_MS }),
  erase: (phone) => phone.erase(),
};

const kinds = (weight, ...names) => ({ weight, arbitrary: fc.constantFrom(...names) });

const schedules = fc.array(
  fc.record(
    {
      kind: fc.oneof(
        kinds(9, 'press'),
        kinds(4, ...Object.keys(DEEDS)),
        kinds(3, 'merge', 'split'),
        kinds(5, 'deliverSome', 'deliverSome', 'deliverAll'),
        kinds(3, ...Object.keys(FAULTS)),
        kinds(2, 'recover'),
      ),
      phone: fc.nat(1),
      pick: fc.noBias(fc.nat(999)),
    },
    { noNullPrototype: true },
  ),
  { maxLength: 120, size: 'max' },
);

async function play(schedule, { openServer, untilHolds, sabotage, onEvent }) {
  const server = await openServer();
  const network = createNetwork();
  const saved = [];
  let now = japanTime('2026-01-31 08:00');
  let ids = 0;
  const world = { server, network, sabotage, clock: () => now };
  const phones = ['phone-a', 'phone-b'].map((deviceId) => createPhone(deviceId, world));
  const crashes = [];

  // Not awaited, because a phone that is killed midway never answers.
  function act(phone, kind, pick) {
    const write = phone.logbook.write(async (writer) => {
      await DEEDS[kind](writer, pick, () => `${pick}-${(ids += 1)}`);
      const edits = [];
      for (const { collection, id } of writer.changes) {
        edits.push({ collection, record: (await writer.stored(collection, [id]))[0] });
      }
      return edits;
    });
    write.then(
      ({ result }) => result.length > 0 && saved.push(...result) && onEvent(kind),
      (error) => error.code === 'SQLITE_FULL' || crashes.push(error),
    );
  }

  async function deliver(count, pick) {
    for (let n = 0; n < count; n += 1) {
      await settle();
      if (!(await network.deliver(pick + n))) return;
    }
    assert(count < MOST_DELIVERIES, 'The phones never go quiet.');
  }

  async function take({ kind, pick }, phone) {
    if (kind === 'deliverSome') await deliver(1 + (pick % 12), pick);
    else if (kind === 'deliverAll') await deliver(MOST_DELIVERIES, pick);
    else if (kind === 'recover') await phone.recover();
    else if (kind in FAULTS) {
      FAULTS[kind](phone, pick);
      onEvent(kind);
    } else {
      await phone.launch();
      now += (pick % 11) ** 3 * MINUTE_MS;
      act(phone, kind, pick);
    }
    await settle();
  }

  try {
    for (const phone of phones) await phone.launch();
    for (const step of schedule) await take(step, phones[step.phone]);
    for (const phone of phones) await phone.recover();
    if (crashes.length > 0) throw crashes[0];
    await untilHolds(async () => {
      await deliver(MOST_DELIVERIES, 0);
      await checkPromises({ server, phones, saved });
    });
  } finally {
    for (const phone of phones) await phone.discard();
  }
}

// A server that answers in its own time needs an `untilHolds` that tries the check again.
// `sabotage` alters the writer that sync is given, to show that the property can fail.
export const nothingIsLost = (options) =>
  fc.asyncProperty(schedules, (schedule) =>
    play(schedule, {
      openServer: createMemoryServer,
      untilHolds: (check) => check(),
      onEvent() {},
      ...options,
    }),
  );
