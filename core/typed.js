// Numbers and times as people type them, in a form or a spreadsheet. Unreadable text gives NaN.

// NFKC turns full-width digits and signs into plain ones.
export const plain = (text) => text.normalize('NFKC').trim();

// Shift_JIS decodes its yen sign as a backslash.
const AMOUNT = /^[¥\\]?\s*(-?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?)\s*[円%]?$/;

export function parseAmount(text) {
  const digits = AMOUNT.exec(plain(text))?.[1];
  return digits === undefined ? NaN : Number(digits.replaceAll(',', ''));
}

const CLOCK = /^(\d{1,2})(?:[:時]([0-5]?\d)分?(?::[0-5]\d|[0-5]?\d秒)?|([0-5]\d))$/;

// Minutes after midnight. The trade writes 25:30 for 01:30 on the next day; a keypad gives 2530.
export function parseClockMinutes(text) {
  const [, hours, minutes, keypadMinutes] = CLOCK.exec(plain(text)) ?? [];
  return hours < 48 ? hours * 60 + Number(minutes ?? keypadMinutes) : NaN;
}
