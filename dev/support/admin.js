// The Admin SDK, for the emulators that the environment names.

import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { chunks } from '@andon/core/lists';
import { DEFAULT_PROFILE, newReportFor } from '@andon/core/records/blanks';

const BATCH_SIZE = 500;

export function connectAdmin() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('The emulators are not running.');
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, randomUUID());
  return { auth: getAuth(app), db: getFirestore(app) };
}

// An account that has been through Setup, with these shift logs in the cloud. Resolves to its uid.
export async function createDriver({ auth, db }, { login, profile, logs = [] }) {
  const { uid } = await auth.createUser(login);
  const user = db.doc(`users/${uid}`);
  const updatedAt = FieldValue.serverTimestamp();
  await user.set({ ...DEFAULT_PROFILE, createdAt: Date.now(), ...profile, updatedAt });

  const documents = logs.flatMap(({ rides, breaks, ...log }) => {
    const shift = { ...log.shift, userId: uid };
    return Object.entries({
      shifts: [shift],
      reports: [newReportFor(shift)],
      rides,
      breaks,
    }).flatMap(([collection, records]) => records.map((record) => [collection, record]));
  });
  for (const some of chunks(documents, BATCH_SIZE)) {
    const batch = db.batch();
    for (const [collection, record] of some) {
      const version = { editedAt: 1, deviceId: 'seed', updatedAt };
      batch.set(user.collection(collection).doc(record.id), { ...record, ...version });
    }
    await batch.commit();
  }
  return uid;
}
