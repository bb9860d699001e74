// The period that a title such as 2026年1月 売上表 names.

import { plain } from '../../typed.js';
import { parseDate } from '../dates.js';

// A remark, or the date on which the file was made, says nothing about the rows.
const NOT_A_TITLE = /^[※*]|出力|印刷|作成|更新|発行|現在|export|print|generat|creat|updat|as of/i;

const YEAR = String.raw`(?:\b(?:19|20)\d\d|(?:令和|平成|\b[RH])\s*(?:元|\d\d?))`;
const MONTH_NAME = String.raw`\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?`;

// A pattern, how to complete its match to a date, and how much of that date the title gave.
const PERIODS = [
  [String.raw`${YEAR}\s*(?:年\s*\d+\s*月\s*\d+\s*日|[/.-]\d+[/.-]\d+)`, (day) => day, 10],
  [String.raw`(?:\d+ ${MONTH_NAME}|${MONTH_NAME} \d+,?) ${YEAR}`, (day) => day, 10],
  [String.raw`${YEAR}\s*(?:年\s*\d+\s*月|[/.-]\d\d?\b)`, (month) => `${month} 1`, 7],
  [`${MONTH_NAME},? ${YEAR}`, (month) => `1 ${month}`, 7],
  [String.raw`${YEAR}\s*年`, (year) => `${year}1月1日`, 4],
].map(([pattern, ...rest]) => [new RegExp(pattern, 'i'), ...rest]);

// 'YYYY-MM-DD', 'YYYY-MM', 'YYYY' or null.
export function periodOfTitle(cells) {
  const title = plain(cells.join(' '));
  if (NOT_A_TITLE.test(title)) return null;
  for (const [pattern, complete, length] of PERIODS) {
    const [found] = pattern.exec(title) ?? [];
    const date = found && parseDate(complete(found));
    if (date) return date.slice(0, length);
  }
  return null;
}
