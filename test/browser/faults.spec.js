// Faults that the driver sees: each gives a plain message and a way on.

import { FieldValue } from 'firebase-admin/firestore';
import { shiftLog } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('on a full disk a press does not look saved, and works when tried again', async ({
  newDriver,
}) => {
  const { phone, stored } = await newDriver();
  await phone.depart();
  await phone.synced();
  const [database] = phone.page.workers();
  await database.evaluate(() => {
    const { prototype } = self.FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.freeSpace = () => void (prototype.write = write);
    prototype.write = () => {
      throw new DOMException('No space available for this operation', 'QuotaExceededError');
    };
  });
  await phone.press('Passenger on');
  await phone.press('Cruising');
  await expect(phone.page.getByRole('alert')).toContainText(
    "Not saved. The phone's storage is full.",
  );
  await expect(phone.text('Vacant')).toBeVisible();

  await database.evaluate(() => self.freeSpace());
  await phone.board();
  await expect(phone.page.getByRole('alert')).toBeHidden();
  await expect.poll(() => stored('rides')).toMatchObject([{ method: 'stand' }]);
  await phone.visit();
  await expect(phone.button('Undo: Passenger on')).toBeVisible();
  // expo-sqlite's worker also prints the browser's refusal.
  expect(new Set(phone.errors.splice(0))).toEqual(
    new Set(['No space available for this operation']),
  );
});

test('a malformed record from the server is set aside, and the others still arrive', async ({
  admin,
  newDriver,
}) => {
  const { phone, uid } = await newDriver();
  const { shift, rides } = shiftLog({
    depart: '2026-03-10 08:00',
    minutes: 600,
    userId: uid,
    rides: [{ on: 5, off: 9, fareYen: 'free' }],
  });
  const version = { editedAt: 1, deviceId: 'other', updatedAt: FieldValue.serverTimestamp() };
  await admin.db.doc(`users/${uid}/rides/${rides[0].id}`).set({ ...rides[0], ...version });
  await admin.db.doc(`users/${uid}/shifts/${shift.id}`).set({ ...shift, ...version });
  await phone.tap('Some records could not be read');
  await expect(phone.text(/^1 record in the cloud could not be read/)).toBeVisible();
  await phone.answer('Close');
  await phone.tap('History');
  await expect(phone.button(/^Tue 10 Mar .* ¥0$/)).toBeVisible();
});

test('a write that the server refuses shows on the badge, and is sent again at the next launch', async ({
  newDriver,
}) => {
  const { phone, stored } = await newDriver();
  // Spoilt on its way, so that the real rules refuse it.
  const writes = /Firestore\/Write\/channel/;
  await phone.context.route(writes, (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll('%22active%22', '%22spoilt%22'),
    }),
  );
  await phone.depart();
  await phone.tap('1 record could not be synced');
  await expect(phone.text(/^These records are safe on this phone/)).toBeVisible();
  await phone.answer('Close');
  await phone.board();

  await phone.context.unroute(writes);
  await phone.visit();
  await phone.synced();
  expect(await stored('shifts')).toMatchObject([{ status: 'active' }]);
});

test('a crash inside one screen stays there, and the four buttons go on', async ({ newDriver }) => {
  const { phone } = await newDriver();
  // Only the charts take a logarithm.
  await phone.page.evaluate(() => {
    const { log10 } = Math;
    window.mend = () => void (Math.log10 = log10);
    Math.log10 = null;
  });
  await phone.tap('Progress');
  await expect(phone.text('This part of the app stopped working.')).toBeVisible();
  await phone.menu('Home');
  await phone.depart();
  await phone.menu('Progress');
  await expect(phone.button('Try again')).toBeVisible();
  await phone.page.evaluate(() => window.mend());
  await phone.tap('Try again');
  await expect(phone.text('Weekly results')).toBeVisible();
  expect(phone.errors.splice(0).join()).toContain('log10');
});

test('a second tab says that the logbook is open in another', async ({ newDriver }) => {
  const { phone } = await newDriver();
  const tab = await phone.context.newPage();
  await tab.goto(process.env.APP_URL);
  await expect(tab.getByText('It is open in another tab.')).toBeVisible();
  await phone.page.close();
  await tab.getByRole('button', { name: 'Try again' }).click();
  await expect(tab.getByRole('button', { name: 'Depart' })).toBeVisible();
});
