// `npm run screenshots`: saves every screen and sheet into .local/screenshots, in both themes and
// languages, at three sizes and at 150% text. `npm run screenshots -- ja` takes one language.

import { chromium } from '@playwright/test';
import { newLogin } from '../test/browser/support/fixtures.js';
import { openPhone, PHONE } from '../test/browser/support/phone.js';
import { tourEmpty, tourFull, translatorFor } from '../test/browser/support/tour.js';
import { seedAlerts, seedDemoDriver, seedPool } from './demo/seed.js';
import { connectAdmin } from './support/admin.js';
import { launchOptions } from './support/chromium.js';
import { inLocal } from './support/paths.js';
import { withReleaseStack } from './support/releaseStack.js';

const SMALL = { width: 360, height: 640 };
const SIZES_BY_TEXT_SCALE = new Map([
  [1, { small: SMALL, phone: PHONE.viewport, tablet: { width: 820, height: 1180 } }],
  [1.5, { 'large-text': SMALL }],
]);

const photographer = (page, language, sizes) => async (screen) => {
  for (const [size, viewport] of Object.entries(sizes)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(250);
      await page.screenshot({
        path: inLocal('screenshots', `${language}-${colorScheme}-${size}`, `${screen}.png`),
      });
    }
  }
  await page.setViewportSize(PHONE.viewport);
};

async function photographTours(browser, admin, language, [textScale, sizes]) {
  for (const tour of [tourEmpty, tourFull]) {
    const login = newLogin();
    if (tour === tourFull) await seedDemoDriver(admin, Date.now(), login);
    const phone = await openPhone(await browser.newContext({ ...PHONE, locale: language }));
    await phone.enlargeText(textScale);
    await phone.visit();
    await tour(phone, translatorFor(language), photographer(phone.page, language, sizes), login);
    await phone.context.close();
  }
}

await withReleaseStack(async () => {
  const admin = connectAdmin();
  await seedPool(admin, Date.now());
  await seedAlerts(admin, Date.now());
  const browser = await chromium.launch(launchOptions());
  const languages = process.argv[2] ? [process.argv[2]] : ['ja', 'en'];
  await Promise.all(
    languages.flatMap((language) =>
      [...SIZES_BY_TEXT_SCALE].map((text) => photographTours(browser, admin, language, text)),
    ),
  );
  await browser.close();
});
process.exit();
