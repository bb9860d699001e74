// Exports the iOS, Android and web bundles, and checks that they hold nothing from dev/ or test/.

import assert from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_LOGIN } from './public/demoLogin.js';
import { exportApp } from './support/expo.js';
import { inLocal } from './support/paths.js';

const folder = inLocal('bundles');
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'bundle-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'bundle-check',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'bundle-check',
};
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const platform of ['ios', 'android', 'web']) {
  await exportApp(folder, settings, ['--platform', platform, '--source-maps', ...bytecode]);
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    file.endsWith('.map'),
  );
  const maps = await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')));
  const own = maps
    .flatMap((map) => JSON.parse(map).sources)
    .filter((source) => !source.includes('node_modules'));

  const keepsSession =
    platform === 'web' || maps.some((map) => map.includes('@firebase/auth/dist/rn/'));
  assert(keepsSession, `${platform} lacks Firebase Auth's React Native persistence.`);
  const twin = platform === 'web' ? 'web' : 'native';
  assert(
    own.some((source) => source.endsWith(`backgroundTask.${twin}.js`)),
    `${platform} lacks its twins.`,
  );
  assert.deepEqual(
    own.filter((source) => /(^|\/)(dev|test)\/|\.test\.js$/.test(source)),
    [],
  );
  assert(
    !maps.some((map) => map.includes(DEMO_LOGIN.password)),
    `${platform} holds the demo login.`,
  );
  console.log(`${platform}: ${own.length} of the project's modules, none from dev/ or test/`);
}
