// A browser at phone size, with a clock that can jump and a car that can be driven.

import { expect } from '@playwright/test';
import { fakeGeolocation } from '../../../dev/public/fakeGeolocation.js';
import { carAt } from '../../support/drives.js';

// Not Japan's zone, so that every test also shows that the phone's own zone does not matter.
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'America/Los_Angeles',
};

// The app takes a quicker second tap in the same place for a double tap.
const BETWEEN_PRESSES_MS = 450;

function movableClock() {
  const realNow = Date.now;
  let offset = Number(localStorage.getItem('clockOffset'));
  Date.now = () => realNow() + offset;
  window.setClock = (instant) => {
    offset = instant - realNow();
    localStorage.setItem('clockOffset', offset);
  };
}

// With `realLocation`, the browser's own geolocation and permission stay in place.
export async function openPhone(context, { realLocation } = {}) {
  const inApp = (script) => context.addInitScript(`if (location.protocol === 'http:') ${script}`);
  await inApp(`(${movableClock})()`);
  if (!realLocation) await inApp(`(${fakeGeolocation})(window)`);
  const page = await context.newPage();
  const button = (name) => page.getByRole('button', { name, exact: true });
  const now = () => page.evaluate(() => Date.now());
  const car = carAt(0);

  const phone = {
    page,
    context,
    button,
    now,
    field: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }),
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
    figure: (label, value) => page.getByRole('group', { name: `${label} ${value}`, exact: true }),
    choice: (name) => page.getByRole('radio', { name, exact: true }),
    tap: (name) => button(name).click(),
    answer: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    setClock: (instant) => page.evaluate((at) => window.setClock(at), instant),
    visit: (path = '') => page.goto(`${process.env.APP_URL}/${path && `?/${path}`}`),

    async press(name) {
      await page.waitForTimeout(BETWEEN_PRESSES_MS);
      await phone.tap(name);
    },

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await phone.field(name).fill(value);
    },

    async keys(digits) {
      for (const digit of digits) await phone.tap(digit);
    },

    async menu(name) {
      await phone.tap('Menu');
      await page.getByRole('navigation').getByRole('button', { name }).click();
    },

    async signIn({ email, password }) {
      await phone.fill({ 'E-mail': email, Password: password });
      await phone.tap('Sign in');
    },

    async chooseFile(buttonName, contents) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(buttonName),
      ]);
      await chooser.setFiles({
        name: 'logbook.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(contents),
      });
    },

    // As the browser's own text size setting does. It takes effect at the next visit.
    async enlargeText(scale) {
      const session = await context.newCDPSession(page);
      await session.send('Page.enable');
      await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    },

    // The clock follows the fixes, so a long drive takes no real time.
    replay: (fixes) =>
      page.evaluate(async (all) => {
        for (const [n, fix] of all.entries()) {
          window.setClock(fix.t);
          window.deliverFix(fix);
          if (n % 30 === 0) await new Promise((resolve) => setTimeout(resolve));
        }
      }, fixes),

    async drive(metres, standingS = 6) {
      const fixes = [...car.park(6), ...car.drive(metres), ...car.park(standingS)];
      const lateBy = (await now()) + 1000 - fixes[0].t;
      await phone.replay(fixes.map((fix) => ({ ...fix, t: fix.t + lateBy })));
    },

    async depart() {
      await phone.press('Depart');
      await page.waitForFunction(() => window.isTracking());
      await phone.drive(0);
    },

    async board(method = 'Taxi stand') {
      await phone.press('Passenger on');
      await phone.press(method);
      await expect(button('Passenger off')).toBeVisible();
    },

    // Leaves the Fare sheet open.
    async ride(metres, method) {
      await phone.board(method);
      await phone.drive(metres);
      await phone.press('Passenger off');
    },

    async returnToDepot() {
      await phone.tap('Return');
      await phone.answer('Return');
      await expect(page.getByRole('heading', { name: 'Daily report' })).toBeVisible();
    },

    storedTrack: () =>
      page.evaluate(async () => {
        const done = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const { name } = (await indexedDB.databases()).find((database) =>
          /track/.test(database.name),
        );
        const database = await done(indexedDB.open(name));
        const [store] = database.objectStoreNames;
        return JSON.stringify(await done(database.transaction(store).objectStore(store).getAll()));
      }),

    synced: () => expect(button('All records synced')).toBeVisible({ timeout: 60_000 }),

    // The app's own files stay in reach, as they do on a phone. Resolves to the way back online.
    async cutOffFirebase({ except } = {}) {
      const isFirebase = (url) => url.origin !== process.env.APP_URL && url.host !== except;
      await context.route(isFirebase, (route) => route.abort('internetdisconnected'));
      return () => context.unroute(isFirebase);
    },
  };
  return phone;
}
