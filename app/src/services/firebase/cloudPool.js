// The pool's side of Firebase: uploading a batch, and fetching the published packs.

import { collection, getDocsFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

export const createCloudPool = (firestore, functions) => ({
  // Resolves once the server has had its last word on the batch, and rejects if it is worth
  // sending again. A batch that is refused as invalid would be refused for ever.
  async upload(samples) {
    try {
      await httpsCallable(functions, 'uploadPooled')({ samples });
    } catch (error) {
      if (error.code !== 'functions/invalid-argument') throw error;
    }
  },

  // From the server only: offline, the cache would answer that the pool is empty.
  async fetchPacks() {
    const { docs } = await getDocsFromServer(collection(firestore, 'pooledPacks'));
    return docs.map((pack) => pack.data());
  },
});
