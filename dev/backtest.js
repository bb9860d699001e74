// Replays real taxi trips through the app's pooling and suggestions, and prints the lift as JSON.

import { parseArgs } from 'node:util';
import { TEST_DAYS, VALIDATION_DAYS, replay } from './backtest/replay.js';
import { readCabs } from './backtest/trips.js';

try {
  const { values, positionals } = parseArgs({
    options: { validate: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: node dev/backtest.js TRIPS.csv.gz [--validate]');
  }
  const cabs = await readCabs(positionals[0]);
  console.log(JSON.stringify(replay(cabs, values.validate ? VALIDATION_DAYS : TEST_DAYS)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
