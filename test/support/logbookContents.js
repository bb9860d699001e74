// Opens a logbook with given records, and reads all of them back checked against the schemas.

import { collectionFields, versionFields } from '@andon/core/records/schemas';
import * as v from 'valibot';
import { createLogbook } from '../../app/src/services/logbook/logbook';
import { openNodeDatabase } from './sqlite.js';

export async function logbookWith(records, userId = 'driver') {
  const logbook = await createLogbook(openNodeDatabase(), { userId, deviceId: 'phone' });
  await logbook.write((writer) => writer.apply(records));
  return logbook;
}

// The live records by collection, in order of id and without their version.
export async function contentsOf(logbook) {
  const contents = {};
  for (const [collection, fields] of Object.entries(collectionFields)) {
    const schema = v.array(v.strictObject({ ...versionFields, ...fields }));
    contents[collection] = v
      .parse(schema, await logbook.read((reader) => reader.all(collection)))
      .map(({ editedAt, deviceId, ...record }) => record)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }
  return contents;
}
