// Takes one shift's samples into the waiting tallies, under aliases that differ from cell to cell.

import { createHmac, randomBytes } from 'node:crypto';
import { dateOf } from '@andon/core/calendar';
import { isCell } from '@andon/core/places/cells';
import { MAX_BATCH_SAMPLES } from '@andon/core/pool/samples';
import { talliesOfBatch } from '@andon/core/pool/waiting';
import { integerIn, rideFields } from '@andon/core/records/schemas';
import { METHODS } from '@andon/core/vocabulary';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { collectionsOf } from '../collections.js';
import { joinTallies } from './tallies.js';

// Room for a phone that was offline for a week. Beyond it, the phone sends the rest another day.
const MAX_DAILY_SAMPLES = 2 * MAX_BATCH_SAMPLES;
const REMEMBERED_BATCHES = 60;

const sampleSchema = v.strictObject({
  cell: v.custom(isCell, 'Not a 500 m grid cell'),
  hourBand: integerIn(0, 23),
  weekday: integerIn(0, 6),
  weather: rideFields.weather,
  method: v.picklist(METHODS),
  fareYen: rideFields.fareYen,
});

const uploadSchema = v.strictObject({
  samples: v.pipe(v.array(sampleSchema), v.nonEmpty(), v.maxLength(MAX_BATCH_SAMPLES)),
});

function samplesOf(upload) {
  const { success, output, issues } = v.safeParse(uploadSchema, upload, { abortEarly: true });
  if (!success) throw new HttpsError('invalid-argument', v.summarize(issues));
  return output.samples;
}

const newPoolKey = () => ({ secret: randomBytes(32).toString('base64url'), recentBatches: [] });

const hashWith = ({ secret }, text) =>
  createHmac('sha256', secret).update(text).digest('base64url').slice(0, 16);

// `upload` is { samples }, as the phone sent it. A batch that was already taken changes nothing.
export async function acceptBatch(db, uid, upload, now) {
  const samples = samplesOf(upload);
  const today = dateOf(now);
  const { deletedAccounts, poolKeys, users } = collectionsOf(db);

  await db.runTransaction(async (transaction) => {
    const [marker, profile, stored] = await transaction.getAll(
      deletedAccounts.doc(uid),
      users.doc(uid),
      poolKeys.doc(uid),
    );
    if (marker.exists) throw new HttpsError('permission-denied', 'This account was deleted.');
    // The sending phone may not yet know that secret mode was turned on from another.
    if (profile.get('secretMode') === true) {
      throw new HttpsError('failed-precondition', 'Secret mode is on.');
    }

    const poolKey = stored.data() ?? newPoolKey();
    const batchHash = hashWith(poolKey, JSON.stringify(samples));
    if (poolKey.recentBatches.includes(batchHash)) return;

    const samplesThatDay =
      (poolKey.lastDate === today ? poolKey.samplesThatDay : 0) + samples.length;
    if (samplesThatDay > MAX_DAILY_SAMPLES) {
      throw new HttpsError('resource-exhausted', 'Too many rides for one day.');
    }

    const aliasIn = (cell) => hashWith(poolKey, cell);
    await joinTallies(db, transaction, talliesOfBatch(samples, aliasIn, today));
    transaction.set(stored.ref, {
      secret: poolKey.secret,
      recentBatches: [...poolKey.recentBatches, batchHash].slice(-REMEMBERED_BATCHES),
      lastDate: today,
      samplesThatDay,
    });
  });
}
