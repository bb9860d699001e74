// Reads the model-labelled lists in dev/places/lists.

import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { inRoot } from '../support/paths.js';

export function readList(name) {
  const text = readFileSync(inRoot('dev/places/lists', `${name}.csv`), 'utf8');
  const options = { header: true, comments: '#', dynamicTyping: true, skipEmptyLines: true };
  const { data, errors } = Papa.parse(text, options);
  if (errors.length > 0) throw new Error(`${name}.csv, row ${errors[0].row}: ${errors[0].message}`);
  return data;
}
