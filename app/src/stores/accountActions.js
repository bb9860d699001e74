// Signing in, signing out and deleting the account. A refusal rejects with Firebase's error.

import { currentLanguage } from '../i18n';
import { removeSharedFiles } from '../services/exchange/files';
import { eraseLogbook, storeAccount } from '../services/logbook/accountLogbook';
import { countUnsent } from '../services/sync/unsent';
import { removeAllTracks } from '../services/tracking/trackRetention';
import { currentLogbook } from './logbookStore';
import { closeSession, launch, useSession } from './sessionStore';

const loadCloud = async () => (await import('./cloudLink')).cloud;

// `how` is 'signIn' or 'signUp'.
export async function enter(how, credentials) {
  const cloud = await loadCloud();
  await storeAccount(await cloud[how](credentials));
  await launch();
}

// For a driver whose logbook is open but whose Firebase session was lost.
export async function renewSession(password) {
  const { email, userId } = useSession.getState().account;
  const cloud = await loadCloud();
  const account = await cloud.signIn({ email, password });
  if (account.userId !== userId) {
    // The account was deleted, and its address now belongs to a new one.
    await cloud.signOut();
    throw Object.assign(new Error('Another account'), { code: 'auth/user-mismatch' });
  }
}

export const sendResetLink = async (email) =>
  (await loadCloud()).sendResetLink(email, currentLanguage());

async function clearPhone(userId, { keepRecords }) {
  if (useSession.getState().account?.userId === userId) await closeSession();
  if (!keepRecords) await eraseLogbook(userId);
  await removeAllTracks(userId);
  await removeSharedFiles();
  await (await loadCloud()).signOut();
}

// Records that never reached the cloud stay here, closed, until this account signs in again.
export async function signOut() {
  const unsent = await currentLogbook()?.read(countUnsent);
  const keepRecords = !unsent || unsent.pending + unsent.failed > 0;
  await clearPhone(useSession.getState().account.userId, { keepRecords });
}

// For an account that was deleted from another phone.
export const forgetDeletedAccount = () =>
  clearPhone(useSession.getState().account.userId, { keepRecords: false });

export async function deleteAccount(credentials) {
  const cloud = await loadCloud();
  const { userId } = await cloud.signIn(credentials);
  await cloud.deleteAccount();
  await clearPhone(userId, { keepRecords: false });
}
