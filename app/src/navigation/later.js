// Components whose code is loaded just after the first screen, so that it does not delay it.

import { use } from 'react';

let parts = null;
let loading = null;

export function loadLaterParts() {
  loading ??= import('./laterParts').then(
    (loaded) => (parts = loaded),
    (error) => {
      // The failure is shown once, and "Try again" then fetches anew.
      setTimeout(() => (loading = null), 1000);
      throw error;
    },
  );
  return loading;
}

// Unlike React.lazy, this draws at once when the code is already here.
export const later = (name) =>
  function Later(props) {
    const Part = (parts ?? use(loadLaterParts()))[name];
    return <Part {...props} />;
  };
