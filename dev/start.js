// `npm start`: serves the app to a browser and a phone. Without app/.env it also starts the
// emulators, keeps their data between runs, and loads a demo driver.

import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import getPort from 'get-port';
import { MINUTE_MS } from '@andon/core/calendar';
import { buildPool } from '../functions/src/pool/build.js';
import { hasDemoDriver, seedAlerts, seedDemoDriver, seedPool } from './demo/seed.js';
import { DEMO_LOGIN } from './public/demoLogin.js';
import { connectAdmin } from './support/admin.js';
import { startEmulators } from './support/emulators.js';
import { expo, settingsFor } from './support/expo.js';
import { inLocal, inRoot } from './support/paths.js';

// Expo serves extra files only from inside the app's folder. Git and release builds ignore this one.
const PUBLIC_FOLDER = '.expo/public';

async function startBackEnd() {
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    projectId: 'demo-andon',
    firstPort: 9099,
    // Open to the local network, so that a phone can reach them.
    host: '0.0.0.0',
    dataFolder: inLocal('emulator-data'),
  });
  Object.assign(process.env, emulators.env);

  const admin = connectAdmin();
  if (!(await hasDemoDriver(admin))) {
    console.log('Loading the demo driver…');
    await seedPool(admin, Date.now());
    await seedDemoDriver(admin, Date.now());
  }
  await seedAlerts(admin, Date.now());
  // The emulator runs no schedules.
  setInterval(() => buildPool(admin.db, Date.now()).catch(console.error), 5 * MINUTE_MS);
  return emulators;
}

async function start() {
  const emulators = existsSync(inRoot('app/.env')) ? null : await startBackEnd();
  const port = await getPort({ port: 8081, host: '127.0.0.1' });
  console.log(`
  App               http://localhost:${port}
  Drive simulator   http://localhost:${port}/drive.html
  ${emulators ? `Demo driver       ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}\n  Firestore         ${process.env.FIRESTORE_EMULATOR_HOST}, project demo-andon` : 'Firebase project  from app/.env'}
`);

  await cp(inRoot('dev/public'), inRoot('app', PUBLIC_FOLDER), { recursive: true });
  const server = expo(['start', '--port', port, ...process.argv.slice(2)], {
    env: { EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER, ...(emulators && settingsFor(emulators.env)) },
    stdio: 'inherit',
    reject: false,
  });
  onStop = () => server.kill();
  const { exitCode } = await server;
  if (emulators) console.log("Saving the emulators' data…");
  await emulators?.stop();
  return exitCode ?? 0;
}

let onStop = () => process.exit(130);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => onStop());

process.exit(
  await start().catch((error) => {
    console.error(error.message);
    return 1;
  }),
);
