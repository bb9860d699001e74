// The profile is kept as one record per field, so that each field syncs on its own: a theme
// change on a stale phone cannot turn secret mode off.

import { DEFAULT_PROFILE } from '@andon/core/records/blanks';

export const profileFrom = (fields) => ({
  ...DEFAULT_PROFILE,
  ...Object.fromEntries(fields.map(({ id, value }) => [id, value])),
});

export const readProfile = async (reader) => profileFrom(await reader.all('profile'));

export const writeProfile = (writer, fields) =>
  writer.save(
    'profile',
    Object.entries(fields).map(([id, value]) => ({ id, value })),
  );
