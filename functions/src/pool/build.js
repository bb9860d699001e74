// The pool build. It reads only the tallies that need work, a page to a transaction, and each page
// takes its tallies out of the query. So a run may stop anywhere, be repeated or overlap another.

import { MINUTE_MS, dateOf } from '@andon/core/calendar';
import { groupBy } from '@andon/core/lists';
import { keyId } from '@andon/core/pool/keys';
import { publishTallies } from '@andon/core/pool/ledger';
import { READY, ageTallies, overdueStages } from '@andon/core/pool/waiting';
import { FieldValue } from 'firebase-admin/firestore';
import { collectionsOf } from '../collections.js';
import { repack } from './repack.js';
import { joinTallies, tallyRef } from './tallies.js';

// A page's ledgers fit in one transaction (10 MiB) even if each is as large as a ledger can be.
const PAGE_SIZE = 100;
// Leaves time for packing within the 30 minutes of a scheduled run. The next run does the rest.
const TIME_LIMIT_MS = 22 * MINUTE_MS;

async function agePage(db, transaction, tallies, stages) {
  const { staying, moving } = ageTallies(tallies, stages);
  await joinTallies(db, transaction, moving);
  const remainders = new Map(staying.map((tally) => [keyId(tally.key), tally]));
  for (const tally of tallies) {
    const remainder = remainders.get(keyId(tally.key));
    if (remainder) transaction.set(tallyRef(db, tally), remainder);
    else transaction.delete(tallyRef(db, tally));
  }
}

async function publishPage(db, transaction, tallies) {
  const { poolLedgers, pooledCells } = collectionsOf(db);
  const byCell = groupBy(tallies, (tally) => tally.key.cell);
  const ledgers = await transaction.getAll(...[...byCell.keys()].map((id) => poolLedgers.doc(id)));
  for (const stored of ledgers) {
    const published = publishTallies(stored.data(), byCell.get(stored.id));
    transaction.set(stored.ref, { ...published.ledger, changedAt: FieldValue.serverTimestamp() });
    for (const [id, record] of published.pooledCells) transaction.set(pooledCells.doc(id), record);
  }
  for (const tally of tallies) transaction.delete(tallyRef(db, tally));
}

// Resolves to the numbers of tallies aged and published, and of packs written.
export async function buildPool(db, now) {
  const { poolWaiting } = collectionsOf(db);
  const deadline = Date.now() + TIME_LIMIT_MS;

  async function drain(query, settle) {
    let settled = 0;
    let rest = query.limit(PAGE_SIZE);
    while (Date.now() < deadline) {
      const page = await db.runTransaction(async (transaction) => {
        const { docs } = await transaction.get(rest);
        if (docs.length > 0)
          await settle(
            db,
            transaction,
            docs.map((doc) => doc.data()),
          );
        return docs;
      });
      settled += page.length;
      if (page.length < PAGE_SIZE) break;
      // Without a cursor, each query would have to skip the index entries of all that was deleted.
      rest = rest.startAfter(page.at(-1));
    }
    return settled;
  }

  let aged = 0;
  for (const stages of overdueStages(dateOf(now))) {
    const overdue = poolWaiting.where('stage', '>=', stages.from).where('stage', '<', stages.until);
    aged += await drain(overdue, (...page) => agePage(...page, stages));
  }
  const published = await drain(poolWaiting.where('stage', '==', READY), publishPage);
  return { aged, published, packs: await repack(db, now) };
}
