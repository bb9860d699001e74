// Places in the checkout that the developer commands share.

import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => join(root, ...parts);

// Emulator data, builds and screenshots. Git ignores this folder.
export const inLocal = (...parts) => inRoot('.local', ...parts);
