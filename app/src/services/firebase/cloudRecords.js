// One driver's records in Firestore. It hands on only what the server confirmed: the SDK also
// answers from its cache, and lays this phone's unacknowledged writes over what it reads.

import { fromProfileDocument, toProfileDocument } from '@andon/core/records/profileDocument';
import { collectionFields, versionFields } from '@andon/core/records/schemas';
import {
  Timestamp,
  collection,
  deleteField,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  endBefore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  waitForPendingWrites,
  where,
  writeBatch,
} from 'firebase/firestore';

const PAGE_SIZE = 300;
const WITH_METADATA = { includeMetadataChanges: true };

// Names every field that this version knows, so that a merge leaves only the others as they are.
const toDocument = (name, record) =>
  Object.fromEntries([
    ...Object.keys(versionFields).map((field) => [field, record[field]]),
    ['deleted', record.deleted ?? deleteField()],
    ...Object.keys(collectionFields[name]).map((field) => [
      field,
      record.deleted ? deleteField() : record[field],
    ]),
  ]);

function toRecord(snapshot) {
  const { updatedAt, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id };
}

const toProfileRecords = (snapshot) => fromProfileDocument(snapshot.data() ?? {});

function toCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

export function createCloudRecords(firestore, userId) {
  const user = doc(firestore, 'users', userId);

  // Texts sort after times, so the bounds keep an updatedAt of any other type out of the cursor.
  const changesAfter = (name, cursor) =>
    query(
      collection(user, name),
      orderBy('updatedAt'),
      orderBy(documentId()),
      cursor
        ? startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)
        : startAfter(new Timestamp(0, 0)),
      endBefore(''),
    );

  async function readConfirmed(read, target) {
    const snapshot = await read(target);
    if (!snapshot.metadata.hasPendingWrites) return snapshot;
    await waitForPendingWrites(firestore);
    return readConfirmed(read, target);
  }

  async function fetchWhere(name, ...constraints) {
    const target = query(collection(user, name), ...constraints);
    return (await readConfirmed(getDocsFromServer, target)).docs.map(toRecord);
  }

  return {
    // All of the entries, each a { collection, record }, are written or none. Offline, it waits.
    async send(entries) {
      const batch = writeBatch(firestore);
      const merge = (target, fields) =>
        batch.set(target, { ...fields, updatedAt: serverTimestamp() }, { merge: true });
      const profile = [];
      for (const { collection: name, record } of entries) {
        if (name === 'profile') profile.push(record);
        else merge(doc(user, name, record.id), toDocument(name, record));
      }
      if (profile.length > 0) merge(user, toProfileDocument(profile));
      await batch.commit();
    },

    // Every fetch resolves to a list of records, empty when the server has none.
    async fetchOne(name, id) {
      if (name === 'profile') {
        const fields = toProfileRecords(await readConfirmed(getDocFromServer, user));
        return fields.filter((field) => field.id === id);
      }
      const snapshot = await readConfirmed(getDocFromServer, doc(user, name, id));
      return snapshot.exists() ? [toRecord(snapshot)] : [];
    },
    fetchAll: (name) => fetchWhere(name),
    fetchLatestShift: () => fetchWhere('shifts', orderBy('departAt', 'desc'), limit(1)),
    fetchOfShift: (name, shiftId) => fetchWhere(name, where('shiftId', '==', shiftId)),

    count: async (name) => (await getCountFromServer(changesAfter(name, null))).data().count,

    // Reports { records, cursor, more } once the server has answered, and again on each change.
    // After a page with `more`, watch again from its cursor.
    watch(name, cursor, onPage, onError) {
      const reported = new Map();
      const isNews = (found) => !reported.get(found.id)?.isEqual(found.get('updatedAt'));
      const onResult = ({ docs, metadata }) => {
        if (metadata.fromCache || metadata.hasPendingWrites) return;
        const news = docs.filter(isNews);
        for (const found of news) reported.set(found.id, found.get('updatedAt'));
        onPage({
          records: news.map(toRecord),
          cursor: docs.length > 0 ? toCursor(docs.at(-1)) : cursor,
          more: docs.length === PAGE_SIZE,
        });
      };
      const page = query(changesAfter(name, cursor), limit(PAGE_SIZE));
      return onSnapshot(page, WITH_METADATA, onResult, onError);
    },

    // Reports { records }, none if there is no profile, or { offline } when the connection is lost.
    watchProfile(onPage, onError) {
      const onResult = (snapshot) => {
        const { fromCache, hasPendingWrites } = snapshot.metadata;
        if (hasPendingWrites) return;
        onPage(fromCache ? { offline: true } : { records: toProfileRecords(snapshot) });
      };
      return onSnapshot(user, WITH_METADATA, onResult, onError);
    },

    isAccountDeleted: async () =>
      (await getDocFromServer(doc(firestore, 'deletedAccounts', userId))).exists(),

    // On a phone the SDK is not told when the network returns, and may wait a minute to try again.
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
