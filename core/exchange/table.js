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

  // Empty lines would mislead the guess.
  const delimiter =
    declared ?? Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
  const { data, errors } = Papa.parse(text, { delimiter });

  // A quotation mark that is not closed where it should be swallows the rows after it.
  refuseIfAny(errors.slice(0, 1).map(({ row }) => ({ code: 'broken_quotes', row: row + 1 })));
  return data;
}
