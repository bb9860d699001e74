// The Firebase app. Everything in this folder is loaded with import(), after the first screen.

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { sessionPersistence } from './sessionPersistence';
import { emulators, project } from './settings';

const app = initializeApp(project);

export const auth = initializeAuth(app, { persistence: sessionPersistence });
export const firestore = getFirestore(app);
export const functions = getFunctions(app, 'asia-northeast1');

if (emulators) {
  const { host, authPort, firestorePort, functionsPort } = emulators;
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
}
