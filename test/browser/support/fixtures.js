// What a browser test starts from: its own account, and phones whose console must stay clean.

import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { connectAdmin, createDriver } from '../../../dev/support/admin.js';
import { openPhone, PHONE } from './phone.js';

export { expect };

// What the browser and Firebase themselves print when a test cuts the network or is refused.
const EXPECTED_NOISE =
  /Failed to load resource: (net::ERR_INTERNET_DISCONNECTED|.* (400|503))|Could not reach Cloud Firestore/;

export const newLogin = () => ({
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: randomUUID(),
});

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  admin: [({}, use) => use(connectAdmin()), { scope: 'worker' }],

  async newPhone({ browser }, use) {
    const errors = [];
    const contexts = [];
    await use(async ({ realLocation, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const phone = await openPhone(context, { realLocation });
      await phone.visit();
      return { ...phone, errors };
    });
    if (test.info().status === 'passed')
      await Promise.all(contexts.map((context) => context.close()));
    expect(errors.filter((text) => !EXPECTED_NOISE.test(text))).toEqual([]);
  },

  // A driver who has been through Setup, signed in on a phone whose clock reads `at`.
  newDriver: ({ admin, newPhone }, use) =>
    use(async ({ profile, logs, at, ...options } = {}) => {
      const login = newLogin();
      const uid = await createDriver(admin, { login, profile, logs });
      const phone = await newPhone(options);
      if (at) await phone.setClock(at);
      await phone.signIn(login);
      await phone.synced();
      const stored = async (collection) =>
        (await admin.db.collection(`users/${uid}/${collection}`).get()).docs.map((doc) =>
          doc.data(),
        );
      return { phone, login, uid, stored };
    }),
});
