// Imports a module that reaches into app/, whose imports leave out the extensions that Node needs.

import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { inLocal, inRoot } from './paths.js';

export async function importBundled(pathInRoot) {
  const outfile = inLocal('bundled', basename(pathInRoot));
  await build({
    entryPoints: [inRoot(pathInRoot)],
    bundle: true,
    packages: 'external',
    format: 'esm',
    platform: 'node',
    outfile,
  });
  return import(pathToFileURL(outfile));
}
