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

export const tombstone = (id) => ({ id, deleted: true });

export const isLive = (record) => Boolean(record) && !record.deleted;
