// Track files on a phone: a folder for each account, with an append-only file for each shift.

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS backs up everything but its cache. On Android, backups are off for the whole app.
const folderOf = (userId) =>
  new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'tracks', userId);

const fileOf = (userId, shiftId) => new File(folderOf(userId), shiftId);

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

export async function appendToTrack(userId, shiftId, text) {
  const file = fileOf(userId, shiftId);
  if (!file.exists) file.create({ intermediates: true });
  file.write(text, { append: true });
}

export async function readTrack(userId, shiftId) {
  const file = fileOf(userId, shiftId);
  return file.exists ? file.text() : '';
}

export async function listTrackedShiftIds(userId) {
  const folder = folderOf(userId);
  return folder.exists ? folder.list().map((file) => file.name) : [];
}

export const removeTrack = async (userId, shiftId) => removeIfThere(fileOf(userId, shiftId));

export const removeAllTracks = async (userId) => removeIfThere(folderOf(userId));
