// Why a cell is suggested: the plain count and mean fare of the past rides that are most like now.

import { groupBy, sum } from '../lists.js';
import { ENOUGH_RIDES } from './outlook.js';
import { ridesIn } from './totals.js';

const faresIn = (entries) => sum(entries, (entry) => entry.fareSumYen);

// Stricter than the score: a reason claims only what is known of its rides.
function narrowestMatch(entries, { weekday, weather, shareInBand }) {
  const sameHour = entries.filter((entry) => shareInBand(entry) >= 0.5);
  const sameWeekday = sameHour.filter((entry) => entry.weekday === weekday);
  const sameWeather = sameWeekday.filter((entry) => weather !== null && entry.weather === weather);
  const enough = Math.min(ENOUGH_RIDES, ridesIn(entries));
  const matches = { weather: sameWeather, weekday: sameWeekday, hour: sameHour, any: entries };
  return Object.entries(matches).find(([, matching]) => ridesIn(matching) >= enough);
}

// By what it has earned in all, which one long fare sways less than a mean.
function bestMethod(entries) {
  const known = entries.filter((entry) => entry.method !== null);
  const byMethod = [...groupBy(known, (entry) => entry.method).values()];
  return byMethod.sort((a, b) => faresIn(b) - faresIn(a))[0]?.[0].method ?? null;
}

export function reasonFrom(entries, moment) {
  const [match, matching] = narrowestMatch(entries, moment);
  const rides = ridesIn(matching);
  return {
    method: bestMethod(matching),
    why: { rides, meanFareYen: Math.round(faresIn(matching) / rides), match },
  };
}
