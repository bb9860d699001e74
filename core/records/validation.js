// Checks a whole record as the security rules do. Unknown fields pass: they belong to the server
// or to a newer version of the app, and are kept but never sent.

import * as v from 'valibot';
import { collectionFields, profileFields, versionFields } from './schemas.js';

const versioned = (fields) => v.object({ ...versionFields, ...fields });
const live = (fields) => versioned({ ...fields, deleted: v.optional(v.never()) });
const byName = (entries, toSchema) =>
  new Map(Object.entries(entries).map(([name, entry]) => [name, toSchema(entry)]));

const TOMBSTONE = versioned({ deleted: v.literal(true) });
const RECORDS = byName(collectionFields, live);
const PROFILE_FIELDS = byName(profileFields, (value) => live({ value }));

function schemaOf(collection, record) {
  if (collection === 'profile') return PROFILE_FIELDS.get(record.id);
  return RECORDS.has(collection) && record.deleted ? TOMBSTONE : RECORDS.get(collection);
}

// The name of the first field at fault, or null for a valid record.
export function invalidField(collection, record, userId) {
  const schema = schemaOf(collection, record);
  if (!schema) return 'id';
  const { issues } = v.safeParse(schema, record, { abortEarly: true });
  if (issues) return issues[0].path[0].key;
  return 'userId' in schema.entries && record.userId !== userId ? 'userId' : null;
}
