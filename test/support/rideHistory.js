// Short ways to write a driver's past rides and a pool, for tests of analysis and suggestions.

import { legsOf } from '@andon/core/insight/legs';
import { cellCentre, cellOf } from '@andon/core/places/cells';
import { shiftLog } from './records.js';

export const TUESDAY = '2026-06-09';

// The cell that many steps north (about 460 m) and east (about 570 m) of one in Roppongi.
export const cellAt = (north, east) =>
  cellOf({ lat: 35.6645 + north / 240, lng: 139.734 + east / 160 });

export const pickupIn = (cell) => ({ onLat: cellCentre(cell).lat, onLng: cellCentre(cell).lng });
export const dropOffIn = (cell) => ({ offLat: cellCentre(cell).lat, offLng: cellCentre(cell).lng });

// The legs of `count` like rides, each a quarter of an hour long after `wait` vacant minutes.
export function ridesFrom(
  cell,
  count,
  { date = TUESDAY, from = '14:00', wait = 15, ...fields } = {},
) {
  const ride = { on: wait, off: wait + 15, method: 'cruise', fareYen: 2000, ...pickupIn(cell) };
  const log = shiftLog({
    depart: `${date} ${from}`,
    minutes: ride.off,
    rides: [{ ...ride, ...fields }],
  });
  return Array.from({ length: count }, () => legsOf(log)).flat();
}

export const pooledRides = (cell, rides, { fareYen = 2000, ...key } = {}) => ({
  cell,
  method: 'cruise',
  weekday: 2,
  hourFrom: 14,
  hourSpan: 1,
  weather: null,
  rides,
  fareSumYen: rides * fareYen,
  ...key,
});
