// A fix is { t, lat, lng, accuracyM, speedMps }; the last two are null when the phone gave none.
// This file decides which fixes are worth measuring.

import { SECOND_MS } from '../calendar.js';
import { metresBetween } from './geometry.js';

// At any longer spacing, a phone that gives no speed cuts winding streets short by over 3%.
export const SAMPLE_MS = 3 * SECOND_MS;
export const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 150 / 3.6;

const rounded = (value, scale) => Math.round(value * scale) / scale;

// Phones mark a missing accuracy or speed with a negative number.
const reported = (value) => (Number.isFinite(value) && value >= 0 ? rounded(value, 100) : null);

// Takes a location as browsers and expo-location both give it.
export const fixFrom = ({ timestamp, coords }) => ({
  t: Math.round(timestamp),
  lat: rounded(coords.latitude, 1e7),
  lng: rounded(coords.longitude, 1e7),
  accuracyM: reported(coords.accuracy),
  speedMps: reported(coords.speed),
});

export const isUsable = ({ lat, lng, accuracyM }) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  (accuracyM ?? 0) <= MAX_ACCURACY_M;

// iOS and browsers ignore the spacing that is asked of them, so a track keeps one fix per slot.
export const slotOf = (fix) => Math.floor(fix.t / SAMPLE_MS);

export const secondsBetween = (from, to) => (to.t - from.t) / SECOND_MS;

export const canReach = (from, to) =>
  metresBetween(from, to) <= MAX_SPEED_MPS * secondsBetween(from, to);
