// The quick run of the fault simulation. `npm run test:faults` is the long one.

import fc from 'fast-check';
import { nothingIsLost } from './simulation';

const QUICK = { seed: 1, numRuns: 100 };

test('two phones lose nothing, whatever goes wrong', () => fc.assert(nothingIsLost(), QUICK));

const BROKEN_SYNCS = {
  'an acknowledgement clears a record that was edited since': (writer) => ({
    ...writer,
    async mark(entries, syncState) {
      for (const { collection, record: sent } of entries) {
        const [record] = await writer.stored(collection, [sent.id]);
        await writer.mark([{ collection, record }], syncState);
      }
    },
  }),
  "the server's copy replaces a newer edit": (writer) => ({ ...writer, stored: async () => [] }),
  'deletions are not taken in': (writer) => ({
    ...writer,
    store: (collection, edits, syncState) =>
      writer.store(
        collection,
        edits.filter(({ after }) => !after.deleted),
        syncState,
      ),
  }),
};

test.each(Object.entries(BROKEN_SYNCS))('the simulation fails when %s', async (_, sabotage) => {
  const outcome = await fc.check(nothingIsLost({ sabotage }), { ...QUICK, endOnFailure: true });
  expect(outcome.errorInstance).toMatchObject({ code: 'ERR_ASSERTION' });
});
