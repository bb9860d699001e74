// Reports, History, Progress and files. A number in a title is that of the specification's
// acceptance check.

import { readFile } from 'node:fs/promises';
import { inventLogbook } from '../../dev/demo/logbook.js';
import { japanTime, shiftLog } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const at = japanTime('2026-03-20 12:00');
const SHIBUYA_TO_NISHI_AZABU = {
  onLat: 35.6595,
  onLng: 139.7005,
  offLat: 35.6598,
  offLng: 139.7237,
};

const day = (date, rides, fields) =>
  shiftLog({
    id: `shift-${date}`,
    depart: `${date} 08:00`,
    minutes: 600,
    rides: rides.map((ride, n) => ({
      on: 60 * (n + 1),
      off: 60 * (n + 1) + 20,
      payment: 'cash',
      ...ride,
    })),
    ...fields,
  });

async function openReport(newDriver, log, options) {
  const driver = await newDriver({ logs: [log], at, ...options });
  await driver.phone.visit(`reports/${log.shift.reportId}`);
  return driver;
}

test('10: Merge joins two dates, and Split by day gives one report for each', async ({
  newDriver,
}) => {
  const logs = [day('2026-03-10', [{ fareYen: 1000 }]), day('2026-03-11', [{ fareYen: 2000 }])];
  const { phone, stored } = await newDriver({ logs, at });
  await phone.tap('History');
  await phone.tap('Merge');
  await phone.tap(/^Tue 10 Mar – Wed 11 Mar 2 shifts .* ¥3,000/);
  await phone.tap('Split by day');
  await expect(phone.button(/^Tue 10 Mar 08:00–18:00 .* ¥1,000/)).toBeVisible();
  await expect(phone.button(/^Wed 11 Mar 08:00–18:00 .* ¥2,000/)).toBeVisible();
  const dates = async () => (await stored('reports')).flatMap((report) => report.date ?? []).sort();
  await expect.poll(dates).toEqual(['2026-03-10', '2026-03-11']);
});

test("12: Progress shows ¥18,000 remaining, and nobody else's figures", async ({ newDriver }) => {
  await newDriver({ logs: [day('2026-03-10', [{ fareYen: 77_700 }])] });
  const { phone } = await newDriver({
    at: japanTime('2026-03-10 19:00'),
    profile: { dailyGoalYen: 50_000 },
    logs: [
      day('2026-02-09', [{ fareYen: 30_000 }]),
      day('2026-02-20', [{ fareYen: 5000 }]),
      day('2026-03-10', [{ fareYen: 32_000 }]),
    ],
  });
  await expect(phone.text('¥18,000')).toBeVisible();
  await phone.tap('Progress');
  await expect(phone.text('¥32,000 × 60%')).toBeVisible();
  await expect(phone.text('¥2,000 ahead')).toBeVisible();
  await expect(phone.figure('This month', '10:00 / 262:00')).toBeVisible();
  const shown = (await phone.page.getByRole('main').innerText()).match(/¥[\d,]+/g);
  const own = [0, 2000, 5000, 18_000, 19_200, 30_000, 32_000, 35_000, 50_000];
  const axisEnd = 40_000;
  expect(new Set(shown)).toEqual(
    new Set([...own, axisEnd].map((yen) => `¥${yen.toLocaleString('en')}`)),
  );

  await phone.tap('Goal and pay');
  await phone.page.getByRole('switch', { name: 'Rate applies before tax' }).click();
  await phone.choice('A lower rate below it').click();
  await phone.fill({ 'Closing day': '15', 'Threshold (¥)': '430000', 'Rate below it (%)': '38' });
  await phone.tap('Save');
  await expect(phone.text('Revenue ¥37,000 ÷ 1.1 = ¥33,636 before tax')).toBeVisible();
  await expect(phone.text('¥33,636 × 38%')).toBeVisible();
});

test('a ride is added, refused for a clash, paid two ways, deleted and brought back', async ({
  newDriver,
}) => {
  const { phone } = await openReport(newDriver, day('2026-03-10', [{ fareYen: 1000 }]));
  await phone.tap('Add ride');
  await phone.fill({ 'On time': '910', 'Off time': '9:40', 'Fare (¥)': '6000' });
  await phone.page.getByRole('switch', { name: 'Paid in two ways' }).click();
  await phone.fill({ 'Amount paid that way (¥)': '5000' });
  await phone.tap('Save');
  await expect(phone.text('This overlaps ride 1, 09:00–09:20.')).toBeVisible();
  await phone.tap('Back');
  await phone.answer('Cancel');
  await phone.fill({ 'On time': '９：２５' });
  await phone.tap('Save');
  await expect(phone.figure('Cash to hand in', '¥2,000')).toBeVisible();

  await phone.tap(/^2 Cash \+ Card ¥5,000 ¥6,000 09:25/);
  await phone.tap('Delete ride');
  await expect(phone.figure('Revenue', '¥1,000')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.figure('Revenue', '¥7,000')).toBeVisible();

  await phone.tap('Add break');
  await phone.fill({ 'Start time': '1200', 'End time': '1245' });
  await phone.tap('Save');
  await expect(phone.figure('Hours on break', '0:45')).toBeVisible();
});

test('flagged rides are cleared one after another, and a place can be renamed', async ({
  newDriver,
}) => {
  const flagged = { fareYen: 900, needsReview: true, ...SHIBUYA_TO_NISHI_AZABU };
  const { phone } = await openReport(newDriver, day('2026-03-10', [flagged, flagged]));
  await phone.tap(/2 rides have unconfirmed fares/);
  await expect(
    phone.page.getByRole('img', { name: 'Map of the pickup and the drop-off' }),
  ).toContainText('Shibuya');
  await phone.fill({ 'Fare (¥)': '1100' });
  await phone.tap('Save and next');
  await expect(phone.field('On time')).toHaveValue('10:00');
  await phone.button('Rename this place').last().click();
  await phone.fill({ 'Your name for it': 'The ice-cream corner' });
  await phone.answer('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap('Save');
  await expect(
    phone.button('1 Cash ¥1,100 09:00 Shibuya 09:20 Minato, The ice-cream corner'),
  ).toBeVisible();
  await expect(phone.text('Needs review')).toHaveCount(0);
});

test("a day's total is entered, corrected and deleted", async ({ newDriver }) => {
  const { phone } = await newDriver({ at });
  await phone.tap('History');
  await phone.tap('Add a past shift');
  await phone.tap('Pick from a calendar');
  await phone.choice('Sun 15 March 2026').click();
  await phone.fill({ 'Revenue (¥)': '¥58,900' });
  await phone.tap('Save');
  await expect(phone.text('Sun 15 March 2026')).toBeVisible();
  await phone.tap("Day's total ¥58,900");
  await phone.fill({
    'Depart time': '800',
    'Return time': '27:15',
    'Odometer at Depart': '1000',
    'Odometer at Return': '1250',
  });
  await phone.tap('Save');
  await expect(phone.figure('Hours on duty', '19:15')).toBeVisible();
  await expect(phone.figure('Distance', '250.0 km')).toBeVisible();
  await phone.tap('Details');
  await phone.tap('Delete shift');
  await phone.answer('Delete shift');
  await expect(phone.button('Add a past shift')).toBeVisible();
  await expect(phone.text('No shifts yet — press Depart')).toBeVisible();
});

test('a shift over two working days is cut at its long gap', async ({ newDriver }) => {
  const rides = [{ fareYen: 1000 }, { fareYen: 2000, on: 1500, off: 1520 }];
  const { phone } = await openReport(newDriver, day('2026-03-10', rides, { minutes: 2000 }));
  await phone.tap(/Cut into two shifts/);
  await phone.tap(/Check the times/);
  await phone.fill({ 'Return time': '1800' });
  await phone.choice('Rain').click();
  await phone.tap('Save');
  await expect(phone.text('Weather: Rain')).toBeVisible();
  await phone.visit('history');
  await expect(phone.button(/^Tue 10 Mar 08:00–18:00 .* ¥1,000/)).toBeVisible();
  await expect(phone.button(/^Wed 11 Mar 1 to review 09:00–17:20 .* ¥2,000/)).toBeVisible();
});

test('the printed report has 30 rides on one A4 page, and keeps a note as text', async ({
  newDriver,
}) => {
  const [log] = inventLogbook({ days: 1, now: at });
  log.rides = log.rides.slice(0, 30);
  log.rides[0].note = '<b>忘れ物</b>';
  const { phone } = await openReport(newDriver, log);
  await phone.visit('settings');
  await phone.choice('日本語').click();
  await expect(phone.text('言語')).toBeVisible();
  await phone.context.addInitScript(() => (window.print = () => {}));
  await phone.visit(`reports/${log.shift.reportId}`);
  await phone.tap('印刷・PDF');

  const paper = await phone.context.newPage();
  await paper.setViewportSize({ width: 794, height: 1123 });
  await paper.setContent(await phone.page.locator('iframe').getAttribute('srcdoc'));
  await expect(paper.locator('tr.ride')).toHaveCount(30);
  await expect(paper.getByRole('cell', { name: '<b>忘れ物</b>' })).toBeVisible();
  const pdf = await paper.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('report.pdf'),
  });
  expect(pdf.toString('latin1').match(/\/MediaBox \[0 0 59[45]\S* 84[12]/g)).toHaveLength(1);
});

test('a spreadsheet is imported once, and an export carries it to another account', async ({
  newDriver,
}) => {
  const { phone } = await newDriver({ at });
  const rides = '乗車;降車;合計;備考;車内\n9:00;9:20;"3,300";=1+1;x\n23:50;0:20;１０４８０;;';
  const choose = async () => {
    await phone.chooseFile('Choose a file', rides);
    await phone.fill({ Date: '20260105' });
    await phone.tap('Use this date');
  };
  await phone.visit('settings/import-export');
  await phone.chooseFile('Choose a file', '日付,売上\n2026/1/5,71300\n2026/1/7,たくさん');
  await expect(phone.page.getByRole('alert')).toContainText(/Nothing was added.*Row 3.*たくさん/s);
  await choose();
  await expect(phone.text('These columns are left out: 車内')).toBeVisible();
  await phone.tap('Add to my logbook');
  await expect(phone.text('Added 1 day, with ¥13,780 of revenue.')).toBeVisible();
  await choose();
  await expect(phone.text('This file holds nothing new.')).toBeVisible();

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  const exported = await readFile(await download.path());
  expect(String(exported)).not.toMatch(/,"?=1\+1/);
  const { phone: other, stored } = await newDriver({ at });
  await other.visit('settings/import-export');
  await other.chooseFile('Choose a file', exported);
  await other.tap('Add to my logbook');
  await expect
    .poll(() => stored('rides'))
    .toContainEqual(expect.objectContaining({ fareYen: 3300, note: '=1+1' }));
});

test('empty or unreadable entries in the ride and shift forms each get their message', async ({
  newDriver,
}) => {
  const { phone } = await openReport(newDriver, day('2026-03-10', [{ fareYen: 1000 }]));
  const messages = phone.page.getByRole('alert');
  await phone.tap('Add ride');
  await phone.fill({ 'Distance (km)': 'far' });
  await phone.tap('Save');
  await expect(messages).toHaveText([/a time/, /a time/, /from 0 to 200,000/, /kilometres/]);
  await phone.tap('Back');
  await phone.answer('Discard');
  await phone.tap('Details');
  await phone.fill({ Date: '2026-02-30', 'Return time': '', 'Odometer at Depart': '-1' });
  await phone.tap('Save');
  await expect(messages).toHaveText([/a date/, /a time/, /from 0 to 9,999,999/]);
});
