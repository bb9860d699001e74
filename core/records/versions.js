// Which of two edits of a record wins: the greater (editedAt, deviceId), on every phone alike.

export const isNewer = (edit, other) =>
  edit.editedAt === other.editedAt
    ? edit.deviceId > other.deviceId
    : edit.editedAt > other.editedAt;

// An edit always beats the version that it was made from, even on a phone whose clock is behind.
export const stampEdit = (record, previous, { now, deviceId }) => ({
  ...record,
  editedAt: Math.max(now, previous ? previous.editedAt + 1 : 0),
  deviceId,
});

const REPAIR_MARK = '--';

// A repair is the app's guess at when something ended. It sorts just above the version that it
// mends, so whatever a driver did to that version beats it, however late that arrives. Between
// two repairs, the later end wins.
export function stampRepair(record, endAt, deviceId) {
  const [author] = record.deviceId.split(REPAIR_MARK);
  const end = String(endAt).padStart(13, '0');
  return { ...record, deviceId: `${author}${REPAIR_MARK}${end}-${deviceId}` };
}

export const isRepair = ({ deviceId = '' }) => deviceId.includes(REPAIR_MARK);

export const tombstone = (id) => ({ id, deleted: true });

export const isLive = (record) => Boolean(record) && !record.deleted;
