// What a cell's past rides say about a moment, { weekday, hour, weather }. Rides that match it
// count in full, and those of a wider match fill in while they are few.

// Each widening (any weather, any weekday, any hour) takes a quarter off a ride's weight.
const WIDER_MATCH_WEIGHT = 0.75;
// However many they are, wider rides count as this many at most, so that close ones can prevail.
const MOST_WIDER_RIDES = 100;

export const bandAround = (hour) => [(hour + 23) % 24, hour, (hour + 1) % 24];

// How much of an entry's span lies within an hour of `hour`.
export function shareInBand({ hourFrom, hourSpan }, hour) {
  const intoSpan = (hour - hourFrom + 24) % 24;
  const hours =
    ((intoSpan + 23) % 24 < hourSpan) + (intoSpan < hourSpan) + ((intoSpan + 1) % 24 < hourSpan);
  return hours / hourSpan;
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
  if (!leg) return;
  tally.pickupFeeYen += leg.pickupFeeYen;
  tally.vacantMin += leg.vacantMin;
  tally.rideMin += leg.rideMin;
}

function fillIn(tally, wider) {
  const weight = Math.min(WIDER_MATCH_WEIGHT, MOST_WIDER_RIDES / wider.rides);
  for (const field in tally) tally[field] += weight * wider[field];
  return tally;
}

// Weighted totals of some of an index's entries, and the number of rides around the hour.
export function weighEvidence(entries, { usualFares }, { weekday, hour, weather }) {
  const sameWeather = emptyTally();
  const sameWeekday = emptyTally();
  const sameHour = emptyTally();
  const otherHours = emptyTally();
  for (const entry of entries) {
    const usualFareYen = usualFares[entry.hourSpan][entry.hourFrom];
    const share = shareInBand(entry, hour);
    if (share < 1) addEntry(otherHours, entry, 1 - share, usualFareYen);
    if (share === 0) continue;
    const weatherFits = weather === null || entry.weather === null || entry.weather === weather;
    const onWeekday = weatherFits ? sameWeather : sameWeekday;
    addEntry(entry.weekday === weekday ? onWeekday : sameHour, entry, share, usualFareYen);
  }

  const bandRides = sameWeather.rides + sameWeekday.rides + sameHour.rides;
  const totals = fillIn(sameWeather, fillIn(sameWeekday, fillIn(sameHour, otherHours)));
  // Fares are restated at this hour's level, or a night spot would look good at noon too.
  const fareYen = (totals.fareYen / totals.usualFareYen) * usualFares[1][hour];
  return { ...totals, fareYen: fareYen * totals.rides, bandRides };
}
