// What the owner may do to a document that is there: versions, tombstones and the server's fields.

import { collectionFields } from '@andon/core/records/schemas';
import { tombstone } from '@andon/core/records/versions';
import { deleteField, doc, getDoc, setDoc, writeBatch } from 'firebase/firestore';
import { sampleProfile, sampleRecords } from '../../support/samples';
import { isAllowed, profileEdit, recordEdit, serverWrites, signedInAs } from './callers';

const samples = sampleRecords('owner');
const RECORDS = Object.keys(collectionFields).map((name) => ({
  name,
  path: `users/owner/${name}/${samples[name].id}`,
  edit: (version) => recordEdit({ ...samples[name], ...version }),
}));
const PROFILE = { path: 'users/owner', edit: (version) => profileEdit(sampleProfile, version) };

let firestore;
beforeEach(() => {
  firestore = signedInAs('owner');
});

const mayReplace = (path, fields) => isAllowed(setDoc(doc(firestore, path), fields));
const mayMerge = (path, fields) => isAllowed(setDoc(doc(firestore, path), fields, { merge: true }));

describe.each([PROFILE, ...RECORDS])('$path', ({ path, edit }) => {
  test.each([
    ['an earlier edit', { editedAt: 999, deviceId: 'phone-z' }, false],
    ['the same instant on a lesser device', { deviceId: 'phone-a' }, false],
    ['a retry', {}, true],
    ['the same instant on a greater device', { deviceId: 'phone-z' }, true],
    ['a later edit', { editedAt: 10_000, deviceId: 'phone-a' }, true],
  ])('%s', async (_, version, allowed) => {
    await serverWrites(path, edit());
    expect(await mayMerge(path, edit(version))).toBe(allowed);
  });

  test("updatedAt is the server's time", async () => {
    const { updatedAt, ...untimed } = edit();
    expect(await mayReplace(path, untimed)).toBe(false);
    await serverWrites(path, { ...untimed, updatedAt: new Date(0) });
    expect(await mayMerge(path, untimed)).toBe(false);
    expect(await mayMerge(path, { ...untimed, updatedAt: new Date('2099-01-01') })).toBe(false);
  });

  test.each(['role', 'plan', 'anythingElse'])('only the server writes %s', async (field) => {
    expect(await mayReplace(path, { ...edit(), [field]: 'gold' })).toBe(false);
    expect(await mayReplace(path, edit())).toBe(true);
    expect(await mayMerge(path, { ...edit(), [field]: 'gold' })).toBe(false);

    await serverWrites(path, { ...edit(), [field]: 'basic' });
    expect(await mayMerge(path, { ...edit(), [field]: 'gold' })).toBe(false);
    expect(await mayMerge(path, { ...edit(), [field]: deleteField() })).toBe(false);
    expect(await mayReplace(path, edit())).toBe(false);
    expect(await mayMerge(path, edit({ editedAt: 2000 }))).toBe(true);
    expect((await getDoc(doc(firestore, path))).get(field)).toBe('basic');
  });
});

describe.each(RECORDS)('$name', ({ name, path, edit }) => {
  const deletion = recordEdit({ ...tombstone(samples[name].id), editedAt: 2000 });

  test('a tombstone has no content, and only a newer edit undoes it', async () => {
    await serverWrites(path, edit());
    expect(await mayMerge(path, deletion)).toBe(false);
    expect(await mayReplace(path, { ...deletion, deleted: 'yes' })).toBe(false);
    expect(await mayReplace(path, deletion)).toBe(true);
    expect(await mayReplace(path, edit())).toBe(false);
    expect(await mayReplace(path, edit({ editedAt: 3000 }))).toBe(true);
  });

  test("the id is the document's", async () => {
    expect(await mayReplace(path, edit({ id: 'another' }))).toBe(false);
    expect(await mayReplace(`users/owner/${name}/a b`, edit({ id: 'a b' }))).toBe(false);
  });

  test('a valid edit replaces a document whose version is malformed', async () => {
    await serverWrites(path, edit({ editedAt: 'yesterday' }));
    expect(await mayMerge(path, edit())).toBe(true);
  });
});

describe('the fields of the profile', () => {
  const { path } = PROFILE;
  beforeEach(() => serverWrites(path, profileEdit({ secretMode: true }, { editedAt: 5000 })));

  test('have a version each', async () => {
    expect(await mayMerge(path, profileEdit({ theme: 'dark' }))).toBe(true);
    expect(await mayMerge(path, profileEdit({ secretMode: false }))).toBe(false);
  });

  test.each([
    ['a value without a version', { theme: 'dark' }],
    ['a version without a value', { versions: profileEdit({ theme: 'dark' }).versions }],
    ['a malformed version', { versions: { secretMode: 'z' } }],
    ['a version for an unknown field', { versions: profileEdit({ role: 'admin' }).versions }],
    ['removing a version', { versions: { secretMode: deleteField() } }],
    ['removing all versions', { versions: deleteField() }],
    ['versions that are no map', { versions: 'none' }],
    ['removing a value', { secretMode: deleteField() }],
  ])('refuse %s', async (_, fields) => {
    expect(await mayMerge(path, { updatedAt: PROFILE.edit().updatedAt, ...fields })).toBe(false);
  });
});

test("a full batch of rides stays within the rules' limits, new and edited", async () => {
  for (const editedAt of [1000, 2000]) {
    const batch = writeBatch(firestore);
    for (let n = 0; n < 200; n += 1) {
      const ride = recordEdit({ ...samples.rides, id: `r${n}`, editedAt });
      batch.set(doc(firestore, 'users/owner/rides', ride.id), ride);
    }
    expect(await isAllowed(batch.commit())).toBe(true);
  }
});
