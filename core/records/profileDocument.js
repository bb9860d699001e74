// The profile is one record per field on the phone, and one document on the server. There each
// field's version is a text that sorts as (editedAt, deviceId) does, which the rules compare cheaply.

import { profileFields } from './schemas.js';

const EDITED_AT_DIGITS = 16;

// A field that the server wrote without a version loses to any edit.
const UNVERSIONED = '0:server';

const versionText = ({ editedAt, deviceId }) =>
  `${String(editedAt).padStart(EDITED_AT_DIGITS, '0')}:${deviceId}`;

export const toProfileDocument = (records) => ({
  ...Object.fromEntries(records.map(({ id, value }) => [id, value])),
  versions: Object.fromEntries(records.map((record) => [record.id, versionText(record)])),
});

export const fromProfileDocument = (document) =>
  Object.keys(profileFields)
    .filter((id) => id in document)
    .map((id) => {
      const [editedAt, deviceId] = String(document.versions?.[id] ?? UNVERSIONED).split(':');
      return { id, value: document[id], editedAt: Number(editedAt), deviceId };
    });
