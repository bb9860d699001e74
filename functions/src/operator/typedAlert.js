// An alert as the operator types it, in a command or a row of a timetable, in Japanese or English.
// What cannot be read throws an error that names the cause.

import { ALERT_KINDS, SEVERITIES, alertSchema } from '@andon/core/alerts/feed';
import { DAY_MS, instantOn } from '@andon/core/calendar';
import { parseDate } from '@andon/core/exchange/dates';
import { parseClockMinutes, plain } from '@andon/core/typed';
import * as v from 'valibot';

const JAPANESE = {
  rain: ['雨', '降雨'],
  rail: ['鉄道', '電車', '運休'],
  event: ['イベント', '催し'],
  airport: ['空港'],
  low: ['低', '通常'],
  high: ['高', '重要'],
  clear: ['晴れ', '晴'],
  cloudy: ['曇り', '曇'],
  snow: ['雪'],
};

export function readWord(what, choices, text) {
  const word = plain(text).toLowerCase();
  const choice = choices.find((code) => code === word || JAPANESE[code].includes(word));
  if (choice) return choice;
  const known = choices.map((code) => `${code} (${JAPANESE[code][0]})`).join(', ');
  throw new Error(`The ${what} "${text}" is not one of: ${known}.`);
}

const DATE_THEN_CLOCK = /^(?:(.+)(?:\s+|(?<=\d)T|(?<=[日)])))?(\S+?)(?:\+09:?00)?$/;

// A clock time, on its own date if it names one and otherwise on `dateText`.
function readTime(what, text, dateText) {
  const [, written = dateText, clock = ''] = DATE_THEN_CLOCK.exec(plain(text)) ?? [];
  const minutes = parseClockMinutes(clock);
  if (Number.isNaN(minutes)) throw new Error(`The ${what} "${text}" is not a time like 21:00.`);
  const date = parseDate(written);
  if (!date) throw new Error(`The date "${written}" is unclear. Write it like 2027-01-31.`);
  return { date, instant: instantOn(date, minutes) };
}

export const readStart = ({ date = '', start }) => readTime('start', start, date);

// 23:30 to 00:30 ends on the next day. 21:00 to 20:30 is far more likely a slip than a whole day.
function readEnd(text, start) {
  const { instant } = readTime('end', text, start.date);
  if (instant > start.instant) return instant;
  const overnightMs = instant + DAY_MS - start.instant;
  if (overnightMs > 0 && overnightMs <= DAY_MS / 2) return instant + DAY_MS;
  throw new Error(`The end "${text}" is not after the start. Give its date if it is a later day.`);
}

const oneLine = (text = '') => text.replace(/\s*[\r\n]\s*/g, ' ');

export function readAlert(typed) {
  const start = readStart(typed);
  const { success, output, issues } = v.safeParse(alertSchema, {
    kind: readWord('kind', ALERT_KINDS, typed.kind),
    text: oneLine(typed.text),
    textEn: oneLine(typed.textEn),
    area: oneLine(typed.area),
    severity: readWord('severity', SEVERITIES, typed.severity || 'low'),
    startsAt: start.instant,
    expiresAt: readEnd(typed.end, start),
  });
  if (success) return output;
  const [issue] = issues;
  const fault = issue.type === 'non_empty' ? 'empty' : `over ${issue.requirement} characters long`;
  throw new Error(`The ${v.getDotPath(issue)} is ${fault}.`);
}
