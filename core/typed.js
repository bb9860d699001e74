// Numbers and times as people type them, in a form or a spreadsheet. Unreadable text gives NaN.

// NFKC turns full-width digits and signs into plain ones.
export const plain = (text) => text.normalize('NFKC').trim();

// A column's heading, whatever its letter case and spacing.
export const headingKey = (text) =>
  plain(text)
    .toLowerCase()
    .replace(/[\s_-]/g, '');

// Shift_JIS decodes its yen sign as a backslash. A receipt closes an amount with a dash: ¥500-.
const AMOUNT =
  /^(?:[¥\\]|JP[Y¥])?\s*(-?(?:[1-9]\d{0,2}(?:[, ]\d{3})+|\d+)(?:\.\d+)?)\s*(?:[円¥%-]|yen|JPY)?$/i;

export function parseAmount(text) {
  const digits = AMOUNT.exec(plain(text))?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/[, ]/g, ''));
}

const CLOCK = /^(\d{1,2})(?:[:時]([0-5]?\d)分?(?::[0-5]\d(?:\.\d+)?|[0-5]?\d秒)?|([0-5]\d)|時)$/;
const MORNING = /^(?:午前|AM)\s*|\s*A\.?M\.?$/i;
const AFTERNOON = /^(?:午後|PM)\s*|\s*P\.?M\.?$/i;
const NEXT_DAY = /^翌日?\s*/;

// Minutes after midnight. The trade writes 25:30 for 01:30 on the next day; a keypad gives 2530.
export function parseClockMinutes(text) {
  const typed = plain(text);
  const mark = [MORNING, AFTERNOON, NEXT_DAY].find((pattern) => pattern.test(typed));
  const [, hours, minutes, keypadMinutes] = CLOCK.exec(typed.replace(mark ?? '', '')) ?? [];
  const at = (hour) => hour * 60 + Number(minutes ?? keypadMinutes ?? 0);

  if (!mark) return hours < 48 ? at(hours) : NaN;
  if (mark === NEXT_DAY) return hours < 24 ? at(Number(hours) + 24) : NaN;
  return hours <= 12 ? at((hours % 12) + (mark === AFTERNOON ? 12 : 0)) : NaN;
}
