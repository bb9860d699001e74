// The alert feed, the pool and suggestions. A number in a title is that of the specification's
// acceptance check.

import { HOUR_MS, SECOND_MS } from '@andon/core/calendar';
import { inventLogbook } from '../../dev/demo/logbook.js';
import { seedAlerts, seedPool } from '../../dev/demo/seed.js';
import { addAlert, setWeather } from '../../functions/src/alerts.js';
import { expect, test } from './support/fixtures.js';

const suggestions = (phone) =>
  phone.page.getByRole('region', { name: 'Suggested places' }).getByRole('listitem');

test.beforeEach(async ({ admin: { db } }) => {
  for (const collection of await db.listCollections()) {
    if (/^(alerts|pool)/.test(collection.id)) await db.recursiveDelete(collection);
  }
});

// The other tests then meet a dashboard with an alert and suggestions on it.
test.afterAll(async ({ admin }) => {
  await seedPool(admin, Date.now());
  await seedAlerts(admin, Date.now());
});

test('5: a new driver gets pooled suggestions, and none while a passenger is aboard', async ({
  admin,
  newDriver,
}) => {
  await seedPool(admin, Date.now());
  const { phone } = await newDriver();
  await phone.depart();
  await expect(suggestions(phone)).toHaveText(Array(3).fill(/Pooled\d\.\d km.* avg, \d+ rides/));
  await phone.board();
  // Off the screen with the press itself, and out of the page a moment later.
  const rightEdges = await phone.page
    .getByLabel('Suggested places', { exact: true })
    .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().right));
  expect(rightEdges.filter((edge) => edge > 0)).toEqual([]);
  await phone.tap('Dismiss');
  const words = async () => (await phone.page.getByRole('main').innerText()).match(/[A-Z][a-z ]+/g);
  await expect
    .poll(words)
    .toEqual([
      'Occupied',
      'Return',
      'Estimated fare',
      'Elapsed time',
      'Distance',
      'Undo',
      'Passenger off',
    ]);
  await phone.menu('Analysis');
  await expect(phone.text('No guidance while a passenger is aboard')).toBeVisible();

  await test.step('the pool that the phone keeps also serves offline', async () => {
    await phone.cutOffFirebase();
    await phone.visit();
    await phone.press('Passenger off');
    await phone.press('Skip');
    await expect(suggestions(phone)).toHaveCount(3);
    await phone.menu('Analysis');
    await expect(phone.text(/^Pooled data only/)).toBeVisible();
  });
});

test('9: secret mode sends nothing to the pool; without it, six fields go', async ({
  newDriver,
}) => {
  const { phone } = await newDriver();
  const uploads = [];
  phone.page.on('request', (request) => {
    if (request.url().endsWith('/uploadPooled')) uploads.push(request.postDataJSON().data);
  });
  async function workOneRide(secretMode, fare) {
    await phone.visit('settings');
    await phone.page.getByRole('switch', { name: 'Secret mode' }).click();
    await expect(phone.page.getByRole('switch', { name: 'Secret mode' })).toBeChecked({
      checked: secretMode,
    });
    await phone.menu('Home');
    await phone.depart();
    await phone.ride(2000, 'Cruising');
    await phone.keys(fare);
    await phone.press('Save');
    await phone.returnToDepot();
    await phone.tap('Back');
    await phone.synced();
  }

  await workOneRide(true, '1110');
  expect(uploads).toEqual([]);
  await workOneRide(false, '2220');
  const sample = {
    cell: expect.stringMatching(/^\d{9}$/),
    hourBand: expect.any(Number),
    weekday: expect.any(Number),
    weather: null,
    method: 'cruise',
    fareYen: 2220,
  };
  await expect.poll(() => uploads).toEqual([{ samples: [sample] }]);
});

test('11: a severe alert shows large from its start, and goes when it expires', async ({
  admin: { db },
  newDriver,
}) => {
  const { phone } = await newDriver();
  const sizeOf = (words) =>
    phone.text(words).evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  await expect(phone.button('Set weather')).toBeVisible();
  await setWeather(db, 'cloudy', Date.now());
  const usualSize = await sizeOf('Cloudy');

  const now = Date.now();
  const lasting = { startsAt: now, expiresAt: now + HOUR_MS };
  await addAlert(db, { kind: 'event', severity: 'low', text: 'Concert ends', ...lasting });
  const brief = { startsAt: now + 3 * SECOND_MS, expiresAt: now + 12 * SECOND_MS };
  await addAlert(db, { kind: 'rail', severity: 'high', text: 'Yamanote Line stopped', ...brief });
  await expect(phone.button('Yamanote Line stopped +1')).toBeVisible();
  expect(await sizeOf('Yamanote Line stopped')).toBeGreaterThan(1.5 * usualSize);
  await expect(phone.text('Yamanote Line stopped')).toBeHidden();
  expect(await sizeOf('Concert ends')).toBe(usualSize);
});

test('without the feed it says so, and the weather that the driver sets goes on the ride', async ({
  newDriver,
}) => {
  const { phone } = await newDriver();
  await phone.cutOffFirebase();
  await phone.visit();
  await phone.tap('Info unavailable');
  await phone.choice('Rain').click();
  await phone.depart();
  await phone.ride(500);
  await phone.press('Save');
  await phone.press('Report');
  await expect(phone.text('Weather: Rain')).toBeVisible();
});

test('with no pool, suggestions and Analysis come from own records, and filters narrow them', async ({
  newDriver,
}) => {
  const { phone } = await newDriver({ logs: inventLogbook({ days: 60, now: Date.now() }) });
  const ranked = phone.button(/^\d+ .* · |^\d+ .* rides$/);
  const tab = (name) => phone.page.getByRole('tab', { name }).click();
  await expect(suggestions(phone)).toHaveText(Array(3).fill(/Own/));
  await phone.tap('Analysis');
  await tab('Next-fare spots');
  await expect(ranked.first()).toContainText(/\d+ min\d+ rides/);
  await tab('Hourly');
  await expect(
    phone.page.getByRole('img', { name: /^Revenue per hour: 5:00 –, .* 9:00 ¥\d/ }),
  ).toBeVisible();
  await tab('Waiting');
  await phone.tap('Filters: Last 12 months');
  await phone.page.getByRole('checkbox', { name: 'Stand' }).click();
  await expect(ranked.filter({ hasNotText: 'Stand · ' })).toHaveCount(0);
  await expect(ranked.first()).toBeVisible();
  await phone.choice('Date range').click();
  await phone.fill({ 'First date': '2020-01-01', 'Last date': '2020-12-31' });
  await phone.answer('Apply');
  await expect(phone.text(/^None of your rides match/)).toBeVisible();
});
