// All that the stores ask of Firebase. Loaded with import(), so the first screen never waits for it.

import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { MINUTE_MS } from '@andon/core/calendar';
import { auth, firestore, functions } from './client';
import { subscribeAlerts } from './cloudAlerts';
import { createCloudPool } from './cloudPool';
import { createCloudRecords } from './cloudRecords';

const accountOf = ({ user }) => ({ userId: user.uid, email: user.email });

export const signIn = ({ email, password }) =>
  signInWithEmailAndPassword(auth, email, password).then(accountOf);

export const signUp = ({ email, password }) =>
  createUserWithEmailAndPassword(auth, email, password).then(accountOf);

export function sendResetLink(email, language) {
  auth.languageCode = language;
  return sendPasswordResetEmail(auth, email);
}

export const signOut = () => auth.signOut();

export const watchUserId = (listener) =>
  onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));

export const deleteAccount = httpsCallable(functions, 'deleteAccount', { timeout: 9 * MINUTE_MS });

export const recordsOf = (userId) => createCloudRecords(firestore, userId);
export const pool = createCloudPool(firestore, functions);
export const watchAlerts = (onFeed) => subscribeAlerts(firestore, onFeed);
