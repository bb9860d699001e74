// Files that enter and leave the browser: its file dialog and a download.

import { checkFileSize } from '@andon/core/exchange/limits';
import { getDocumentAsync } from 'expo-document-picker';

// Safari asks before it downloads, and reads the address only after the answer.
const KEEP_DOWNLOAD_MS = 60_000;

// The browser keeps no copies.
export async function removeSharedFiles() {}

export async function pickFile() {
  // By default the picker reads the whole file, however large, into a base64 text.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ name, size, file, uri }] = assets;
  URL.revokeObjectURL(uri);

  async function readBytes() {
    checkFileSize(size);
    return new Uint8Array(await file.arrayBuffer());
  }
  return { name, size, readBytes };
}

export async function saveCsv(fileName, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_DOWNLOAD_MS);
}
