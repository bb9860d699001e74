// What a cell's past rides say about a moment. Rides that match it count in full, and those of a
// wider match fill in while they are few.

import { hourOf } from '../calendar.js';
import { demandWeekday } from './demandDay.js';
import { eachHour, eachSpan } from './totals.js';

// Each widening (any weather, any weekday, any hour) takes a quarter off a ride's weight.
const WIDER_MATCH_WEIGHT = 0.75;
// However many they are, wider rides count as this many at most, so that close ones can prevail.
const MOST_WIDER_RIDES = 100;

export const bandAround = (hour) => [(hour + 23) % 24, hour, (hour + 1) % 24];

const BAND_SHARES = eachHour((hour) =>
  eachSpan(
    (from, span) => bandAround(hour).filter((at) => at >= from && at < from + span).length / span,
  ),
);

export function momentOf({ now, date, weather }) {
  const weekday = demandWeekday(date);
  const hour = hourOf(now);
  const shares = BAND_SHARES[hour];
  return {
    key: `${weekday} ${hour} ${weather}`,
    weekday,
    hour,
    weather,
    // How much of an entry's span lies within an hour of now.
    shareInBand: (entry) => shares[entry.hourSpan][entry.hourFrom],
  };
}

const emptyTally = () => ({
  rides: 0,
  fareYen: 0,
  usualFareYen: 0,
  pickupFeeYen: 0,
  vacantMin: 0,
  rideMin: 0,
});

function addEntry(tally, { rides, fareSumYen, leg }, share, usualFareYen) {
  tally.rides += share * rides;
  tally.fareYen += share * fareSumYen;
  tally.usualFareYen += share * rides * usualFareYen;
  // Only own rides have fees and times, and they are never shared between hours.
  if (!leg) return;
  tally.pickupFeeYen += leg.pickupFeeYen;
  tally.vacantMin += leg.vacantMin;
  tally.rideMin += leg.rideMin;
}

function fillIn(tally, wider) {
  if (wider.rides === 0) return tally;
  const weight = Math.min(WIDER_MATCH_WEIGHT, MOST_WIDER_RIDES / wider.rides);
  return {
    rides: tally.rides + weight * wider.rides,
    fareYen: tally.fareYen + weight * wider.fareYen,
    usualFareYen: tally.usualFareYen + weight * wider.usualFareYen,
    pickupFeeYen: tally.pickupFeeYen + weight * wider.pickupFeeYen,
    vacantMin: tally.vacantMin + weight * wider.vacantMin,
    rideMin: tally.rideMin + weight * wider.rideMin,
  };
}

// Weighted totals of some of an index's entries, and the plain number of rides around the hour.
export function weighEvidence(entries, { usualFares }, { weekday, hour, weather, shareInBand }) {
  const sameWeather = emptyTally();
  const sameWeekday = emptyTally();
  const sameHour = emptyTally();
  const otherHours = emptyTally();
  entries.forEach((entry) => {
    const usualFareYen = usualFares[entry.hourSpan][entry.hourFrom];
    const share = shareInBand(entry);
    if (share < 1) addEntry(otherHours, entry, 1 - share, usualFareYen);
    if (share === 0) return;
    const weatherFits = weather === null || entry.weather === null || entry.weather === weather;
    const onWeekday = weatherFits ? sameWeather : sameWeekday;
    addEntry(entry.weekday === weekday ? onWeekday : sameHour, entry, share, usualFareYen);
  });

  const bandRides = sameWeather.rides + sameWeekday.rides + sameHour.rides;
  const totals = fillIn(sameWeather, fillIn(sameWeekday, fillIn(sameHour, otherHours)));
  // Fares are restated at this hour's level, or a night spot would look good at noon too.
  totals.fareYen *= (usualFares[1][hour] * totals.rides) / totals.usualFareYen;
  return { totals, bandRides };
}
