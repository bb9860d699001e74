// When track files are purged.

import { DAY_MS } from '@andon/core/calendar';
import { withEmptyFolders } from '../../../../test/support/phoneFiles';
import { japanTime, shiftLog } from '../../../../test/support/records';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { createLogbook } from '../logbook/logbook';
import { appendToTrack, listTrackedShiftIds } from './trackFiles';
import { purgeOldTracks } from './trackRetention';

jest.mock('expo-file-system', () => require('../../../../test/support/phoneFiles'));

withEmptyFolders();

test('a track goes 30 days after its closed shift was uploaded, or with a deleted shift', async () => {
  const depart = '2026-03-02 08:00';
  const logbook = await createLogbook(openNodeDatabase(), { userId: 'driver', deviceId: 'phone' });
  async function store(id, syncState, minutes) {
    const after = { ...shiftLog({ id, depart, minutes }).shift, editedAt: 1, deviceId: 'phone' };
    await logbook.write((writer) => writer.store('shifts', [{ after }], syncState));
    await appendToTrack('driver', id, 'fixes');
  }
  async function keptOnDay(day) {
    await purgeOldTracks(logbook, japanTime(depart) + day * DAY_MS);
    return listTrackedShiftIds('driver');
  }

  await store('active', 'synced');
  await store('deleted', 'synced', 60);
  await store('offline', 'pending', 60);
  await store('uploaded', 'synced', 60);
  await logbook.write((writer) => writer.remove('shifts', ['deleted']));

  expect(await keptOnDay(0)).toEqual(['active', 'offline', 'uploaded']);
  expect(await keptOnDay(29)).toEqual(['active', 'offline', 'uploaded']);
  expect(await keptOnDay(30)).toEqual(['active', 'offline']);
  await store('offline', 'synced', 60);
  expect(await keptOnDay(40)).toEqual(['active', 'offline']);
  expect(await keptOnDay(70)).toEqual(['active']);
});
