// A new account on the emulators, with phones that reach it through the app's own cloudRecords.js.

import { randomUUID } from 'node:crypto';
import { fromProfileDocument } from '@andon/core/records/profileDocument';
import * as admin from 'firebase-admin/app';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { createCloudRecords } from '../../../app/src/services/firebase/cloudRecords';
import { connectAdmin } from '../../../dev/support/admin';

export function openEmulatedServer() {
  const userId = randomUUID();
  const project = { projectId: process.env.GCLOUD_PROJECT };
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const { db: database } = connectAdmin();
  const user = database.doc(`users/${userId}`);
  // The SDK logs each refusal, and these tests cause many.
  setLogLevel('silent');

  return {
    userId,
    user,
    markDeleted: () => database.doc(`deletedAccounts/${userId}`).set({}),

    async connect(signedInAs = userId) {
      const app = initializeApp(project, randomUUID());
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, host, Number(port), {
        mockUserToken: { sub: signedInAs },
      });
      return {
        firestore,
        cloud: createCloudRecords(firestore, userId),
        close: () => deleteApp(app),
      };
    },

    // Writes past the rules, as the server or a newer version of the app would.
    async put(collection, records) {
      for (let from = 0; from < records.length; from += 500) {
        const batch = database.batch();
        for (const record of records.slice(from, from + 500)) {
          const stamps = {
            editedAt: 1,
            deviceId: 'old-phone',
            updatedAt: FieldValue.serverTimestamp(),
          };
          batch.set(user.collection(collection).doc(record.id), { ...stamps, ...record });
        }
        await batch.commit();
      }
    },

    async recordsOf(collection) {
      if (collection === 'profile') return fromProfileDocument((await user.get()).data() ?? {});
      const { docs } = await user.collection(collection).get();
      return docs.map((found) => found.data()).map(({ updatedAt, ...record }) => record);
    },
  };
}

export const closeEmulatedServers = () => Promise.all(admin.getApps().map(admin.deleteApp));
