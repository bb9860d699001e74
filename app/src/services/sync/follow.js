// Follows the server: each collection upward from its stored cursor, and the profile.

import { receive } from './inbox';
import { advanceRestore } from './restore';

// Handles a watcher's pages strictly in turn, until one says `more` or sync stops. None follows a
// page that could not be saved, or the cursor would pass over its records.
function handlePages(watch, life, handle) {
  life.throwIfEnded();
  return new Promise((resolve, reject) => {
    let handled = Promise.resolve();
    function onPage(page) {
      handled = handled.then(() => handle(page));
      handled.catch(finish);
      if (page.more) finish();
    }
    function finish(error) {
      for (const release of releases.splice(0)) release();
      handled.then(() => (error ? reject(error) : resolve()), reject);
    }
    const releases = [watch(onPage, finish), life.atEnd(finish)];
  });
}

export async function followCollection({ logbook, cloud, life }, collection, onSaved) {
  const key = `sync.cursor.${collection}`;
  async function save(page) {
    await logbook.write(async (writer) => {
      await receive(writer, collection, page.records);
      await advanceRestore(writer, collection, page);
      if (page.records.length > 0) await writer.setLocal(key, page.cursor);
    });
    onSaved();
  }
  while (!life.ended) {
    const cursor = await logbook.read((reader) => reader.getLocal(key));
    await handlePages((...to) => cloud.watch(collection, cursor, ...to), life, save);
  }
}

export const followProfile = ({ logbook, cloud, life }, { onSaved, onOffline }) =>
  handlePages(cloud.watchProfile, life, async ({ offline, records }) => {
    if (offline) return onOffline();
    await logbook.write((writer) => receive(writer, 'profile', records));
    return onSaved();
  });
