// The three cells in which the next hour should earn most, from own records and the pool.

import { sum } from '../lists.js';
import { metresBetween } from '../track/geometry.js';
import { METHODS } from '../vocabulary.js';
import { bandAround, momentOf, weighEvidence } from './evidence.js';
import { outlookFor } from './outlook.js';
import { reasonFrom } from './reason.js';
import { NO_POOL, indexLegs, indexPool } from './rideIndex.js';

export const SUGGESTED_CELLS = 3;
export const REACH_M = 3000;
// For when nothing is within reach, as after a ride out of the operating area.
const LONG_REACH_M = 15_000;
// Without a position, this many of the busiest cells of each source are considered.
const CELLS_WITHOUT_POSITION = 100;
// A degree of latitude or of longitude is longer than this everywhere in Japan.
const SHORTEST_DEGREE_M = 77_000;

// Imported rides may name no method.
const ANY_METHOD = [...METHODS, null];

// 1 − min(ownRides / 200, 0.8), arranged so that floating point gives exactly 0.2.
export const poolWeight = (ownRides) => Math.max(1 - ownRides / 200, 0.2);

// This and busiestCells return [cell, distanceM] pairs.
function cellsWithin(indexes, position, reachM) {
  const degrees = reachM / SHORTEST_DEGREE_M;
  const distances = new Map();
  for (const { places } of indexes) {
    for (const { cell, centre } of places) {
      const isClose =
        Math.abs(centre.lat - position.lat) < degrees &&
        Math.abs(centre.lng - position.lng) < degrees;
      if (isClose && !distances.has(cell)) distances.set(cell, metresBetween(position, centre));
    }
  }
  return [...distances].filter(([, distanceM]) => distanceM <= reachM);
}

function busiestCells(indexes, allows) {
  const cells = new Map();
  for (const { places } of indexes) {
    let wanted = CELLS_WITHOUT_POSITION;
    for (const { cell } of places) {
      if (!METHODS.some((method) => allows(cell, method))) continue;
      cells.set(cell, 0);
      if (--wanted === 0) break;
    }
  }
  return [...cells];
}

const entriesIn = (index, cell, methods) =>
  index.placeByCell.get(cell)?.entries.filter((entry) => methods.includes(entry.method)) ?? [];

// The car moves far more often than the hour turns, so each place keeps its latest evidence.
const latestEvidence = new WeakMap();

function evidenceIn(index, cell, methods, moment) {
  const place = index.placeByCell.get(cell);
  if (!place) return null;
  if (methods.length < ANY_METHOD.length) {
    const entries = entriesIn(index, cell, methods);
    return entries.length > 0 ? weighEvidence(entries, index, moment) : null;
  }
  let latest = latestEvidence.get(place);
  if (latest?.key !== moment.key) {
    latest = { key: moment.key, evidence: weighEvidence(place.entries, index, moment) };
    latestEvidence.set(place, latest);
  }
  return latest.evidence;
}

function outlookAt(hour, ownIndex, poolIndex) {
  // A young pool may know less about ordinary fares than the driver does.
  const wider = poolIndex.rides > ownIndex.rides ? poolIndex : ownIndex;
  const bandShare = sum(bandAround(hour), (inBand) => poolIndex.hourShares[inBand]);
  return outlookFor({
    pace: ownIndex.pace,
    usualFareYen: wider.usualFares[1][hour],
    meanFareYen: wider.meanFareYen,
    typicalRides: poolIndex.typicalRides * bandShare,
    poolWeight: poolWeight(ownIndex.allRides),
  });
}

function sourceOf({ own, pooled }) {
  if (own && pooled) return 'mixed';
  return own ? 'own' : 'pooled';
}

export function suggest({ legs, pool, now, date, weather, position, allows }) {
  const ownIndex = indexLegs(legs);
  const poolIndex = indexPool(pool ?? NO_POOL);
  const indexes = [ownIndex, poolIndex];
  const moment = momentOf({ now, date, weather });
  const expectedYenPerHour = outlookAt(moment.hour, ownIndex, poolIndex);

  function scoreAllowed(cells) {
    const scored = [];
    for (const [cell, distanceM] of cells) {
      const methods = ANY_METHOD.filter((method) => allows(cell, method));
      if (methods.length === 0) continue;
      const own = evidenceIn(ownIndex, cell, methods, moment);
      const pooled = evidenceIn(poolIndex, cell, methods, moment);
      if (!own && !pooled) continue;
      const score = expectedYenPerHour(pooled, own, distanceM);
      scored.push({ cell, distanceM, methods, own, pooled, score });
    }
    return scored;
  }

  let scored = scoreAllowed(
    position ? cellsWithin(indexes, position, REACH_M) : busiestCells(indexes, allows),
  );
  if (position && scored.length === 0)
    scored = scoreAllowed(cellsWithin(indexes, position, LONG_REACH_M));

  return scored
    .sort((a, b) => b.score - a.score)
    .slice(0, SUGGESTED_CELLS)
    .map((best) => ({
      cell: best.cell,
      score: Math.round(best.score),
      source: sourceOf(best),
      distanceM: position ? Math.round(best.distanceM) : null,
      ...reasonFrom(
        indexes.flatMap((index) => entriesIn(index, best.cell, best.methods)),
        moment,
      ),
    }));
}
