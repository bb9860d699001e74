// Starts Firebase's Auth, Firestore and Functions emulators under a demo project.

import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { execa } from 'execa';
import getPort from 'get-port';
import { inRoot, root } from './paths.js';

const SERVICES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

const runs = async (...command) =>
  !(await execa(command[0], command.slice(1), { reject: false })).failed;

async function firebaseCommand() {
  if (!(await runs('java', '-version'))) {
    throw new Error('The Firestore emulator needs Java. Install Java 17 or later and try again.');
  }
  const installed = await runs('firebase', '--version');
  return installed ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14'];
}

// Ports count up from `firstPort` where they are free, so tests can run beside `npm start`.
async function writeConfig(firstPort, host) {
  const config = JSON.parse(await readFile(inRoot('firebase.json'), 'utf8'));
  for (const [offset, service] of SERVICES.entries()) {
    const port = await getPort({ host, port: firstPort && firstPort + offset });
    config.emulators[service] = { host, port };
  }
  config.emulators.firestore.websocketPort = await getPort({ host });
  config.emulators.singleProjectMode = false;
  const file = inRoot(`firebase.${process.pid}.local.json`);
  await writeFile(file, JSON.stringify(config));
  return { file, ports: config.emulators };
}

export async function startEmulators({
  projectId = `demo-andon-${process.pid}`,
  only = 'auth,firestore,functions',
  firstPort,
  host = '127.0.0.1',
  dataFolder,
} = {}) {
  const [command, ...args] = await firebaseCommand();
  if (only.includes('functions')) {
    await execa('npm', ['run', 'build', '--workspace', 'functions'], { cwd: root });
  }
  const { file, ports } = await writeConfig(firstPort, host);
  args.push('emulators:start', '--only', only, '--project', projectId, '--config', file);
  if (dataFolder) {
    if (existsSync(`${dataFolder}/firebase-export-metadata.json`))
      args.push('--import', dataFolder);
    await mkdir(dataFolder, { recursive: true });
    args.push('--export-on-exit', dataFolder);
  }

  // In its own process group, so that Ctrl+C reaches it once, through stop(): a second
  // interrupt would make it quit without saving its data.
  const suite = execa(command, args, {
    cwd: root,
    all: true,
    reject: false,
    detached: true,
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '60', METADATA_SERVER_DETECTION: 'none' },
  });
  const interrupt = () => suite.exitCode === null && process.kill(-suite.pid, 'SIGINT');
  process.once('exit', interrupt);

  await new Promise((resolve, reject) => {
    suite.all.on('data', (text) => text.includes('All emulators ready') && resolve());
    suite.then(({ all }) => reject(new Error(`The Firebase emulators did not start:\n${all}`)));
  }).finally(() => rm(file));

  const address = (service) => `127.0.0.1:${ports[service].port}`;
  return {
    env: {
      GCLOUD_PROJECT: projectId,
      FIREBASE_AUTH_EMULATOR_HOST: address('auth'),
      FIRESTORE_EMULATOR_HOST: address('firestore'),
      FUNCTIONS_EMULATOR_HOST: address('functions'),
      // Keeps the Admin SDK from looking for Google Cloud credentials that it does not need.
      METADATA_SERVER_DETECTION: 'none',
    },
    async stop() {
      process.off('exit', interrupt);
      interrupt();
      await suite;
    },
  };
}
