import { shiftJis } from '../../test/support/spreadsheets.js';
import { readTable } from './table.js';

const ROWS = [['日付', '売上'], [''], ['1月5日', '71,300'], ['1月7日', '64,820'], ['']];
const joined = (separator, newline = '\r\n') =>
  ROWS.map((cells) => cells.map((cell) => cell && `"${cell}"`).join(separator)).join(newline);

test.each([
  ['UTF-8', Buffer.from(joined(',', '\n'))],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${joined(',')}`)],
  ['Shift_JIS', shiftJis(joined(','))],
  ["Excel's Unicode text", Buffer.from(`\uFEFF${joined('\t')}`, 'utf16le')],
  ['mixed line ends', Buffer.from(joined('\t').replace('\r', '').replace('"71,300"', '71,300'))],
  ["an old Mac's line ends", Buffer.from(joined(',', '\r'))],
  ['semicolons', Buffer.from(joined(';'))],
  ['a declared separator', Buffer.from(`sep=~\r\n${joined('~')}`)],
])('reads %s, and keeps empty rows', (_, bytes) => {
  expect(readTable(new Uint8Array(bytes))).toEqual(ROWS);
});

test('refuses a quotation mark that would swallow the rows after it', () => {
  expect(() => readTable(Buffer.from('a,b\n1,2\n3,"4\n5,6\n'))).toThrow('broken_quotes in row 3');
});
