// How each kind of value is written into the export's cells and read back. Every form survives
// being opened and saved by Excel, which would round a long number and drop a time's seconds.

import { dateOf, instantOn, startOfDate, wallClock } from '../../calendar.js';
import { plain } from '../../typed.js';
import { parseDate } from '../dates.js';
import { parseZonedInstant, readTime } from '../times.js';
import { Unreadable, readCount, readMetres, readYen } from '../values.js';
import { codeOfWord } from '../words.js';

// `empty` is the value that an empty cell stands for.
const codec = (empty, write, read) => ({
  write: (value, language) => (value === empty ? '' : write(value, language)),
  read: (cell) => (cell.trim() === '' ? empty : read(cell)),
});

export const yen = codec(0, String, readYen);
export const count = codec(0, String, readCount);
export const optionalCount = codec(null, String, readCount);
export const kilometres = codec(0, (metres) => String(metres / 1000), readMetres);

export const degrees = codec(null, String, (cell) => {
  const number = Number(plain(cell));
  return Number.isFinite(number) ? number : new Unreadable('bad_number');
});

const writeInstant = (at) =>
  wallClock(at)
    .toISOString()
    .replace(/(\.000)?Z/, '+09:00');

// A time that the driver retyped, such as 2026/1/5 8:12, is Japan time too.
function readInstant(cell) {
  const exact = parseZonedInstant(plain(cell));
  if (!Number.isNaN(exact)) return exact;
  const { dateText = '', minutes } = readTime(cell);
  const date = parseDate(dateText);
  return date ? instantOn(date, minutes) : new Unreadable('bad_value');
}

export const instant = codec(null, writeInstant, readInstant);

export const midnight = codec(
  null,
  (date) => writeInstant(startOfDate(date)),
  (cell) => {
    const at = readInstant(cell);
    return at instanceof Unreadable ? at : dateOf(at);
  },
);

export const wordIn = ([en, ja], language) => (language === 'ja' ? ja : en);

export const oneOf = (words) =>
  codec(
    null,
    (code, language) => (code in words ? wordIn(words[code], language) : code),
    (cell) => codeOfWord(words, cell) ?? new Unreadable('bad_value'),
  );

export const flag = codec(
  false,
  () => '1',
  (cell) => ({ 0: false, 1: true })[readCount(cell)] ?? new Unreadable('bad_value'),
);

export const idList = codec(
  null,
  (ids) => `[${ids.join(' ')}]`,
  (cell) => plain(cell).match(/[^\s[\]]+/g) ?? [],
);

// An apostrophe goes before what Excel would run as a formula (Japanese Excel takes full-width
// signs too) or turn into a number or a date, and before an apostrophe, so that one always comes off.
const FORMULA = /^\s*[=+\-@＝＋－＠]|^['\t\r\n]/;
const NUMBER_OR_DATE = /^(?![1-9]\d{0,10}$)[\s¥\\(.]*\d[\d\s.,:/%)eE+年月日時分-]*$/;

// Control characters and halves of an emoji cannot go into a text file. They are spelled as in
// Excel's own files: _x0007_.
// eslint-disable-next-line no-control-regex
const UNWRITABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff]|_(?=x[0-9A-F]{4})/gu;
const SPELLED = /_x([0-9A-F]{4})_/g;
const spell = (unit) => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

export const text = {
  write: (value) =>
    (FORMULA.test(value) || NUMBER_OR_DATE.test(value) ? "'" : '') +
    value.replace(UNWRITABLE, spell),
  read: (cell) =>
    cell.replace(/^'/, '').replace(SPELLED, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
};

// An id, a cell or a clock time: text in which spaces and full-width forms mean nothing.
export const code = codec(null, text.write, (cell) => text.read(plain(cell)));
