// Walks through every screen and sheet, calling `stop(name)` at each. The accessibility tests
// and `npm run screenshots` both take these tours.

import { readFileSync, readdirSync } from 'node:fs';
import i18next from 'i18next';
import { DAY_MS } from '@andon/core/calendar';
import { inRoot } from '../../../dev/support/paths.js';

export function translatorFor(language) {
  const folder = inRoot('app/src/i18n', language);
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  const translation = Object.assign(
    {},
    ...files.map((file) => JSON.parse(readFileSync(`${folder}/${file}`))),
  );
  const instance = i18next.createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    showSupportNotice: false,
  });
  return instance.t;
}

function guide(phone, t, stop) {
  const tap = (key) =>
    phone.page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  return {
    tap,
    press: (key) => phone.press(t(key)),
    fill: (key, value) => phone.field(t(key)).fill(value),
    async see(name, landmark) {
      await (typeof landmark === 'string' ? phone.text(t(landmark)) : landmark).last().waitFor();
      await phone.page.waitForTimeout(500);
      await stop(name);
    },
  };
}

// A new driver, from the first screen on, with nothing recorded.
export async function tourEmpty(phone, t, stop, { email, password }) {
  const { tap, fill, see } = guide(phone, t, stop);
  await see('sign-in', 'account.forgotPassword');
  await tap('common.screens.SignUp');
  await tap('account.create');
  await see('sign-up', 'account.badEmail');
  await fill('account.email', email);
  await fill('account.password', password);
  await tap('account.create');
  await see('setup', 'settings.tariff');
  await tap('common.save');
  await see('home-empty', 'common.noShifts');
  for (const [path, landmark] of Object.entries({
    history: 'common.screens.PastShift',
    analysis: 'common.periods.year',
    progress: 'progress.weekly',
    privacy: 'about.privacy.pool.title',
    credits: 'about.credits.type.title',
    'delete-account': 'account.exportFirst',
    'sign-in-again': 'account.renewExplained',
    'history/add': 'report.dayTotal',
  })) {
    await phone.visit(path);
    await see(`${path.replace('/', '-')}-empty`, landmark);
  }
}

async function tourShift(phone, t, stop) {
  const { tap, press, see } = guide(phone, t, stop);
  const suggestions = phone.page
    .getByRole('region', { name: t('insight.suggestions') })
    .getByRole('listitem');
  await tap('common.dismiss');
  await see('home', suggestions);
  await tap('common.menu');
  await see('menu', 'common.screens.Home');
  await tap('common.screens.Home');
  await press('shift.presses.depart');
  await phone.page.waitForFunction(() => window.isTracking());
  await phone.drive(0);
  await press('shift.presses.passengerOn');
  await see('boarding-sheet', 'shift.howFound');
  await press('common.methods.app');
  await phone.text(t('shift.estimatedFare')).waitFor();
  await phone.drive(3400, 100);
  await see('occupied', 'shift.estimatedFare');
  await press('shift.presses.passengerOff');
  await see('fare-sheet', 'fare.skip');
  await press('common.save');
  await see('vacant', suggestions);
  await phone.page.locator('button[aria-live]').click();
  await see('alerts', 'shift.weatherNow');
  await tap('common.close');
  await tap('sync.synced');
  await see('sync', 'sync.explained');
  await tap('common.close');
  await press('shift.presses.startBreak');
  await tap('shift.presses.returnToDepot');
  await see('return-question', 'shift.returnTitle');
  const now = await phone.now();
  await phone.setClock(now + DAY_MS);
  await phone.visit();
  await see('forgotten-return', 'shift.lateReturnTitle');
  await phone.setClock(now);
}

// The demo driver, with fourteen months of records.
export async function tourFull(phone, t, stop, { email, password }) {
  const { tap, fill, see } = guide(phone, t, stop);
  const row = (text) => phone.page.getByRole('button').filter({ hasText: text }).first();
  await fill('account.email', email);
  await fill('account.password', password);
  await tap('common.screens.SignIn');
  await phone.button(t('sync.synced')).waitFor({ timeout: 180_000 });

  await tap('shift.links.History');
  await see('history', row(/08:\d\d–/));
  await row(/08:\d\d–/).click();
  await see('report', row(/\d km/));
  await row(/\d km/).click();
  await see('ride', 'report.onTime');
  await tap('common.back');
  await tap('report.details');
  await see('shift', 'report.departTime');
  await tap('form.pickDate');
  await see('calendar', phone.page.getByRole('dialog').getByText('15', { exact: true }));
  await tap('common.cancel');
  await tap('common.back');
  await tap('report.addBreak');
  await see('break', 'report.breakStart');
  await tap('common.back');
  await phone.text(t('report.totals.cashToHandIn')).scrollIntoViewIfNeeded();
  await see('report-foot', 'report.totals.cashToHandIn');

  await phone.visit('analysis');
  for (const tab of ['waiting', 'cruising', 'hourly', 'nextFare']) {
    await phone.page.getByRole('tab', { name: t(`insight.tabs.${tab}`) }).click();
    await see(`analysis-${tab}`, `insight.titles.${tab}`);
  }
  await tap('insight.filters.title');
  await see('analysis-filters', 'insight.filters.clear');
  for (const [path, landmark] of Object.entries({
    progress: 'progress.weekly',
    settings: 'settings.secretMode',
    'settings/pay': 'settings.closingDay',
    'settings/driver': 'settings.workPattern',
    'settings/fares/wards_mm': 'settings.examples',
    'settings/import-export': 'exchange.exportCsv',
  })) {
    await phone.visit(path);
    await see(path.replaceAll('/', '-'), landmark);
  }
  await phone.chooseFile(
    t('exchange.chooseFile'),
    '日付,売上,回数,燃料\n2020/1/6,"¥71,300",27,40\n2020/1/8,"¥64,820",24,38',
  );
  await see('import-preview', 'exchange.addToLogbook');

  await phone.visit();
  await tourShift(phone, t, stop);
}
