// Every collection and operation, for the owner, another driver and a signed-out caller.

import { collectionFields } from '@andon/core/records/schemas';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import { sampleProfile, sampleRecords } from '../../support/samples';
import { isAllowed, profileEdit, recordEdit, serverWrites, signedInAs, signedOut } from './callers';

const samples = sampleRecords('owner');
const READ = ['get', 'list'];
const closed = (path) => ({ path });

const LOGBOOK = [
  { path: 'users/owner', fields: profileEdit(sampleProfile), owner: ['create', 'update', 'get'] },
  ...Object.keys(collectionFields).map((name) => ({
    path: `users/owner/${name}/${samples[name].id}`,
    fields: recordEdit(samples[name]),
    owner: ['create', 'update', ...READ],
  })),
];

const PLACES = [
  ...LOGBOOK,
  ...['alerts/a', 'pooledCells/a', 'pooledPacks/a'].map((path) => ({
    path,
    owner: READ,
    other: READ,
  })),
  { path: 'deletedAccounts/owner', owner: ['get'] },
  closed('poolKeys/owner'),
  closed('poolWaiting/a'),
  closed('poolLedgers/a'),
  closed('rides/ride'),
  closed('users/owner/trackPoints/a'),
  closed('users/owner/rides/ride/notes/a'),
  closed('alerts/a/drafts/a'),
];

async function allowedOperations(firestore, { path, fields = recordEdit(samples.rides) }) {
  const target = doc(firestore, path);
  const outcomes = { create: await isAllowed(setDoc(target, fields)) };
  await serverWrites(path, fields);
  outcomes.update = await isAllowed(setDoc(target, fields));
  outcomes.get = await isAllowed(getDoc(target));
  outcomes.list = await isAllowed(getDocs(collection(firestore, target.parent.path)));
  outcomes.group = await isAllowed(getDocs(collectionGroup(firestore, target.parent.id)));
  outcomes.delete = await isAllowed(deleteDoc(target));
  return Object.keys(outcomes).filter((operation) => outcomes[operation]);
}

describe.each(PLACES)('$path', ({ owner = [], other = [], ...place }) => {
  test(`the owner may: ${owner.join(', ') || 'nothing'}`, async () => {
    expect(await allowedOperations(signedInAs('owner'), place)).toEqual(owner);
  });

  test(`another driver may: ${other.join(', ') || 'nothing'}`, async () => {
    expect(await allowedOperations(signedInAs('other'), place)).toEqual(other);
  });

  test('a signed-out caller may: nothing', async () => {
    expect(await allowedOperations(signedOut(), place)).toEqual([]);
  });
});

test.each(LOGBOOK)('$path is closed to the token of a deleted account', async (place) => {
  await serverWrites('deletedAccounts/owner', {});
  expect(await allowedOperations(signedInAs('owner'), place)).toEqual([]);
});
