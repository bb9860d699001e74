// Rewrites the packs that phones read, if any ledger has changed since they were made.

import { MAX_PACKS, createPacker } from '@andon/core/pool/packs';
import { collectionsOf } from '../collections.js';

const PAGE_SIZE = 200;

async function packLedgers(poolLedgers, now) {
  const packer = createPacker();
  const pages = poolLedgers.limit(PAGE_SIZE);
  let page = await pages.get();
  while (!page.empty) {
    page.forEach((ledger) => packer.add(ledger.data()));
    page = await pages.startAfter(page.docs.at(-1)).get();
  }
  return packer.finish(now);
}

// Resolves to the number of packs written.
export async function repack(db, now) {
  const { poolLedgers, pooledPacks } = collectionsOf(db);
  const newest = await poolLedgers.orderBy('changedAt', 'desc').select('changedAt').limit(1).get();
  const changedAt = newest.docs[0]?.get('changedAt');
  const packed = await pooledPacks.doc('0').get();
  if (!changedAt || packed.get('changedAt')?.isEqual(changedAt)) return 0;

  const packs = await packLedgers(poolLedgers, now);
  // One batch, so that no phone reads parts of two builds.
  const batch = db.batch();
  for (let n = 0; n < MAX_PACKS; n += 1) {
    if (packs[n]) batch.set(pooledPacks.doc(`${n}`), { ...packs[n], changedAt });
    else batch.delete(pooledPacks.doc(`${n}`));
  }
  await batch.commit();
  return packs.length;
}
