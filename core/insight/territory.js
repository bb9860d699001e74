// Where and how a driver may pick up: inside the operating area, and by Ginza's night rule.

import { HOUR_MS, dateOf, hourOf, weekdayOf } from '../calendar.js';
import { cellOf } from '../places/cells.js';
import { operatingAreaOf } from '../places/labels.js';
import { isPublicHoliday } from './demandDay.js';

const TAMA_AREAS = ['north_tama', 'south_tama', 'west_tama'];

// The six cells that Ginza 5 to 8 chome touch, from Shimbashi up to Sukiyabashi.
const GINZA_CELLS = new Set(
  [35.665, 35.669, 35.672].flatMap((lat) => [139.76, 139.765].map((lng) => cellOf({ lat, lng }))),
);

// Weekdays from 22:00 to 01:00. The hour after midnight belongs to the evening before.
function isGinzaStandsOnly(now) {
  const hour = hourOf(now);
  if (hour >= 1 && hour < 22) return false;
  const evening = dateOf(now - HOUR_MS);
  const weekday = weekdayOf(evening);
  return weekday >= 1 && weekday <= 5 && !isPublicHoliday(evening);
}

// Until a depot in Tama is known, any of its three areas may be the driver's.
function areasOf(region, depot) {
  if (region === 'wards_mm') return ['wards'];
  const depotCell = depot && cellOf(depot);
  const depotArea = depotCell && operatingAreaOf(depotCell);
  return TAMA_AREAS.includes(depotArea) ? [depotArea] : TAMA_AREAS;
}

export function territoryRule({ region, depot, now }) {
  const areas = areasOf(region, depot);
  const standsOnly = isGinzaStandsOnly(now);
  return (cell, method) =>
    areas.includes(operatingAreaOf(cell)) &&
    !(standsOnly && method !== 'stand' && GINZA_CELLS.has(cell));
}
