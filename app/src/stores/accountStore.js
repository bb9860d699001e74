// Stores that hold one account's data. All are emptied together at sign-out, so that the next
// account on this phone sees nothing of the previous one.

import { create } from 'zustand';

const stores = [];

export function createAccountStore(initial) {
  const store = create(() => initial);
  stores.push(store);
  return store;
}

export const emptyAccountStores = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
