// Components whose code is loaded just after the first screen, so that it does not delay it.

import { use } from 'react';
import { create } from 'zustand';
import { useLagging } from '../stores/afterPaint';

export const useLaterParts = create(() => null);

let loading = null;

export function loadLaterParts() {
  loading ??= import('./laterParts').then(
    (parts) => {
      useLaterParts.setState(parts, true);
      return parts;
    },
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
    const Part = (useLaterParts() ?? use(loadLaterParts()))[name];
    return <Part {...props} />;
  };

// For a part that nothing waits for: it is left out until the screen around it has been drawn.
export const unhurried = (name) =>
  function Unhurried() {
    const Part = useLagging(useLaterParts(), null)?.[name];
    return Part && <Part />;
  };
