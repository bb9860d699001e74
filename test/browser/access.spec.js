// Every screen and sheet on a small phone: target sizes, contrast, names, no text past the edge, no
// word broken in two and no raw text keys.

import AxeBuilder from '@axe-core/playwright';
import { inventLogbook } from '../../dev/demo/logbook.js';
import { createDriver } from '../../dev/support/admin.js';
import { expect, newLogin, test } from './support/fixtures.js';
import { tourEmpty, tourFull, translatorFor } from './support/tour.js';

const SHIFT_SCREENS = /^(home|vacant|occupied|alerts|return-question)|-sheet$/;

const smallTargets = (page, least) =>
  page
    .locator('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]')
    .evaluateAll(
      (targets, points) =>
        targets
          .filter((target) => target.checkVisibility() && !target.closest('[aria-hidden=true]'))
          .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < points)
          .map(
            (target) =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth}×${target.offsetHeight}`,
          ),
      least,
    );

const textPastEdge = (page) =>
  page
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().right > innerWidth)
        .map((text) => text.textContent),
    );

// Addresses are left out: they may be longer than a line.
function brokenWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const broken = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/[\w¥@.,/]+/g)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const lines = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      if (lines.size > 1 && !/@|\.org/.test(word)) broken.push(word);
    }
  }
  return broken;
}

// What a press has put away leaves the keyboard's reach a moment later.
const nothingHiddenIsFocusable = () =>
  [...document.querySelectorAll('[aria-hidden=true] button:not([inert] *)')].every(
    (button) => !button.checkVisibility({ visibilityProperty: true }),
  );

const inspector = (page) => async (screen) => {
  await page.waitForFunction(nothingHiddenIsFocusable);
  const onShift = SHIFT_SCREENS.test(screen);
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', ...(onShift ? ['wcag2aaa'] : [])];
  const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(found, screen).toEqual([]);
  expect.soft(await textPastEdge(page), screen).toEqual([]);
  expect.soft(await page.evaluate(brokenWords), screen).toEqual([]);
  expect.soft(await smallTargets(page, onShift ? 56 : 48), screen).toEqual([]);
  expect
    .soft(await page.locator('body').innerText(), screen)
    .not.toMatch(/{{|\b(common|shift|report|settings|insight)\.\w|NaN|undefined/);
};

for (const [locale, colorScheme, textScale] of [
  ['ja', 'dark', 1],
  ['en', 'light', 1],
  ['en', 'dark', 1.5],
]) {
  for (const tour of [tourEmpty, tourFull]) {
    test(`${tour.name} in ${locale}, ${colorScheme}, text at ${textScale}×`, async ({
      admin,
      newPhone,
    }) => {
      test.slow();
      const login = newLogin();
      login.email = `an.address.too.long.for.one.line.${login.email}`;
      if (tour === tourFull)
        await createDriver(admin, { login, logs: inventLogbook({ days: 60, now: Date.now() }) });
      const phone = await newPhone({ locale, colorScheme, viewport: { width: 360, height: 640 } });
      await phone.enlargeText(textScale);
      await phone.visit();
      await tour(phone, translatorFor(locale), inspector(phone.page), login);
    });
  }
}
