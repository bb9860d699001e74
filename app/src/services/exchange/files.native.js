// Files that enter and leave a phone: the system's document picker and share sheet.

import { checkFileSize } from '@andon/core/exchange/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARED_FOLDER = 'shared';

// Where expo-document-picker puts its copy of the chosen file, on both platforms.
const PICKER_FOLDER = 'DocumentPicker';

// Every file with a driver's records goes here, so that sign-out can remove them all.
export function sharedFolder() {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}

export async function removeSharedFiles() {
  for (const name of [SHARED_FOLDER, PICKER_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export async function pickFile() {
  // Any type: mail and cloud apps label CSV files in too many ways to list.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  await copy.move(sharedFolder());
  const { size } = copy;

  async function readAndRemove() {
    try {
      checkFileSize(size);
      return await copy.bytes();
    } finally {
      copy.delete();
    }
  }
  let reading;
  return { name, size, readBytes: () => (reading ??= readAndRemove()) };
}

// The file stays after the sheet closes, because the receiving app may read it later.
export async function saveCsv(fileName, text) {
  const file = new File(sharedFolder(), fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
