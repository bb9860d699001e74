// The dashboard's two sheets, as things that move.

import { expect, test } from './support/fixtures.js';

test('the Fare sheet works in a window of any height', async ({ newDriver }) => {
  const { phone } = await newDriver();
  async function expectWhole() {
    await phone.page.waitForTimeout(300);
    await expect(phone.text('Fare')).toBeInViewport({ ratio: 0.99 });
    await expect(phone.button('Save')).toBeInViewport({ ratio: 0.99 });
  }

  await phone.depart();
  await phone.ride(2000);
  // As when a browser's bars slide, or a split screen's divider is dragged.
  for (const height of [640, 1000, 700, 550, 390]) {
    await phone.page.setViewportSize({ width: 360, height });
    await expectWhole();
  }
  await phone.visit();
  await expectWhole();
  await phone.keys('1470');
  await expect(phone.choice('Fare ¥1,470')).toBeChecked();
});

test('a sheet that is dragged away loses no ride, and opens whole the next time', async ({
  newDriver,
}) => {
  const { phone } = await newDriver();
  const { mouse } = phone.page;
  const sheet = phone.page.getByRole('dialog');
  async function dragAway() {
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
    const { x, y, width, height } = await sheet.boundingBox();
    await mouse.move(x + width / 2, y - 10);
    await mouse.down();
    await mouse.move(x + width / 2, y + height - 10, { steps: 10 });
    await mouse.up();
    await expect(sheet).toBeHidden();
  }

  await phone.depart();
  await phone.press('Passenger on');
  await dragAway();
  for (const rides of ['1 ride', '2 rides']) {
    await phone.ride(2000);
    await dragAway();
    await expect(phone.text(rides)).toBeVisible();
  }
});
