// The release web build, served against fresh emulators, for tests, screenshots and benchmarks.

import { startEmulators } from './emulators.js';
import { exportApp, serve, settingsFor } from './expo.js';
import { inLocal } from './paths.js';

// `work` runs with the emulators' addresses, and APP_URL, in the environment.
export async function withReleaseStack(work) {
  // The ports are compiled into the build, so keeping to the same ones keeps Metro's cache.
  const emulators = await startEmulators({ projectId: 'demo-andon-test', firstPort: 19_100 });
  process.once('SIGINT', () => process.exit(130));
  try {
    await exportApp(inLocal('web'), settingsFor(emulators.env));
    Object.assign(process.env, emulators.env, { APP_URL: await serve(inLocal('web')) });
    return await work();
  } finally {
    await emulators.stop();
  }
}
