// Fills the emulators with a demo driver, a pool from invented drivers, and a live alert feed.

import { HOUR_MS } from '@andon/core/calendar';
import { poolSampleOf } from '@andon/core/pool/samples';
import { addAlert, setWeather } from '../../functions/src/alerts.js';
import { buildPool } from '../../functions/src/pool/build.js';
import { acceptBatch } from '../../functions/src/pool/upload.js';
import { DEMO_LOGIN } from '../public/demoLogin.js';
import { createDriver } from '../support/admin.js';
import { inventLogbook } from './logbook.js';

const FOURTEEN_MONTHS = 427;
const POOL_CONTRIBUTORS = 5;

export const hasDemoDriver = async ({ auth }) =>
  (await auth.getUsers([{ email: DEMO_LOGIN.email }])).users.length > 0;

export const seedDemoDriver = (admin, now, login = DEMO_LOGIN) =>
  createDriver(admin, {
    login,
    profile: { dailyGoalYen: 70_000, payBeforeTax: true, carNumber: '1234' },
    logs: inventLogbook({ days: FOURTEEN_MONTHS, now }),
  });

// Every contributor sends the same rides, so that all of them pass the five-driver threshold.
export async function seedPool({ db }, now) {
  const samples = inventLogbook({ days: 5, now, seed: 2 }).flatMap(({ shift, rides }) =>
    rides.map((ride) => poolSampleOf(ride, shift)),
  );
  for (let n = 0; n < POOL_CONTRIBUTORS; n += 1) {
    await acceptBatch(db, `pool-contributor-${n}`, { samples }, now);
  }
  await buildPool(db, now);
}

export async function seedAlerts({ db }, now) {
  await db.recursiveDelete(db.collection('alerts'));
  await setWeather(db, 'cloudy', now);
  await addAlert(db, {
    kind: 'event',
    severity: 'low',
    area: '水道橋',
    text: '東京ドーム まもなく終演',
    textEn: 'Tokyo Dome lets out soon',
    startsAt: now,
    expiresAt: now + HOUR_MS,
  });
}
