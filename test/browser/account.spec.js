// Signing in and out, moving to another phone, and deleting the account.

import { inventLogbook } from '../../dev/demo/logbook.js';
import { createDriver } from '../../dev/support/admin.js';
import { shiftLog } from '../support/records.js';
import { expect, newLogin, test } from './support/fixtures.js';

const SECRET = 'a-note-for-my-eyes-only';
const logs = [
  shiftLog({
    depart: '2026-03-10 08:00',
    minutes: 600,
    rides: [{ on: 5, off: 9, fareYen: 4320, note: SECRET }],
  }),
];

// The bytes of the browser's database files, read while the app is not running.
async function databaseBytes({ page }) {
  await page.goto(`${process.env.APP_URL}/metadata.json`);
  return page.evaluate(async function read(folder) {
    let text = '';
    for await (const entry of (folder ?? (await navigator.storage.getDirectory())).values()) {
      text += await (entry.kind === 'file' ? (await entry.getFile()).text() : read(entry));
    }
    return text;
  });
}

test('a refused sign-in says why and stays put, and a reset link can be sent', async ({
  admin,
  newPhone,
}) => {
  const login = newLogin();
  await createDriver(admin, { login });
  const phone = await newPhone();
  await phone.signIn({ ...login, password: 'not-the-password' });
  await expect(phone.text('The e-mail address or the password is wrong.')).toBeVisible();
  await phone.tap('Forgot password?');
  await expect(phone.text(/a link to reset its password is on its way/)).toBeVisible();
  const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = process.env;
  const { oobCodes } = await (
    await fetch(`http://${host}/emulator/v1/projects/${project}/oobCodes`)
  ).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email: login.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('sign-out waits for Return, and leaves nothing for the next account', async ({
  admin,
  newDriver,
}) => {
  const { phone } = await newDriver({ logs });
  expect(await databaseBytes(phone)).toContain(SECRET);
  await phone.visit();
  await phone.depart();
  await phone.menu('Settings');
  await phone.tap('Sign out');
  await expect(phone.text(/You cannot sign out during a shift/)).toBeVisible();
  await phone.menu('Home');
  await phone.returnToDepot();
  await phone.visit('settings');
  await phone.synced();
  await phone.tap('Sign out');
  await phone.answer('Sign out');

  const login = newLogin();
  await createDriver(admin, { login });
  await phone.signIn(login);
  await expect(phone.text('No shifts yet — press Depart')).toBeVisible();
  await phone.synced();
  expect(await phone.storedTrack()).toBe('[]');
  expect(await databaseBytes(phone)).not.toContain(SECRET);
});

test('records that never reached the cloud outlive a sign-out', async ({ newDriver }) => {
  const { phone, login, stored } = await newDriver();
  const reconnect = await phone.cutOffFirebase();
  await phone.depart();
  await phone.returnToDepot();
  await phone.visit('settings');
  await phone.tap('Sign out');
  await expect(phone.text(/^2 records have not reached the cloud/)).toBeVisible();
  await phone.answer('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.visit();
  await reconnect();
  await phone.signIn(login);
  await expect.poll(() => stored('shifts')).toMatchObject([{ status: 'closed' }]);
});

test('a returning driver whose profile cannot be fetched gets no Setup, and can work', async ({
  admin,
  newPhone,
}) => {
  const login = newLogin();
  await createDriver(admin, { login, profile: { dailyGoalYen: 81_000 } });
  const phone = await newPhone();
  const reconnect = await phone.cutOffFirebase({ except: process.env.FIREBASE_AUTH_EMULATOR_HOST });
  await phone.signIn(login);
  await expect(phone.text('Your logbook could not be fetched yet')).toBeVisible();
  await phone.tap('Start working now');
  await phone.depart();
  await reconnect();
  await expect(phone.text('¥81,000')).toBeVisible({ timeout: 90_000 });
  await expect(phone.button('Passenger on')).toBeVisible();
});

test('a 503 from Auth erases nothing, and a lost session only asks for the password', async ({
  newDriver,
}) => {
  const { phone, login, stored } = await newDriver({ logs });
  const isAuth = (url) => url.host === process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const headers = { 'access-control-allow-origin': '*' };
  await phone.context.route(isAuth, (route) =>
    route.fulfill({ status: 503, headers, json: { error: { message: 'UNAVAILABLE' } } }),
  );
  await phone.visit();
  await phone.depart();
  await expect.poll(() => stored('shifts')).toHaveLength(2);

  await phone.context.unroute(isAuth);
  await phone.page.evaluate(() =>
    localStorage.removeItem(
      Object.keys(localStorage).find((key) => key.startsWith('firebase:authUser')),
    ),
  );
  await phone.visit();
  await phone.board();
  await phone.tap(/Sign in again/);
  await phone.fill({ Password: login.password });
  await phone.tap('Sign in');
  await expect.poll(() => stored('rides')).toHaveLength(2);
});

test('a new phone can depart while it restores, and goes on after an interruption', async ({
  admin,
  newPhone,
}) => {
  const login = newLogin();
  const past = inventLogbook({ days: 240, now: Date.now() });
  await createDriver(admin, { login, logs: past });
  const phone = await newPhone();
  await phone.signIn(login);
  await expect(
    phone.page.getByRole('progressbar', { name: 'Restoring your logbook' }),
  ).toBeVisible();
  await phone.tap('Depart');
  await expect(phone.button('Passenger on')).toBeVisible();
  await phone.visit();
  await phone.synced();
  await phone.visit('settings/import-export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  const exported = String(Buffer.concat(await (await download.createReadStream()).toArray()));
  const missing = past.flatMap((log) => log.rides).filter(({ id }) => !exported.includes(`${id},`));
  expect(missing).toEqual([]);
});

test('a shift moves to a second phone midway', async ({ newDriver, newPhone }) => {
  const { phone, login } = await newDriver();
  await phone.depart();
  await phone.board();
  await phone.synced();
  const second = await newPhone();
  await second.signIn(login);
  await expect(second.text('Another phone is recording this shift.')).toBeVisible();
  expect(await second.page.evaluate(() => window.isTracking())).toBe(false);
  await second.press('Continue on this phone');
  await phone.page.waitForFunction(() => !window.isTracking());
  await second.press('Passenger off');
  await second.keys('1500');
  await second.press('Save');
  await second.returnToDepot();
  await expect(phone.button('Depart')).toBeVisible();
  await expect(phone.text('¥1,500 / ¥60,000')).toBeVisible();
});

for (const place of ['Settings', 'the web address, signed out']) {
  test(`the account is deleted from ${place}`, async ({ admin, newDriver, newPhone }) => {
    const { phone: own, login, uid, stored } = await newDriver({ logs });
    const phone = place === 'Settings' ? own : await newPhone();
    if (phone === own) {
      await phone.depart();
      await phone.menu('Settings');
      await phone.tap('Delete account');
    } else {
      await phone.visit('delete-account');
      await phone.fill({ 'E-mail': login.email });
    }
    await phone.fill({ Password: login.password });
    await phone.tap('Delete account');
    await phone.answer('Delete everything');
    await expect(phone.text('Your account and its records have been deleted.')).toBeVisible({
      timeout: 60_000,
    });
    expect(await stored('rides')).toEqual([]);
    await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    if (phone === own) expect(await phone.storedTrack()).toBe('[]');
    expect(await databaseBytes(phone)).not.toContain(SECRET);
  });
}
