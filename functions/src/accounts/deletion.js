// Deletes an account. Every step can be repeated, so whoever finds one unfinished starts it again.

import { DAY_MS } from '@andon/core/calendar';
import { collectionsOf } from '../collections.js';

// The last token of a deleted account lives for an hour. After this, not even its id is kept.
const MARKER_LASTS_MS = 7 * DAY_MS;

export async function eraseAccount(db, auth, uid, now) {
  const { deletedAccounts, poolKeys, users } = collectionsOf(db);
  // The marker comes first: from here on the rules and uploadPooled refuse the account's phones.
  const marker = deletedAccounts.doc(uid);
  await marker.set({ finishedAt: null });
  await poolKeys.doc(uid).delete();
  await db.recursiveDelete(users.doc(uid));
  // The sign-in goes last, so that the driver can ask again if a step fails.
  await auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await marker.set({ finishedAt: now });
}

// Finishes the deletions that were interrupted, and removes markers that have done their work.
export async function finishDeletions(db, auth, now) {
  const { deletedAccounts } = collectionsOf(db);
  const unfinished = await deletedAccounts.where('finishedAt', '==', null).get();
  for (const { id } of unfinished.docs) await eraseAccount(db, auth, id, now);

  const spent = await deletedAccounts.where('finishedAt', '<', now - MARKER_LASTS_MS).get();
  await Promise.all(spent.docs.map(({ ref }) => ref.delete()));
}
