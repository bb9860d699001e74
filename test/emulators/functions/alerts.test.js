// From the operator's command, run far from Japan, to the feed on a driver's phone.

import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { currentAlerts } from '@andon/core/alerts/alertLine';
import { HOUR_MS, dateOf, plusDays } from '@andon/core/calendar';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { subscribeAlerts } from '../../../app/src/services/firebase/cloudAlerts';
import { japanTime } from '../../support/records.js';
import { db, documentsOf, newDriver, signedOutPhone } from './project.js';

const alerts = db.collection('alerts');
const NEXT_WEEK = plusDays(dateOf(Date.now()), 7);

let folder;
let unsubscribe;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'andon-operator-'));
});
beforeEach(() => db.recursiveDelete(alerts));
afterEach(() => unsubscribe?.());
afterEach(() => db.recursiveDelete(alerts));
afterAll(() => rm(folder, { recursive: true }));

async function operator(...args) {
  const env = { ...process.env, TZ: 'America/Los_Angeles', INIT_CWD: folder };
  const command = ['functions/src/operator/main.js', ...args];
  return (await promisify(execFile)(process.execPath, command, { env })).stdout;
}

async function load(...rows) {
  const lines = ['日付,開始,終了,種類,内容', ...rows.map((row) => `${NEXT_WEEK},${row}`)];
  await writeFile(join(folder, 'timetable.csv'), lines.join('\r\n'));
  return operator('load', 'timetable.csv');
}

// Returns a function that waits until the feed is as wanted.
function watchFeed({ firestore }) {
  let latest;
  let check;
  unsubscribe = subscribeAlerts(firestore, (feed) => {
    latest = feed;
    check?.();
  });
  return (isWanted) =>
    new Promise((resolve) => {
      check = () => latest && isWanted(latest) && resolve(latest);
      check();
    });
}

test('an alert and the weather reach a listening phone, and an ended alert leaves it', async () => {
  const feedWhere = watchFeed(await newDriver());
  const printed = await operator('add', 'rail', '山手線 運転見合わせ', '--high', '--area', '渋谷');
  await operator('weather', '雨');
  const [id] = printed.split(' ');

  const feed = await feedWhere(({ weather }) => weather);
  expect(feed).toEqual({
    confirmed: true,
    weather: { weather: 'rain', at: expect.any(Number) },
    alerts: [
      {
        id,
        kind: 'rail',
        text: '山手線 運転見合わせ',
        textEn: null,
        area: '渋谷',
        severity: 'high',
        startsAt: feed.alerts[0].expiresAt - HOUR_MS,
        expiresAt: expect.any(Number),
      },
    ],
  });
  expect(currentAlerts(feed.alerts, Date.now())).toHaveLength(1);
  expect(await operator('list')).toContain(printed);

  await operator('end', id);
  await feedWhere((next) => currentAlerts(next.alerts, Date.now()).length === 0);
  expect(await operator('list')).toMatch(/^Weather: rain since .+\nNo alerts\.\n$/);
});

test('a timetable loads whole or not at all, in Japan time, and only once', async () => {
  const dome = '21:00,22:00,イベント,東京ドーム 終演';
  await expect(load(dome, '24:30,25:30,バス,羽田 到着')).rejects.toThrow('Row 3: The kind "バス"');
  expect(await documentsOf(alerts)).toEqual([]);

  expect(await load(dome, '24:30,25:30,空港,羽田 到着')).toContain('Added 2;');
  const { docs } = await alerts.orderBy('startsAt').get();
  expect(docs[0].get('startsAt').toMillis()).toBe(japanTime(`${NEXT_WEEK} 21:00`));

  await operator('end', docs[0].id);
  expect(await load(dome, '24:30,26:00,空港,羽田 到着')).toContain('Added 0; 2 already there');
  const night = plusDays(NEXT_WEEK, 1);
  expect(await operator('list')).toBe(
    `Weather: not set\n${docs[1].id}  ${night} 00:30 to ${night} 02:00  low   airport  羽田 到着\n`,
  );
});

test.each([
  [['end', 'nothing'], 'There is no alert nothing.'],
  [['weather', 'fog'], 'The weather "fog" is not one of'],
  [['add', 'rain', '雨', '--start', '2020-01-01 10:00'], 'would have ended at 2020-01-01 11:00'],
  [['add', 'rain', 'two', 'words'], 'Usage: add'],
])('the command refuses %j', async (args, cause) => {
  const stderr = expect.stringContaining(cause);
  await expect(operator(...args)).rejects.toMatchObject({ code: 1, stderr });
});

test('the command runs the pool build', async () => {
  expect(await operator('build-pool')).toMatch(/^Tallies published: \d+;/);
});

test('a phone takes alerts typed in the console, but no malformed, past or far-off one', async () => {
  const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS);
  const typed = { kind: 'rain', text: '雨', severity: 'low' };
  const documents = {
    numbers: { startsAt: inHours(-1).getTime(), expiresAt: inHours(1).getTime() },
    timestamps: { expiresAt: inHours(100) },
    tonight: { startsAt: inHours(10), expiresAt: inHours(11) },
    expired: { startsAt: inHours(-2), expiresAt: inHours(-1) },
    farOff: { startsAt: inHours(100), expiresAt: inHours(101) },
    misspelt: { severity: 'hihg' },
    textless: { text: 7 },
    weather: { text: null, weather: 'fog' },
  };
  for (const [id, fields] of Object.entries(documents)) {
    await alerts.doc(id).set({ ...typed, startsAt: inHours(-1), expiresAt: inHours(1), ...fields });
  }
  const feed = await watchFeed(await newDriver())(({ confirmed }) => confirmed);
  expect(feed.alerts.map(({ id }) => id).sort()).toEqual(['numbers', 'timestamps', 'tonight']);
  expect(feed.weather).toBeNull();
});

test('an empty feed counts only while the server confirms it', async () => {
  const driver = await newDriver();
  const feedWhere = watchFeed(driver);
  await feedWhere(({ confirmed }) => confirmed);
  await disableNetwork(driver.firestore);
  await feedWhere(({ confirmed }) => !confirmed);
  await enableNetwork(driver.firestore);
  expect(await feedWhere(({ confirmed }) => confirmed)).toMatchObject({ alerts: [] });
});

test('a refused listener reports a failed feed', async () => {
  const feed = await watchFeed(signedOutPhone())(() => true);
  expect(feed).toEqual({ confirmed: false, alerts: [], weather: null });
});
