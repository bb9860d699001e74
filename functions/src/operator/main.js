// The operator's command: npm run operator -w functions -- <command>. See docs/alerts.md.

import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { commands } from './commands.js';

const USAGE = `Usage: npm run operator -w functions -- <command>

${Object.entries(commands)
  .map(([name, { usage, summary }]) => `  ${name} ${usage}\n      ${summary}`)
  .join('\n')}

Times are Japan time: 21:00, 25:30 or "2027-01-31 21:00". GCLOUD_PROJECT names the project.`;

function connect() {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error("Set GCLOUD_PROJECT to the Firebase project's id.");
  return getFirestore(initializeApp({ projectId }));
}

async function run([name, ...args]) {
  if (name === 'help' || name === '--help') return USAGE;
  if (!Object.hasOwn(commands, name)) throw new Error(USAGE);
  const command = commands[name];
  const { values, positionals } = parseArgs({
    args,
    options: command.options,
    allowPositionals: true,
  });
  if (positionals.length !== command.arguments) throw new Error(`Usage: ${name} ${command.usage}`);
  return command.run({ connect, now: Date.now(), options: values }, ...positionals);
}

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
