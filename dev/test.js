// `npm test`: the unit tests, then the tests against the emulators, then the browser tests.
// `npm test -- browser shift` runs one suite, and passes the rest on to its runner.

import { execa } from 'execa';
import { installChromium } from './support/chromium.js';
import { root } from './support/paths.js';
import { withReleaseStack } from './support/releaseStack.js';

const SUITES = {
  unit: ['jest', '--ignoreProjects=emulators', '--passWithNoTests=false'],
  emulators: ['jest', '--selectProjects=emulators', '--runInBand'],
  browser: ['playwright', 'test'],
};

const [only, ...extra] = process.argv.slice(2);

async function run(suite) {
  if (only && only !== suite) return;
  const [runner, ...args] = SUITES[suite];
  if (suite === 'browser') await installChromium();
  await execa(runner, [...args, ...extra], { cwd: root, preferLocal: true, stdio: 'inherit' });
}

try {
  if (only && !(only in SUITES))
    throw new Error(`Choose one of: ${Object.keys(SUITES).join(', ')}.`);
  await run('unit');
  if (only !== 'unit') {
    console.log('Starting the emulators and building the app…');
    await withReleaseStack(async () => {
      await run('emulators');
      await run('browser');
    });
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
