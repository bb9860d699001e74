// What the browser lets the page know of its location. It has no "always", and no settings that a
// page can open.

import { SECOND_MS } from '@andon/core/calendar';

const ACCESS_BY_STATE = { granted: 'while_using', denied: 'denied', prompt: 'unasked' };

export const canTrackInBackground = false;
export const canOpenSettings = false;

export async function readLocationAccess() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return ACCESS_BY_STATE[state];
}

// Only a request for a position brings up the prompt. Its timeout runs from the driver's answer.
export async function askForegroundAccess() {
  await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: SECOND_MS });
  });
  return readLocationAccess();
}

export const askBackgroundAccess = readLocationAccess;

export async function openLocationSettings() {}
