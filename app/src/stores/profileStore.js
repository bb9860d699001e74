// The driver's settings: the profile, the fare tables and their own names for places.

import { DEFAULT_PROFILE } from '@andon/core/records/blanks';
import { profileFrom, writeProfile } from '../services/logbook/profile';
import { dropPoolQueue } from '../services/pool/poolQueue';
import { createAccountStore } from './accountStore';
import { changesAny, edit, mirror } from './logbookStore';

export { fareTableOf } from '../services/logbook/fareTable';

const COLLECTIONS = ['profile', 'fareTables', 'cellNames'];

export const useSettings = createAccountStore({
  profile: DEFAULT_PROFILE,
  fareTables: [],
  cellNames: {},
});

export const useProfile = () => useSettings((state) => state.profile);

export const isSetUp = ({ profile }) => profile.createdAt !== null;

async function readSettings(reader) {
  const { profile, fareTables, cellNames } = await reader.allOf(COLLECTIONS);
  return {
    profile: profileFrom(profile),
    fareTables,
    cellNames: Object.fromEntries(cellNames.map(({ id, name }) => [id, name])),
  };
}

export const followSettings = (logbook) =>
  mirror(logbook, useSettings, readSettings, changesAny(COLLECTIONS));

const writeFareTable = (writer, table) =>
  writer.save('fareTables', [{ ...table, id: table.region }]);

export const saveProfile = (fields) =>
  edit(async (writer) => {
    await writeProfile(writer, fields);
    if (fields.secretMode) await dropPoolQueue(writer);
  });

export const saveSetup = (fields, fareTable) =>
  edit(async (writer) => {
    await writeFareTable(writer, fareTable);
    await writeProfile(writer, { ...fields, createdAt: writer.now });
  });

export const saveFareTable = (table) => edit((writer) => writeFareTable(writer, table));

// An empty name gives the cell its built-in label back.
export const renameCell = (cell, name) =>
  edit((writer) =>
    name ? writer.save('cellNames', [{ id: cell, name }]) : writer.remove('cellNames', [cell]),
  );
