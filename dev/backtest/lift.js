// The backtest's measure: what the rides that began in a suggested cell earned, against their peers.

import { HOUR_MS } from '@andon/core/calendar';
import { groupBy, sum } from '@andon/core/lists';
import { cellOf } from '@andon/core/places/cells';
import { metresBetween } from '@andon/core/track/geometry';
import { LONGEST_WAIT_MS } from './trips.js';

const DISTANCE_STEP_M = 500;
const LAST_STEP = 7;
const AIRPORT = { lat: 35.548, lng: 139.78 };
const AIRPORT_RADIUS_M = 2500;

function testRide(cab, before, ride) {
  const position = { lat: before.offLat, lng: before.offLng };
  const pickup = { lat: ride.onLat, lng: ride.onLng };
  const step = Math.min(Math.floor(metresBetween(position, pickup) / DISTANCE_STEP_M), LAST_STEP);
  return {
    // All that an adviser is told.
    question: { cab: cab.id, now: before.offAt, position },
    cell: cellOf(pickup),
    revenueYen: ride.fareYen,
    ms: ride.offAt - before.offAt,
    peerGroup: `${Math.floor(before.offAt / HOUR_MS)} ${step}`,
    atAirport: metresBetween(pickup, AIRPORT) <= AIRPORT_RADIUS_M,
  };
}

// The rides of the period that followed a drop-off closely enough, in the order of those drop-offs.
export function testRidesOf(cabs, from, until) {
  const ridesOf = (cab) =>
    cab.rides.flatMap((ride, n) => {
      const before = cab.rides[n - 1];
      const follows = before && ride.onAt - before.offAt <= LONGEST_WAIT_MS;
      return follows && ride.onAt >= from && ride.onAt < until ? testRide(cab, before, ride) : [];
    });
  return cabs.flatMap(ridesOf).sort((a, b) => a.question.now - b.question.now);
}

const revenueOf = (rides) => sum(rides, (ride) => ride.revenueYen);
const timeOf = (rides) => sum(rides, (ride) => ride.ms);
const percent = (share) => Math.round(share * 1000) / 10;

function liftPct(rides, hits) {
  let earned = 0;
  let expected = 0;
  for (const peers of groupBy(rides, (ride) => ride.peerGroup).values()) {
    const advised = peers.filter((ride) => hits.has(ride));
    earned += revenueOf(advised);
    expected += advised.length && (timeOf(advised) * revenueOf(peers)) / timeOf(peers);
  }
  return expected > 0 ? percent(earned / expected - 1) : null;
}

// `adviser(question)` returns the cells that it suggests.
export function measureLift(rides, adviser) {
  const hits = new Set(rides.filter((ride) => adviser(ride.question).includes(ride.cell)));
  const inTown = rides.filter((ride) => !ride.atAirport);
  return {
    pickups: hits.size,
    pickupsPct: percent(hits.size / rides.length),
    liftPct: liftPct(rides, hits),
    liftWithoutAirportPct: liftPct(inTown, hits),
  };
}
