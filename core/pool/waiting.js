// Rides wait in tallies, unseen, until five drivers share a key. A tally is { key, shares, stage },
// and a share is one contributor's { alias, since, rides, fareSumYen }.

import { plusDays } from '../calendar.js';
import { groupBy } from '../lists.js';
import { totalsOf } from './entries.js';
import { HOUR_SPANS, coarserKey, finestKey, keyId } from './keys.js';

const MIN_CONTRIBUTORS = 5;
export const BUILD_EVERY_HOURS = 3;
export const READY = 'ready';

// By hour span: how many days after its upload a share moves on or, from the last key, expires.
const PATIENCE_DAYS = { 1: 7, 4: 14, 24: 56 };

const earliestDate = (shares) => shares.map((share) => share.since).sort()[0];

// A stage is READY, or the hour span and the oldest upload date: one field that sorts, so that the
// build finds its work with no composite index.
const stageAt = (hourSpan, date) => `${hourSpan}h ${date}`;

const tallyOf = (key, shares) => ({
  key,
  shares,
  stage: shares.length >= MIN_CONTRIBUTORS ? READY : stageAt(key.hourSpan, earliestDate(shares)),
});

// The stages that have waited too long, finest first: what moves may complete a coarser tally.
export const overdueStages = (today) =>
  HOUR_SPANS.map((hourSpan) => ({
    from: stageAt(hourSpan, ''),
    until: stageAt(hourSpan, plusDays(today, -PATIENCE_DAYS[hourSpan])),
  }));

const mergeShares = (shares) =>
  [...groupBy(shares, (share) => share.alias)].map(([alias, own]) => ({
    alias,
    since: earliestDate(own),
    ...totalsOf(own),
  }));

// One tally for each key, with one share for each contributor.
export const mergeTallies = (tallies) =>
  [...groupBy(tallies, (tally) => keyId(tally.key)).values()].map((same) =>
    tallyOf(same[0].key, mergeShares(same.flatMap((tally) => tally.shares))),
  );

// `aliasIn(cell)` names the contributor within one cell. Only the upload's date is kept, since
// its exact time would tie a driver's shares together across cells.
export const talliesOfBatch = (samples, aliasIn, today) =>
  mergeTallies(
    samples.map((sample) => ({
      key: finestKey(sample),
      shares: [{ alias: aliasIn(sample.cell), since: today, rides: 1, fareSumYen: sample.fareYen }],
    })),
  );

// Splits overdue tallies into those that stay and those that move to a coarser key.
export function ageTallies(tallies, { until }) {
  const staying = [];
  const moving = [];
  for (const { key, shares } of tallies) {
    const isOverdue = (share) => stageAt(key.hourSpan, share.since) < until;
    const recent = shares.filter((share) => !isOverdue(share));
    const coarser = coarserKey(key);
    if (recent.length > 0) staying.push(tallyOf(key, recent));
    if (coarser) moving.push({ key: coarser, shares: shares.filter(isOverdue) });
  }
  return { staying, moving: mergeTallies(moving) };
}
