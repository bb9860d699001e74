// Recording a shift. A number in a title is that of the specification's acceptance check.

import { japanTime } from '../support/records.js';
import { expect, newLogin, test } from './support/fixtures.js';

const AFTERNOON = japanTime('2026-03-10 14:00');

test('1: a new driver signs up, sets up and records a shift with four buttons', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const { email, password } = newLogin();
  await expect(phone.text(/Operate the app only while stopped/)).toBeVisible();
  await phone.tap('Sign up');
  await phone.fill({ 'E-mail': email, Password: password });
  await phone.tap('Create account');
  await phone.fill({ 'Daily goal (¥)': '５０,０００', 'Pay rate (%)': '58' });
  await phone.tap('Save');
  await expect(phone.text('No shifts yet — press Depart')).toBeVisible();
  await expect(phone.text('¥50,000')).toBeVisible();

  await phone.setClock(AFTERNOON);
  await phone.depart();
  await phone.ride(3000, 'Taxi stand');
  await phone.press('Save');
  await phone.returnToDepot();

  await expect(
    phone.button(/^1 Taxi stand · 3\.0 km · Cash ¥1,300 14:00 Minato, .+ 14:05 \w+, /),
  ).toBeVisible();
  await expect(phone.button(/^Depart Tue 10 Mar · Minato.* 14:00$/)).toBeVisible();
  await expect(phone.button(/^Return Tue 10 Mar · .* 14:0\d$/)).toBeVisible();
  await expect(phone.figure('Rides', 1)).toBeVisible();
});

test('2: 2,000 m costs ¥900 at 14:00 and ¥1,080 at 23:00', async ({ newDriver }) => {
  const { phone } = await newDriver({ at: AFTERNOON });
  await phone.depart();
  await phone.ride(2000);
  await expect(phone.choice('Fare ¥900')).toBeVisible();
  await phone.press('Save');
  await phone.setClock(japanTime('2026-03-10 23:00'));
  await phone.drive(0);
  await phone.ride(2000);
  await expect(phone.choice('Fare ¥1,080')).toBeVisible();

  await test.step("the meter's own reading is one more tap", async () => {
    await phone.choice('¥1,100').click();
    await phone.press('Save');
    await expect(phone.text('¥2,000 / ¥60,000')).toBeVisible();
  });
});

test('3 and 4: a corrected fare, a pickup fee in revenue, and a toll outside it', async ({
  newDriver,
}) => {
  const { phone, stored } = await newDriver({ at: AFTERNOON });
  await phone.depart();
  await phone.ride(2000, 'App dispatch');
  await phone.keys('950');
  await phone.choice('Pickup fee ¥0').click();
  await phone.keys(['4', '00']);
  await phone.choice('Tolls ¥0').click();
  await phone.keys('720');
  await phone.choice('Card').click();
  await phone.press('Save');
  await expect
    .poll(() => stored('rides'))
    .toMatchObject([{ fareYen: 950, computedFareYen: 900, pickupFeeYen: 400, tollYen: 720 }]);

  await phone.press('Report');
  await expect(phone.button(/Card ¥950 .* Pickup fee ¥400 Tolls ¥720/)).toBeVisible();
  await expect(phone.figure('Revenue', '¥1,350')).toBeVisible();
  await expect(phone.figure('Tolls, not in revenue', '¥720')).toBeVisible();

  await test.step('the next ride of that method starts from them, unless it is skipped', async () => {
    await phone.tap('Back');
    await phone.ride(2000, 'App dispatch');
    await expect(phone.choice('Pickup fee ¥400')).toBeVisible();
    await expect(phone.choice('Card')).toBeChecked();
    await phone.press('Skip');
    await phone.press('Report');
    await expect(phone.button(/^2 App dispatch · 2\.0 km ¥900 .* Needs review$/)).toBeVisible();
  });
});

test('6: nothing is tracked after Return', async ({ newDriver }) => {
  const { phone } = await newDriver();
  await phone.depart();
  await phone.drive(1000);
  await expect.poll(async () => (await phone.storedTrack()).length).toBeGreaterThan(1000);
  await phone.returnToDepot();
  await phone.page.waitForFunction(() => !window.isTracking());
  const atReturn = await phone.storedTrack();
  await phone.drive(6000);
  await phone.page.reload();
  await expect(phone.figure('Distance', '1.0 km')).toBeVisible();
  await phone.drive(1000);
  expect(await phone.storedTrack()).toBe(atReturn);
});

test('7: with location denied, a ride is saved without place and the keypad opens empty', async ({
  newDriver,
}) => {
  const { phone, stored } = await newDriver({ realLocation: true, permissions: [] });
  await phone.press('Depart');
  await expect(phone.button(/Location is denied/)).toBeVisible();
  await phone.board();
  await phone.press('Passenger off');
  await expect(phone.choice('Fare ¥')).toBeChecked();
  await phone.press('Save');
  await expect(phone.text('Type the fare, or press Skip.')).toBeVisible();
  await phone.keys('1200');
  await phone.press('Save');
  await expect
    .poll(() => stored('rides'))
    .toMatchObject([{ onLat: null, offLat: null, distanceM: 0, fareYen: 1200 }]);
});

test('8: a shift recorded offline reaches a second phone', async ({ newDriver, newPhone }) => {
  const { phone, login } = await newDriver({ at: AFTERNOON });
  await phone.context.setOffline(true);
  await phone.depart();
  await phone.ride(2000);
  await phone.press('Save');
  await phone.returnToDepot();
  await phone.tap('Back');
  await expect(phone.button('3 records waiting to sync')).toBeVisible();

  await phone.context.setOffline(false);
  await phone.synced();
  const second = await newPhone();
  await second.signIn(login);
  await second.tap('History');
  await second.tap(/Tue 10 Mar .* 1 ride ¥900/);
  await expect(second.button(/^1 Taxi stand · 2\.0 km · Cash ¥900/)).toBeVisible();
});

test('a fare over the limit gets a message and loses nothing', async ({ newDriver }) => {
  const { phone } = await newDriver({ at: AFTERNOON });
  await phone.depart();
  await phone.ride(2000);
  await phone.keys('200001');
  await phone.press('Save');
  await expect(phone.text('The amount must be from ¥0 to ¥200,000.')).toBeVisible();
  await phone.tap('Delete a digit');
  await phone.press('Next passenger');
  await phone.press('Cruising');
  await phone.press('Passenger off');
  await phone.press('Skip');
  await expect(phone.text('¥20,000 / ¥60,000')).toBeVisible();
  await expect(phone.text('2 rides')).toBeVisible();
});

test('a double tap counts once, and the last press can be undone', async ({ newDriver }) => {
  const { phone, stored } = await newDriver();
  const twice = async (name) => {
    await phone.page.waitForTimeout(500);
    await phone.button(name).dblclick({ delay: 60 });
  };
  await twice('Depart');
  await expect(phone.button('Undo: Depart')).toBeVisible();
  await twice('Passenger on');
  await twice('Company dispatch');
  await twice('Passenger off');
  await phone.press('Undo: Passenger off');
  await expect(phone.button('Return')).toBeDisabled();
  await phone.press('Passenger off');
  await phone.press('Skip');
  await phone.returnToDepot();
  await phone.tap('Back');
  await phone.press('Undo: Return');
  await expect(phone.button('Passenger on')).toBeVisible();
  await phone.page.waitForFunction(() => window.isTracking());
  await expect.poll(() => stored('shifts')).toMatchObject([{ status: 'active', returnAt: null }]);
  expect(await stored('rides')).toMatchObject([{ method: 'company' }]);
});

test('killed offline while occupied, and with the Fare sheet open, it reopens as it was', async ({
  newDriver,
}) => {
  const { phone, stored } = await newDriver({ at: AFTERNOON });
  const reconnect = await phone.cutOffFirebase();
  await phone.depart();
  await phone.board();
  await phone.drive(1000);
  await expect(phone.figure('Distance', '1.0 km')).toBeVisible();
  await phone.page.reload();
  await expect(phone.figure('Distance', '1.0 km')).toBeVisible();
  await phone.drive(1000);
  await phone.press('Passenger off');
  await expect(phone.choice('Fare ¥900')).toBeVisible();
  await phone.page.reload();
  await phone.press('Save');
  await expect(phone.button('3 records waiting to sync')).toBeVisible();

  await reconnect();
  await phone.page.reload();
  await expect.poll(() => stored('rides')).toMatchObject([{ fareYen: 900, needsReview: false }]);
});

test('a break ends by itself when the car drives off', async ({ newDriver }) => {
  const { phone } = await newDriver({ at: AFTERNOON });
  await phone.depart();
  await phone.press('Break');
  await expect(phone.text('On break')).toBeVisible();
  await phone.drive(0, 600);
  await phone.drive(800);
  await expect(phone.text('Vacant')).toBeVisible();
  await phone.press('Report');
  await expect(phone.button(/^Break .* 14:00–14:10$/)).toBeVisible();
});

test('after 24 hours on duty it asks for the return time', async ({ newDriver }) => {
  const { phone } = await newDriver({ at: AFTERNOON });
  await phone.depart();
  await phone.setClock(japanTime('2026-03-11 15:00'));
  await phone.page.reload();
  await phone.fill({ 'Return time': '0330' });
  await phone.answer('Save return time');
  await expect(phone.button('Return Wed 11 Mar 03:30')).toBeVisible();
});
