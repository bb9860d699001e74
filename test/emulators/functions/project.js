// The emulated project as its server and its drivers' phones see it.

import { randomUUID } from 'node:crypto';
import * as admin from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

const { env } = process;
const hostAndPort = (address) => [address.split(':')[0], Number(address.split(':')[1])];

setLogLevel('silent');
afterAll(() => Promise.all([...getApps().map(deleteApp), ...admin.getApps().map(admin.deleteApp)]));

const serverOf = (projectId) => admin.initializeApp({ projectId }, projectId);
const server = serverOf(env.GCLOUD_PROJECT);

export const db = getAdminFirestore(server);
export const adminAuth = getAdminAuth(server);

// A database that no other test has written to.
export const emptyDatabase = () => getAdminFirestore(serverOf(`demo-${randomUUID().slice(0, 8)}`));

export const documentsOf = async (query) => (await query.get()).docs.map((doc) => doc.data());

export function signedOutPhone() {
  const app = initializeApp({ projectId: env.GCLOUD_PROJECT, apiKey: 'demo' }, randomUUID());
  const [auth, firestore] = [getAuth(app), getFirestore(app)];
  const functions = getFunctions(app, 'asia-northeast1');
  connectAuthEmulator(auth, `http://${env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, ...hostAndPort(env.FIRESTORE_EMULATOR_HOST));
  connectFunctionsEmulator(functions, ...hostAndPort(env.FUNCTIONS_EMULATOR_HOST));
  return { auth, firestore, functions, call: (name, data) => httpsCallable(functions, name)(data) };
}

export async function newDriver() {
  const phone = signedOutPhone();
  const email = `${randomUUID()}@example.com`;
  const { user } = await createUserWithEmailAndPassword(phone.auth, email, randomUUID());
  return { ...phone, uid: user.uid, email };
}
