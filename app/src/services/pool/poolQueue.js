// The rides that this phone still owes the pool. A ride is noted at Passenger on, sealed into its
// shift's batch after Return, and forgotten when the server has that batch. None of this syncs.

import { groupBy } from '@andon/core/lists';
import { MAX_BATCH_SAMPLES, isPoolable, poolSampleOf } from '@andon/core/pool/samples';
import pLimit from 'p-limit';
import { readProfile } from '../logbook/profile';
import { readActiveLogs } from '../logbook/shiftLogs';

const NOTED = 'pool.noted';
const BATCHES = 'pool.batches';

const readList = async (reader, key) => (await reader.getLocal(key)) ?? [];

async function append(writer, key, item) {
  await writer.setLocal(key, [...(await readList(writer, key)), item]);
}

export const notePoolable = (writer, rideId) => append(writer, NOTED, rideId);

export async function dropPoolQueue(writer) {
  await writer.setLocal(NOTED, null);
  await writer.setLocal(BATCHES, null);
}

// In their own order, the samples would trace the driver's route.
const shuffled = (items) =>
  items
    .map((item) => ({ item, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

// A ride leaves the noted list as it enters a batch, so it can never enter a second one.
async function sealClosedShifts(writer) {
  const noted = new Set(await readList(writer, NOTED));
  if (noted.size === 0) return;
  const ridesByShift = groupBy(await writer.getMany('rides', [...noted]), (ride) => ride.shiftId);
  const shifts = await writer.getMany('shifts', [...ridesByShift.keys()]);

  for (const shift of shifts.filter(({ status }) => status === 'closed')) {
    const rides = ridesByShift.get(shift.id);
    const samples = shuffled(rides.filter(isPoolable))
      .slice(0, MAX_BATCH_SAMPLES)
      .map((ride) => poolSampleOf(ride, shift));
    if (samples.length > 0) await append(writer, BATCHES, { id: rides[0].id, samples });
    for (const ride of rides) noted.delete(ride.id);
  }
  // With no shift under way, only deleted rides are left.
  const onShift = (await readActiveLogs(writer)).length > 0;
  await writer.setLocal(NOTED, onShift ? [...noted] : null);
}

// Secret mode is read before every batch: it can be turned on at any time, from any phone.
async function nextBatch(writer) {
  if ((await readProfile(writer)).secretMode) await dropPoolQueue(writer);
  await sealClosedShifts(writer);
  return (await readList(writer, BATCHES))[0];
}

async function forgetBatch(writer, sent) {
  const others = (await readList(writer, BATCHES)).filter((batch) => batch.id !== sent.id);
  await writer.setLocal(BATCHES, others);
}

const oneAtATime = pLimit(1);

// Resolves to false if a batch did not get through. It then stays queued for the next call.
export const sendPooled = (logbook, cloudPool) =>
  oneAtATime(async () => {
    for (;;) {
      const { result: batch } = await logbook.write(nextBatch);
      if (!batch) return true;
      try {
        await cloudPool.upload(batch.samples);
      } catch {
        return false;
      }
      await logbook.write((writer) => forgetBatch(writer, batch));
    }
  });
