// Tracks stay on the phone for 30 days after their closed shift was uploaded, and no longer.

import { DAY_MS } from '@andon/core/calendar';
import { idsOf } from '@andon/core/lists';
import { listTrackedShiftIds, removeTrack } from './trackFiles';
import { TRACKING_SOURCE, isUploaded } from './trackedShift';

export { removeAllTracks } from './trackFiles';

const KEPT_MS = 30 * DAY_MS;
const UPLOADED_KEY = 'tracksUploadedAt';

// The 30 days run from the first call that finds the shift uploaded.
export async function purgeOldTracks(logbook, now) {
  const shiftIds = await listTrackedShiftIds(logbook.userId);
  const { result: kept } = await logbook.write(async (writer) => {
    const known = (await writer.getLocal(UPLOADED_KEY)) ?? {};
    const shifts = await writer.getMany('shifts', shiftIds);
    const uploadedAt = {};
    for (const { id, status } of shifts) {
      if (status === 'closed' && (known[id] || (await isUploaded(writer, id)))) {
        uploadedAt[id] = known[id] ?? now;
      }
    }
    await writer.setLocal(UPLOADED_KEY, uploadedAt);
    return idsOf(shifts).filter((id) => now - (uploadedAt[id] ?? now) < KEPT_MS);
  }, TRACKING_SOURCE);

  for (const shiftId of shiftIds) {
    if (!kept.includes(shiftId)) await removeTrack(logbook.userId, shiftId);
  }
}
