// Where the car waited for a dispatch call. The app never sees the call itself, so this is the
// cell in which the car spent most of the vacant spell.

import { MINUTE_MS } from '../calendar.js';

// The last stay ends at the customer's door, and that much of it is waiting for them to come out.
const WAIT_AT_DOOR_MS = 5 * MINUTE_MS;

// `trail` lists { cell, t } for each cell that the car entered, in order.
export function waitCellOf(trail, vacantSince, onAt) {
  const stays = new Map();
  trail.forEach(({ cell, t }, n) => {
    const leftAt = trail[n + 1]?.t ?? onAt - WAIT_AT_DOOR_MS;
    const stayMs = leftAt - Math.max(t, vacantSince);
    if (stayMs > 0) stays.set(cell, (stays.get(cell) ?? 0) + stayMs);
  });
  return [...stays].sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
}
