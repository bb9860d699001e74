// Files as Japanese Excel saves them.

import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

export const shiftJis = (text) =>
  Uint8Array.from(Encoding.convert(Encoding.stringToCode(text), { from: 'UNICODE', to: 'SJIS' }));

// What Excel shows for a cell of a CSV file, which is also what it saves.
function asShown(cell) {
  if (/^-?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(cell)) {
    const number = Number(cell);
    return Math.abs(number) < 1e11 ? Number(number.toPrecision(10)) : number.toExponential(5);
  }
  if (/^[=+\-@]/.test(cell)) return '#NAME?';
  return cell
    .replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, '$1/$2/$3')
    .replace(/^(\d\d?)[/-](\d\d?)$/, '$1月$2日')
    .replace(/^0(\d:\d\d)$/, '$1');
}

export const resavedByExcel = (csv) =>
  shiftJis(Papa.unparse(Papa.parse(csv).data.map((cells) => cells.map(asShown))));
