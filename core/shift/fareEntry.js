// The Fare sheet's keypad. An entry is { amounts, field, typing }: the fare, pickup fee and
// tolls, which of them the keys go to, and whether a key has been pressed in it yet.

import { MAX_FARE_YEN } from '../vocabulary.js';

// One digit more than the largest fare, so that a slip shows and can be refused.
const LARGEST_TYPED = 9_999_999;

// A ride with no distance has no honest estimate, so its fare starts empty.
export const startEntry = (ride, pickupFeeYen) => ({
  amounts: { fareYen: ride.distanceM > 0 ? ride.fareYen : null, pickupFeeYen, tollYen: 0 },
  field: 'fareYen',
  typing: false,
});

export const chooseField = (entry, field) => ({ ...entry, field, typing: false });

export const setAmount = (entry, yen) => ({
  ...entry,
  amounts: { ...entry.amounts, [entry.field]: yen },
  typing: false,
});

// `key` is '0' to '9', '00' or 'back'. The first digit replaces what the field started with.
export function pressKey(entry, key) {
  const shown = String(entry.amounts[entry.field] ?? '');
  const digits = key === 'back' ? shown.slice(0, -1) : (entry.typing ? shown : '') + key;
  if (Number(digits) > LARGEST_TYPED) return entry;
  const cleared = entry.field === 'fareYen' ? null : 0;
  return { ...setAmount(entry, digits === '' ? cleared : Number(digits)), typing: true };
}

// The first field that cannot be saved, as { field, code }, or null.
export function entryProblem({ amounts }) {
  if (amounts.fareYen === null) return { field: 'fareYen', code: 'missing' };
  const field = Object.keys(amounts).find((name) => amounts[name] > MAX_FARE_YEN);
  return field ? { field, code: 'too_high' } : null;
}
