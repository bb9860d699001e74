// Packs functions/ as Firebase would upload it, then installs and loads it outside the checkout,
// where neither core nor the workspace's packages can be found.

import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, matchesGlob } from 'node:path';
import { execa } from 'execa';
import { inRoot, root } from './support/paths.js';

const FUNCTIONS = ['deleteAccount', 'scheduledBuild', 'uploadPooled'];

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));

const { source, predeploy, ignore } = (await readJson(inRoot('firebase.json'))).functions;
const isUploaded = (path) => !ignore.some((glob) => matchesGlob(basename(path), glob));

for (const command of predeploy) await execa(command, { cwd: root, shell: true });

const folder = await mkdtemp(join(tmpdir(), 'andon-functions-'));
const inFolder = execa({
  cwd: folder,
  env: { GCLOUD_PROJECT: 'demo-andon', METADATA_SERVER_DETECTION: 'none' },
});
try {
  await cp(inRoot(source), folder, { recursive: true, filter: isUploaded });
  await inFolder('npm', ['install', '--ignore-scripts', '--no-audit', '--prefer-offline']);
  const { main } = await readJson(join(folder, 'package.json'));
  const listExports = `console.log(Object.keys(await import('./${main}')).join())`;
  const { stdout } = await inFolder(process.execPath, ['--input-type=module', '-e', listExports]);
  assert.deepEqual(stdout.split(','), FUNCTIONS);
  console.log(`Installed and loaded outside the checkout: ${FUNCTIONS.join(', ')}.`);
} finally {
  await rm(folder, { recursive: true });
}
