// The three Cloud Functions. Each checks its caller and hands over to a plain function.

import { MINUTE_MS, SECOND_MS } from '@andon/core/calendar';
import { BUILD_EVERY_HOURS } from '@andon/core/pool/waiting';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { eraseAccount, finishDeletions } from './accounts/deletion.js';
import { buildPool } from './pool/build.js';
import { acceptBatch } from './pool/upload.js';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

initializeApp();
setGlobalOptions({ region: 'asia-northeast1', maxInstances: 20 });

function callerOf({ auth }) {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
  return auth;
}

export const uploadPooled = onCall((request) =>
  acceptBatch(getFirestore(), callerOf(request).uid, request.data, Date.now()),
);

export const deleteAccount = onCall({ timeoutSeconds: 540, memory: '512MiB' }, (request) => {
  const { uid, token } = callerOf(request);
  // So that an unlocked phone left in the cab is not enough to erase a logbook.
  const signedInRecently = Date.now() - token.auth_time * SECOND_MS < RECENT_SIGN_IN_MS;
  if (!signedInRecently) throw new HttpsError('failed-precondition', 'Enter the password again.');
  return eraseAccount(getFirestore(), getAuth(), uid, Date.now());
});

export const scheduledBuild = onSchedule(
  {
    schedule: `5 */${BUILD_EVERY_HOURS} * * *`,
    timeZone: 'Asia/Tokyo',
    timeoutSeconds: 1800,
    memory: '1GiB',
  },
  async () => {
    // Neither job's failure holds up the other.
    const outcomes = await Promise.allSettled([
      buildPool(getFirestore(), Date.now()),
      finishDeletions(getFirestore(), getAuth(), Date.now()),
    ]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    logger.info('Pool built', outcomes[0].value);
  },
);
