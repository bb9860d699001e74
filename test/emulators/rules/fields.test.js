// The rules and core/records/schemas.js must judge every value of every field alike. The values
// tried are read off the schemas, so a new field or a changed range is tested without being listed.

import { collectionFields, profileFields, versionFields } from '@andon/core/records/schemas';
import { invalidField } from '@andon/core/records/validation';
import { doc, setDoc } from 'firebase/firestore';
import { sampleProfile, sampleRecords } from '../../support/samples';
import { isAllowed, profileEdit, recordEdit, signedInAs } from './callers';

const MISSING = undefined;
const ANY_TYPE = [MISSING, null, true, 10, 10.5, NaN, Infinity, '', '10', [], {}, new Date(0)];
const PATTERNED = [
  ...['a'.repeat(128), 'a'.repeat(129), 'a/b', 'a b', 'a\n'],
  ...['533935992', '53393599', '5339359920'],
  ...['2026-12-31', '2026-13-01', '2026-01-32', '2026-1-1'],
  ...['00:00', '23:59', '24:00', '09:60', '9:00'],
];

function edgesOf(schema) {
  if (schema.wrapped) return edgesOf(schema.wrapped);
  const ofLength = (length) => (schema.item ? Array(length).fill('a') : 'あ'.repeat(length));
  const steps = (schema.pipe ?? []).flatMap(({ type, requirement: limit }) => {
    if (type === 'min_value') return [limit, limit - 1, limit - 10];
    if (type === 'max_value') return [limit, limit + 1, limit + 10];
    if (type === 'multiple_of') return [limit * 2, limit * 1.5];
    if (type === 'max_length') return [ofLength(limit), ofLength(limit + 1)];
    return type === 'regex' ? PATTERNED : [];
  });
  const items = schema.item
    ? [['a'], ['a', 1], [null], [''], ['a,b'], ['a'.repeat(129)], [{}]]
    : [];
  return [...(schema.options ?? []), ...steps, ...items];
}

const withoutMissing = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== MISSING));

// `attempt` gives the record as the phone would store it, and the write that would send it.
async function expectAgreement(collection, schema, attempt) {
  const firestore = signedInAs('owner');
  const bySchema = [];
  const byRules = [];
  for (const [n, value] of [...ANY_TYPE, ...edgesOf(schema)].entries()) {
    const { record, path, fields } = attempt(value, n);
    bySchema.push([value, invalidField(collection, withoutMissing(record), 'owner') === null]);
    byRules.push([value, await isAllowed(setDoc(doc(firestore, path), withoutMissing(fields)))]);
  }
  expect(byRules).toEqual(bySchema);
}

describe.each(Object.entries(collectionFields))('%s', (collection, fields) => {
  const { editedAt, deviceId } = versionFields;

  test.each(Object.entries({ editedAt, deviceId, ...fields }))('%s', (field, schema) =>
    expectAgreement(collection, schema, (value, n) => {
      const record = recordEdit({
        ...sampleRecords('owner')[collection],
        id: `r${n}`,
        [field]: value,
      });
      return { record, path: `users/owner/${collection}/${record.id}`, fields: record };
    }),
  );
});

describe('the profile', () => {
  test.each(Object.entries(profileFields))('%s', (field, schema) =>
    expectAgreement('profile', schema, (value, n) => ({
      record: recordEdit({ id: field, value }),
      path: 'users/owner',
      fields: profileEdit({ ...sampleProfile, [field]: value }, { editedAt: n }),
    })),
  );
});
