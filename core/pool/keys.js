// The keys under which rides are pooled: { cell, method, weekday, hourFrom, hourSpan, weather }.
// The finest covers one hour of a weekday in one weather, the next four hours, the last all day.

import { METHODS, WEATHERS } from '../vocabulary.js';

export const HOUR_SPANS = [1, 4, 24];

export const finestKey = ({ cell, method, weekday, hourBand, weather }) => ({
  cell,
  method,
  weekday,
  hourFrom: hourBand,
  hourSpan: 1,
  weather,
});

// Null for a key that already covers the whole day.
export function coarserKey(key) {
  const hourSpan = HOUR_SPANS[HOUR_SPANS.indexOf(key.hourSpan) + 1];
  if (!hourSpan) return null;
  const hourFrom = key.hourFrom - (key.hourFrom % hourSpan);
  return { cell: key.cell, method: key.method, weekday: null, hourFrom, hourSpan, weather: null };
}

// A key without its cell, as the digits of one number: method, hour (two), span, weekday, weather.
// Slots are stored, so METHODS and WEATHERS may only grow at their ends.
export const slotOf = ({ method, hourFrom, hourSpan, weekday, weather }) =>
  METHODS.indexOf(method) * 100_000 +
  hourFrom * 1000 +
  HOUR_SPANS.indexOf(hourSpan) * 100 +
  (weekday ?? 0) * 10 +
  (WEATHERS.indexOf(weather) + 1);

const digits = (slot, place, range) => Math.floor(slot / place) % range;

// An entry is a key with its totals.
export function entryAt(cell, slot, rides, fareSumYen) {
  const hourSpan = HOUR_SPANS[digits(slot, 100, 10)];
  return {
    cell,
    method: METHODS[digits(slot, 100_000, 10)],
    weekday: hourSpan === 1 ? digits(slot, 10, 10) : null,
    hourFrom: digits(slot, 1000, 100),
    hourSpan,
    weather: slot % 10 === 0 ? null : WEATHERS[(slot % 10) - 1],
    rides,
    fareSumYen,
  };
}

export const keyId = (key) => `${key.cell}-${slotOf(key)}`;
