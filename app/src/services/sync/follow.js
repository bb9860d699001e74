// Follows the server: each collection upward from its stored cursor, and the profile.

import { receive } from './inbox';
import { advanceRestore } from './restore';

// Handles a watcher's pages strictly in turn, until one says `more` or the signal ends it. After
// a page that could not be saved none follows, or the cursor would pass over its records.
function handlePages(watch, signal, handle) {
  if (signal.aborted) return undefined;
  let release;
  return new Promise((resolve, reject) => {
    let handled = Promise.resolve();
    const onPage = (page) => {
      handled = handled.then(() => handle(page));
      handled.then(() => page.more && resolve(), reject);
      if (page.more) release();
    };
    const unsubscribe = watch(onPage, (error) => handled.then(() => reject(error), reject));
    signal.addEventListener('abort', resolve);
    release = () => {
      unsubscribe();
      signal.removeEventListener('abort', resolve);
    };
  }).finally(() => release?.());
}

export async function followCollection({ logbook, cloud, signal }, collection, onSaved) {
  const key = `sync.cursor.${collection}`;
  async function save(page) {
    await logbook.write(async (writer) => {
      await receive(writer, collection, page.records);
      await advanceRestore(writer, collection, page);
      if (page.records.length > 0) await writer.setLocal(key, page.cursor);
    });
    onSaved();
  }
  while (!signal.aborted) {
    const cursor = await logbook.read((reader) => reader.getLocal(key));
    await handlePages((...to) => cloud.watch(collection, cursor, ...to), signal, save);
  }
}

export const followProfile = ({ logbook, cloud, signal }, { onSaved, onOffline }) =>
  handlePages(cloud.watchProfile, signal, async ({ offline, records }) => {
    if (offline) return onOffline();
    await logbook.write((writer) => receive(writer, 'profile', records));
    return onSaved();
  });
