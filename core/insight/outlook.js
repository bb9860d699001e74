// What an hour spent on a cell can be expected to earn. docs/suggestions.md gives the reasoning.

import { sum } from '../lists.js';

// A ride and the search for it on an ordinary Tokyo shift, until the driver's own say otherwise.
export const TOKYO_LEG = { fareYen: 3000, pickupFeeYen: 0, vacantMin: 20, rideMin: 16 };
const TOKYO_TRUST_RIDES = 2;

// A cell's mean is half trusted at this many rides. One driver's rides need more than the pool's:
// they bring the luck of the wait as well as that of the fare.
const POOLED_TRUST_RIDES = 5;
const OWN_TRUST_RIDES = 30;

// Fewer rides than this are luck.
export const ENOUGH_RIDES = 3;
// A cell is half busy at this share of a typical cell's pickups.
const HALF_BUSY_SHARE = 0.3;
// Fares that turn up this rarely make the wait half as long again.
const RARE_FARES = 0.005;
// 20 km/h as the crow flies.
const DRIVE_M_PER_MIN = 333;
// How far a vacant cab gets, on average, before it takes a fare.
const VACANT_RUN_M = 1500;
// Up to this multiple of the ordinary rate, an estimate is taken at its word.
const GOOD_RATE = 1.05;

// The mean of `count` values that add up to `total`, as if `trust` more had equalled `broader`.
export const pullToward = (broader, trust, total, count) =>
  (broader * trust + total) / (trust + count);

// Never zero, so that it can be divided by.
export const meanFareOf = ({ rides, fareSumYen }) =>
  pullToward(TOKYO_LEG.fareYen, TOKYO_TRUST_RIDES, fareSumYen, rides);

const pullLegToward = (broader, trust, totals) => ({
  fareYen: pullToward(broader.fareYen, trust, totals.fareYen, totals.rides),
  pickupFeeYen: pullToward(broader.pickupFeeYen, trust, totals.pickupFeeYen, totals.rides),
  vacantMin: pullToward(broader.vacantMin, trust, totals.vacantMin, totals.rides),
  rideMin: pullToward(broader.rideMin, trust, totals.rideMin, totals.rides),
});

// The driver's mean leg. Pooled times are scaled from it, so that both scores share one clock.
export const paceOf = (legs) =>
  pullLegToward(TOKYO_LEG, TOKYO_TRUST_RIDES, {
    rides: legs.length,
    fareYen: sum(legs, (leg) => leg.fareYen),
    pickupFeeYen: sum(legs, (leg) => leg.pickupFeeYen),
    vacantMin: sum(legs, (leg) => leg.vacantMin),
    rideMin: sum(legs, (leg) => leg.rideMin),
  });

// Long rides use faster roads: four times the fare takes about twice the time.
export const estimatedLeg = (pace, fareYen, waitFactor) => ({
  fareYen,
  pickupFeeYen: pace.pickupFeeYen,
  vacantMin: pace.vacantMin * waitFactor,
  rideMin: pace.rideMin * Math.sqrt(fareYen / pace.fareYen),
});

// A leg's vacant time already holds the way to its pickup, so a drive overlaps it. This is the mean
// of the longer of the two, for waits that end at random: never under either.
export function yenPerHourOf({ fareYen, pickupFeeYen, vacantMin, rideMin }, distanceM = 0) {
  const driveMin = distanceM / DRIVE_M_PER_MIN;
  const emptyMin = driveMin + vacantMin * Math.exp(-driveMin / vacantMin);
  return (60 * (fareYen + pickupFeeYen)) / (emptyMin + rideMin);
}

// Given what is ordinary (the fare now and over the day, and the pickups of a typical cell), returns
// the function that rates a cell from its pooled and its own evidence, either of which may be null.
export function outlookFor({ pace, usualFareYen, meanFareYen, typicalRides, poolWeight }) {
  const goodRate = GOOD_RATE * yenPerHourOf(estimatedLeg(pace, usualFareYen, 1));

  return (pooled, own, distanceM) => {
    const pooledRides = pooled?.bandRides ?? 0;
    const ownRides = own?.bandRides ?? 0;
    const busyness = pooledRides && pooledRides / (pooledRides + HALF_BUSY_SHARE * typicalRides);
    // From 0 to 1: how surely a fare turns up here around this hour.
    const turnsUp = Math.max(busyness, ownRides / (ownRides + OWN_TRUST_RIDES));
    const fareYen = pooled
      ? pullToward(usualFareYen, POOLED_TRUST_RIDES, pooled.totals.fareYen, pooled.totals.rides)
      : usualFareYen;

    // Where long fares are plentiful every driver knows it, and they queue: Haneda, the big hotels.
    const queue = busyness * Math.max(0, fareYen / meanFareYen - 1);
    const lull = Math.max(
      1 - (pooledRides + ownRides) / ENOUGH_RIDES,
      RARE_FARES / (RARE_FARES + turnsUp),
    );
    const estimate = estimatedLeg(pace, fareYen, 1 + queue + lull);

    let rate = yenPerHourOf(estimate, distanceM);
    if (own) {
      const ownRate = yenPerHourOf(pullLegToward(estimate, OWN_TRUST_RIDES, own.totals), distanceM);
      rate = pooled ? poolWeight * rate + (1 - poolWeight) * ownRate : ownRate;
    }

    // A cell's edge is earned only if the next fare does come from it: fares must turn up there,
    // and the cab must arrive without being hailed on the way.
    if (rate <= goodRate) return rate;
    return goodRate + (rate - goodRate) * turnsUp * Math.exp(-distanceM / VACANT_RUN_M);
  };
}
