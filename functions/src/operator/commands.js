// What the operator can do. Each command checks its input before it connects, and returns the text
// to print.

import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { WEATHER_LASTS_MS } from '@andon/core/alerts/alertLine';
import { ALERT_KINDS } from '@andon/core/alerts/feed';
import { HOUR_MS, clockOf, dateOf } from '@andon/core/calendar';
import { WEATHERS } from '@andon/core/vocabulary';
import { addAlert, endAlert, listFeed, loadAlerts, setWeather } from '../alerts.js';
import { buildPool } from '../pool/build.js';
import { readTimetable } from './timetable.js';
import { readAlert, readStart, readWord } from './typedAlert.js';

const TEXT = { type: 'string' };

const moment = (instant) => `${dateOf(instant)} ${clockOf(instant)}`;

const describe = ({ id, startsAt, expiresAt, severity, kind, area, text, textEn }) =>
  [
    id,
    `${moment(startsAt)} to ${moment(expiresAt)}`,
    severity.padEnd(4),
    kind.padEnd(7),
    area && `[${area}]`,
    text,
    textEn && `(${textEn})`,
  ]
    .filter(Boolean)
    .join('  ');

const add = {
  usage: `${ALERT_KINDS.join('|')} TEXT [--high] [--area AREA] [--en TEXT] [--start TIME] [--end TIME]`,
  summary: 'Publishes an alert: from now and for an hour, unless told otherwise.',
  arguments: 2,
  options: { high: { type: 'boolean' }, area: TEXT, en: TEXT, start: TEXT, end: TEXT },
  async run({ connect, now, options }, kind, text) {
    const date = dateOf(now);
    const { high, area, en: textEn, start = clockOf(now) } = options;
    const end = options.end ?? moment(readStart({ date, start }).instant + HOUR_MS);
    const severity = high ? 'high' : 'low';
    const alert = readAlert({ kind, text, textEn, area, severity, date, start, end });
    if (alert.expiresAt <= now) {
      throw new Error(`That alert would have ended at ${moment(alert.expiresAt)}. Give a date.`);
    }
    return describe({ id: await addAlert(connect(), alert), ...alert });
  },
};

const list = {
  usage: '',
  summary: 'Shows the weather, and the alerts that are live or still to come.',
  arguments: 0,
  async run({ connect, now }) {
    const { alerts, weather } = await listFeed(connect(), now);
    const lines = alerts.sort((a, b) => a.startsAt - b.startsAt).map(describe);
    return [
      `Weather: ${weather ? `${weather.weather} since ${moment(weather.at)}` : 'not set'}`,
      lines.join('\n') || 'No alerts.',
    ].join('\n');
  },
};

const end = {
  usage: 'ID',
  summary: 'Takes an alert off every phone now.',
  arguments: 1,
  async run({ connect, now }, id) {
    if (!(await endAlert(connect(), id, now))) throw new Error(`There is no alert ${id}.`);
    return `Ended ${id}.`;
  },
};

const load = {
  usage: 'FILE.csv [--check]',
  summary: 'Publishes a timetable of alerts, all or nothing. --check only shows how it reads.',
  arguments: 1,
  options: { check: { type: 'boolean' } },
  async run({ connect, now, options }, file) {
    // npm runs this in functions/, and says in INIT_CWD where the operator typed it.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', file));
    const { alerts, unusedColumns } = readTimetable(bytes);
    const notes = unusedColumns.map((heading) => `The column "${heading}" is not used.`);
    if (options.check) return [...alerts.map(describe), ...notes].join('\n');

    const coming = alerts.filter((alert) => alert.expiresAt > now);
    if (coming.length === 0) throw new Error('Every alert in this timetable is already over.');
    const added = await loadAlerts(connect(), coming);
    const known = coming.length - added;
    const over = alerts.length - coming.length;
    return [`Added ${added}; ${known} already there; ${over} already over.`, ...notes].join('\n');
  },
};

const weather = {
  usage: WEATHERS.join('|'),
  summary: 'Sets the weather for the next six hours.',
  arguments: 1,
  async run({ connect, now }, word) {
    const current = readWord('weather', WEATHERS, word);
    await setWeather(connect(), current, now);
    return `Weather: ${current} until ${moment(now + WEATHER_LASTS_MS)}`;
  },
};

const build = {
  usage: '',
  summary: 'Runs the pool build without waiting for its schedule.',
  arguments: 0,
  async run({ connect, now }) {
    const { aged, published, packs } = await buildPool(connect(), now);
    return `Tallies published: ${published}; moved or expired: ${aged}; packs written: ${packs}.`;
  },
};

export const commands = { add, list, end, load, weather, 'build-pool': build };
