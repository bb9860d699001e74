// The largest file that is imported. Ten years of rides take about half of it as an export.

import { ImportError } from './problems.js';

const MAX_IMPORT_MB = 40;

export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1_000_000;

export function checkFileSize(size) {
  if (size > MAX_IMPORT_BYTES) throw new ImportError([{ code: 'too_large', max: MAX_IMPORT_MB }]);
}
