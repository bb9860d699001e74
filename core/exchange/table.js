// Turns the bytes of a CSV or tab-separated file into rows of cells. Empty rows are kept, so
// that rows[n] is the spreadsheet's row n + 1.

import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { refuseIfAny } from './problems.js';

// Excel takes the separator from a first line such as `sep=;`, and does not show that line.
const PREAMBLE = /^\uFEFF?(?:"?sep=(.)"?(?:\r\n?|\n))?/i;

export function readTable(bytes) {
  const decoded = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
  const [preamble, declared] = PREAMBLE.exec(decoded);
  const text = decoded.slice(preamble.length);

  // Empty lines would mislead the library's guess of the separator.
  const { meta } = Papa.parse(text, { delimiter: declared, preview: 1, skipEmptyLines: 'greedy' });
  // Split at LF, because a file that two programs wrote to has both LF and CRLF.
  const { data, errors } = Papa.parse(text, {
    delimiter: meta.delimiter,
    newline: meta.linebreak.at(-1),
  });
  for (const cells of data) cells.push(cells.pop().replace(/\r$/, ''));

  // A quotation mark that is not closed where it should be swallows the rows after it.
  refuseIfAny(errors.slice(0, 1).map(({ row }) => ({ code: 'broken_quotes', row: row + 1 })));
  return data;
}
