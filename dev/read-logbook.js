// Prints what importing a logbook file into an empty account would add.

import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseDate } from '@andon/core/exchange/dates';
import { checkFileSize } from '@andon/core/exchange/limits';
import { EMPTY_LOGBOOK, planImport } from '@andon/core/exchange/plan';
import { readLogbookFile } from '@andon/core/exchange/readLogbookFile';
import { runAtOnce } from '@andon/core/exchange/steps';
import i18next from 'i18next';
import { inRoot } from './support/paths.js';

const USAGE = 'Usage: node dev/read-logbook.js FILE [--date YYYY-MM-DD]';

async function explain(problems) {
  const translation = JSON.parse(readFileSync(inRoot('app/src/i18n/en/importProblems.json')));
  const t = await i18next.init({
    lng: 'en',
    resources: { en: { translation } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  const text = problems.map((problem) => t(problem.code, problem)).join('\n');
  return problems[0].code === 'needs_date' ? `${text} Use --date YYYY-MM-DD.` : text;
}

try {
  const options = { date: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const date = values.date && parseDate(values.date);
  if (positionals.length !== 1 || date === null) throw new Error(USAGE);

  const [path] = positionals;
  checkFileSize(statSync(path).size);
  const file = runAtOnce(readLogbookFile(readFileSync(path), { date }));
  const { days, rides, breaks, revenueYen } = planImport(file, EMPTY_LOGBOOK).summary;
  console.log(JSON.stringify({ days, rides, breaks, revenueYen }));
} catch (error) {
  console.error(error.problems ? await explain(error.problems) : error.message);
  process.exitCode = 1;
}
