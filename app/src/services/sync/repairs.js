// Ends what two phones left unfinished. Collections arrive apart, so what looks wrong here may
// only be half of the news: the server is asked about every record involved before any is changed.

import { idsOf } from '@andon/core/lists';
import { endRivals } from '@andon/core/shift/rivalShifts';
import equal from 'fast-deep-equal';
import { readShiftLogs } from '../logbook/shiftLogs';
import { receive } from './inbox';

// `grounds` names the records that the repairs were concluded from.
async function findRepairs(reader) {
  const unfinished = await reader.database.getAllAsync(
    `SELECT collection, id, iif(collection = 'shifts', id, parentId) AS shiftId
     FROM records INDEXED BY records_unfinished WHERE unfinished = 1 ORDER BY collection, id`,
  );
  const wanted = unfinished.map((row) => row.shiftId);
  // Rides whose shift has not arrived yet are left alone.
  const shiftIds = idsOf(await reader.stored('shifts', wanted));
  const rows = unfinished.filter((row) => row.collection !== 'shifts');
  return {
    repairs: endRivals(await readShiftLogs(reader, shiftIds), reader.deviceId),
    grounds: [
      ...shiftIds.map((id) => ['shifts', id]),
      ...rows.map((row) => [row.collection, row.id]),
    ],
  };
}

export async function repairShifts({ logbook, cloud }) {
  for (;;) {
    const found = await logbook.read(findRepairs);
    const { repairs, grounds } = found;
    if (Object.values(repairs).flat().length === 0) return;

    const copies = await Promise.all(
      grounds.map(([collection, id]) => cloud.fetchOne(collection, id)),
    );
    await logbook.write(async (writer) => {
      for (const [n, [collection]] of grounds.entries()) {
        await receive(writer, collection, copies[n]);
      }
      if (!equal(await findRepairs(writer), found)) return;
      for (const [collection, records] of Object.entries(repairs)) {
        for (const after of records) {
          const before = await writer.get(collection, after.id);
          await writer.store(collection, [{ before, after }], 'pending');
        }
      }
    });
  }
}
