// Reads the bytes of any logbook file: the app's export, or a driver's own rides or days.

import { findExportHeader, readExport } from './export/readExport.js';
import { checkFileSize } from './limits.js';
import { ImportError } from './problems.js';
import { readSheet } from './sheet/readSheet.js';
import { readTable } from './table.js';

// How .xlsx and .numbers, .xls, PDF, JPEG and PNG files begin.
const OTHER_FORMATS = ['PK\x03\x04', '\xD0\xCF\x11\xE0', '%PDF', '\xFF\xD8\xFF', '\x89PNG'];

// A job in steps that gives { shape, logs, reports, fareTables, cellNames, ignoredColumns }, or
// throws an ImportError. `given` may hold `date`, the driver's answer to 'needs_date', and
// `today`, after which no row of a driver's own file may be dated.
export function* readLogbookFile(bytes, given) {
  checkFileSize(bytes.length);
  const opening = String.fromCharCode(...bytes.subarray(0, 4));
  if (OTHER_FORMATS.some((mark) => opening.startsWith(mark))) {
    throw new ImportError([{ code: 'not_csv' }]);
  }

  const table = readTable(bytes);
  if (!table.some((cells) => cells.some(Boolean))) throw new ImportError([{ code: 'no_records' }]);
  const exportHeader = findExportHeader(table);
  const read = exportHeader >= 0 ? readExport(table, exportHeader) : readSheet(table, given);
  const file = { reports: [], fareTables: [], cellNames: [], ...(yield* read) };
  if (file.logs.length + file.fareTables.length + file.cellNames.length === 0) {
    throw new ImportError([{ code: 'no_records' }]);
  }
  return file;
}
