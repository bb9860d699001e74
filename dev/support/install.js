// Installs the packages when they are missing or older than the lockfile. Uses Node alone.

import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { inRoot, root } from './paths.js';

const changedAt = (file) => statSync(inRoot(file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  execSync('npm install --no-save', { cwd: root, stdio: 'inherit' });
}
