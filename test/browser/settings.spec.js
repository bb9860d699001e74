// Settings that change what the dashboard shows.

import { japanTime } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test("a region's fare table starts from a preset, takes the driver's figures, and prices the next ride", async ({
  newDriver,
}) => {
  const { phone, stored } = await newDriver({ at: japanTime('2026-03-10 14:00') });
  await phone.menu('Settings');
  await phone.choice('Tama').click();
  await phone.tap(/^Tama fare table/);
  await expect(phone.figure('2 km at 14:00', '¥900')).toBeVisible();
  await phone.choice('North Tama, 2026').click();
  await expect(phone.figure('2 km at 14:00', '¥1,000')).toBeVisible();
  await phone.fill({ 'Base fare (¥)': '605', From: 'late' });
  await phone.tap('Save');
  await expect(phone.text('Enter a multiple of 10, from 0 to 10,000.')).toBeVisible();
  await expect(phone.text('Enter a time such as 08:30 or 0830.')).toBeVisible();
  await phone.fill({ 'Base fare (¥)': '600', From: '2300' });
  await phone.tap('Save');
  await expect
    .poll(() => stored('fareTables'))
    .toMatchObject([{ id: 'tama', baseYen: 600, stepM: 211, nightStart: '23:00' }]);

  await phone.menu('Home');
  await phone.depart();
  await phone.ride(500);
  await expect(phone.choice('Fare ¥600')).toBeVisible();
});

test('a chosen theme wins over the system, and reaches a second phone', async ({
  newDriver,
  newPhone,
}) => {
  const { phone, login } = await newDriver({ colorScheme: 'light' });
  await expect(phone.text('¥60,000')).toHaveCSS('color', 'rgb(20, 28, 43)');
  await phone.menu('Settings');
  await phone.choice('Dark').click();
  const second = await newPhone({ colorScheme: 'light' });
  await second.signIn(login);
  await expect(second.text('¥60,000')).toHaveCSS('color', 'rgb(233, 238, 246)');
});

test("the driver's name and car head the next report, and the work pattern sets the limit", async ({
  newDriver,
}) => {
  const { phone } = await newDriver();
  await phone.visit('settings/driver');
  await phone.fill({ Driver: 'x'.repeat(61), 'Car number': '507' });
  await phone.choice('Day or night shifts').click();
  await phone.tap('Save');
  await expect(phone.text('Use 60 characters at most.')).toBeVisible();
  await phone.fill({ Driver: 'Driver 12' });
  await phone.tap('Save');
  await phone.depart();
  await expect(phone.text(/ \/ 13:00$/)).toBeVisible();
  await phone.press('Report');
  await expect(phone.text(/^Driver: Driver 12 · Car number: 507/)).toBeVisible();
});
