// Reads the number in one cell. Each reader returns the value, or an Unreadable that says why not.

import { parseAmount, plain } from '../typed.js';

export class Unreadable {
  constructor(code) {
    this.code = code;
  }
}

// 1.000 is one yen or a thousand, depending on who saved the file.
const NOT_WHOLE = /%|\.\d{3}(?!\d)/;

const wholeNumber = (code) => (text) => {
  const number = parseAmount(text);
  return Number.isInteger(number) && !NOT_WHOLE.test(plain(text)) ? number : new Unreadable(code);
};

export const readYen = wholeNumber('bad_amount');

export const readCount = (text) => wholeNumber('bad_number')(text.replace(/[回件組本人名]$/, ''));

// From kilometres, with a decimal point or a decimal comma.
export function readMetres(text) {
  const digits = plain(text).replace(/\s*(km|キロ)$/i, '');
  const km = parseAmount(digits.replace(/^(\d+),(\d\d?)$/, '$1.$2'));
  return Number.isNaN(km) ? new Unreadable('bad_number') : Math.round(km * 1000);
}
