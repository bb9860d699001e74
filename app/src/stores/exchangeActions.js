// Importing a CSV file, and exporting all records as one.

import { dateOf } from '@andon/core/calendar';
import { currentLanguage } from '../i18n';
import { exportLogbook } from '../services/exchange/exportLogbook';
import { saveCsv } from '../services/exchange/files';
import { commitImport, previewImport } from '../services/exchange/importLogbook';
import { currentLogbook } from './logbookStore';

export { pickFile } from '../services/exchange/files';

export const previewFile = async (file, options) =>
  previewImport(currentLogbook(), await file.readBytes(), options);

export const importPreviewed = (preview, options) =>
  commitImport(currentLogbook(), preview, options);

export async function exportAll({ onProgress }) {
  const text = await exportLogbook(currentLogbook(), { language: currentLanguage(), onProgress });
  await saveCsv(`andon-${dateOf(Date.now())}.csv`, text);
}
