// The waiting tallies in Firestore: one document in `poolWaiting` for each key.

import { keyId } from '@andon/core/pool/keys';
import { mergeTallies } from '@andon/core/pool/waiting';
import { collectionsOf } from '../collections.js';

export const tallyRef = (db, tally) => collectionsOf(db).poolWaiting.doc(keyId(tally.key));

// Adds tallies to those that already wait. It reads, so call it before the transaction writes.
export async function joinTallies(db, transaction, tallies) {
  if (tallies.length === 0) return;
  const held = await transaction.getAll(...tallies.map((tally) => tallyRef(db, tally)));
  for (const tally of mergeTallies([...held.flatMap((doc) => doc.data() ?? []), ...tallies])) {
    transaction.set(tallyRef(db, tally), tally);
  }
}
