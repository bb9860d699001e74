// Runs one command against fresh emulators, for example:
//   node dev/with-emulators.js auth,firestore npx jest test/emulators/rules

import { execa } from 'execa';
import { startEmulators } from './support/emulators.js';

const [only, command, ...args] = process.argv.slice(2);
const { env, stop } = await startEmulators({ only });
const { exitCode } = await execa(command, args, { env, stdio: 'inherit', reject: false });
await stop();
process.exitCode = exitCode ?? 1;
