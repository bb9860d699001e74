import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import en from './en/texts';
import ja from './ja/texts';

// Japanese has no singular, so plural forms count as one key.
const flatten = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key.replace(/_(one|other)$/, '')].join('.'), value]]
      : flatten(value, [...path, key]),
  );

const placeholders = (tree) =>
  Object.fromEntries(
    flatten(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

test('both languages have the same texts, with the same placeholders', () => {
  expect(placeholders(ja)).toEqual(placeholders(en));
});

test('every key that the code names has a text', () => {
  const source = join(__dirname, '..');
  const keys = flatten(en).map(([key]) => key);
  const named = readdirSync(source, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .map((file) => readFileSync(join(source, file), 'utf8'))
    .filter((code) => /\bt\(/.test(code))
    .flatMap((code) => [...code.matchAll(/['`](\w+\.[\w.]*)(['$])/g)])
    .filter(([, key]) => key.split('.')[0] in en);
  const missing = named.filter(([, key, end]) =>
    keys.every((known) => known !== key && !known.startsWith(end === '$' ? key : `${key}.`)),
  );
  expect(named.length).toBeGreaterThan(300);
  expect(missing.map(([, key]) => key)).toEqual([]);
});
