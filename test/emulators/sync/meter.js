// Counts what passes between sync and Firestore, and drives a shift whose cost is to be counted.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@andon/core/calendar';
import * as presses from '@andon/core/shift/presses';
import { writePress } from '../../../app/src/services/logbook/pressWrites';
import { COLLECTIONS } from '../../../app/src/services/sync/restore';
import { eventually } from '../../support/syncedPhone';

function metered(cloud, tally, caughtUp) {
  const fetches = ['fetchOne', 'fetchAll', 'fetchLatestShift', 'fetchOfShift', 'count'];
  const fetch =
    (method) =>
    async (...args) => {
      tally.queries += 1;
      const answer = await cloud[method](...args);
      tally.read += answer.length ?? 0;
      return answer;
    };
  return {
    ...Object.fromEntries(fetches.map((method) => [method, fetch(method)])),
    send(entries) {
      tally.written += entries.length;
      return cloud.send(entries);
    },
    watch(collection, cursor, onPage, onError) {
      tally.queries += 1;
      const count = (page) => {
        tally.read += page.records.length;
        if (!page.more) caughtUp.add(collection);
        onPage(page);
      };
      return cloud.watch(collection, cursor, count, onError);
    },
    watchProfile(onPage, onError) {
      tally.queries += 1;
      return cloud.watchProfile((page) => {
        tally.read += 1;
        caughtUp.add('profile');
        onPage(page);
      }, onError);
    },
  };
}

// Resolves to the running tally once the phone has stored all that the server has.
export async function launchMetered(phone, patienceMs) {
  const tally = { queries: 0, read: 0, written: 0 };
  const caughtUp = new Set();
  await phone.launch({ alter: ({ cloud }) => metered(cloud, tally, caughtUp) });
  await eventually(
    () => assert(caughtUp.size > COLLECTIONS.length && !phone.status.restore),
    patienceMs,
  );
  return tally;
}

// The dearest case: every position comes after its press, and each write is sent by itself.
export async function driveShift(phone, rideCount) {
  const sent = () => eventually(async () => assert.equal((await phone.unsent()).pending, 0));
  async function press(kind, details) {
    phone.now += 10 * MINUTE_MS;
    const button = {
      kind,
      rule: presses[kind],
      details: () => ({ newId: randomUUID, ...details }),
    };
    const { result } = await phone.logbook.write((writer) => writePress(writer, button));
    await sent();
    return result.log;
  }
  const fillIn = (edits) => phone.save(edits).then(sent);

  const { shift } = await press('depart');
  await fillIn({ shifts: [{ id: shift.id, departLat: 35.7, departLng: 139.7 }] });
  for (let n = 0; n < rideCount; n += 1) {
    const { id } = (await press('passengerOn', { method: 'cruise' })).rides.at(-1);
    await fillIn({ rides: [{ id, onLat: 35.7, onLng: 139.7 }] });
    await press('passengerOff', { distanceM: 2000, computedFareYen: 900 });
    await fillIn({ rides: [{ id, offLat: 35.71, offLng: 139.72 }] });
    await press('saveFare', { rideId: id, fare: { fareYen: 1000, payment: 'cash' } });
  }
  await press('returnToDepot');
}
