// The four tabs of Analysis: ranks the rows of the driver's records or the pool's, and shades them.

import { METHODS } from '../vocabulary.js';
import { ownFigures } from './ownFigures.js';
import { pooledFigures } from './pooledFigures.js';
import { ridesIn } from './totals.js';

const MIN_OWN_RIDES = 10;
export const MIN_SAMPLES = 3;

const WAITING_METHODS = METHODS.filter((method) => method !== 'cruise');
const LEVEL_STARTS = [0.2, 0.4, 0.6, 0.8];
const MIDDLE_LEVEL = 2;

// Each level holds a fifth of the rows, so that one airport does not leave the whole city pale.
// Thin rows neither set the scale nor outshine the rest. `rows` are best first, and `sign` is −1
// where less is better.
function withHeat(rows, field, sign = 1) {
  const solid = rows.filter((row) => !row.thin);
  const scale = (solid.length > 0 ? solid : rows).map((row) => row[field]).reverse();
  const starts = LEVEL_STARTS.map((share) => scale[Math.ceil(share * (scale.length - 1))]);
  const heat = new Map();
  for (const row of rows) {
    let level = 0;
    while (level < starts.length && sign * row[field] >= sign * starts[level]) level += 1;
    row.level = row.thin && solid.length > 0 ? Math.min(level, MIDDLE_LEVEL) : level;
    if (!heat.has(row.cell)) heat.set(row.cell, { cell: row.cell, level: row.level });
  }
  const legend = { worst: scale[0] ?? null, best: scale.at(-1) ?? null };
  return { rows, heat: [...heat.values()], legend };
}

function rankByPay(rows) {
  for (const row of rows) row.thin = row.rides < MIN_SAMPLES;
  rows.sort((a, b) => b.yenPerHour - a.yenPerHour || b.rides - a.rides);
  const thinLast = rows.filter((row) => !row.thin).concat(rows.filter((row) => row.thin));
  return withHeat(thinLast, 'yenPerHour');
}

// The pool has no gaps, so its cells all tie and are ranked by their rides.
function rankByGap(rows, source) {
  const ranked = rows
    .filter((row) => row.rides >= MIN_SAMPLES)
    .sort((a, b) => a.medianGapMin - b.medianGapMin || b.rides - a.rides);
  return source === 'own' ? withHeat(ranked, 'medianGapMin', -1) : withHeat(ranked, 'rides');
}

const TABS = {
  waiting: (figures) => rankByPay(figures.places(WAITING_METHODS)),
  cruising: (figures) => rankByPay(figures.places(['cruise'])),
  hourly: (figures) => ({ rows: figures.hours() }),
  nextFare: (figures, source) => rankByGap(figures.gaps(), source),
};

// What is unknown, such as a ride's weather, passes only while nothing is chosen for it.
const having = (items, field, chosen) =>
  chosen.length === 0 ? items : items.filter((item) => chosen.includes(item[field]));

const matching = (items, { weekdays, weathers, methods }) =>
  having(having(having(items, 'weekday', weekdays), 'weather', weathers), 'method', methods);

const inPeriod = (legs, { fromDate, toDate }) =>
  legs.filter(
    ({ date }) => (fromDate === null || date >= fromDate) && (toDate === null || date <= toDate),
  );

export function analyse({ tab, legs, pool, filter }) {
  const source = ridesIn(legs) < MIN_OWN_RIDES ? 'pooled' : 'own';
  const figures =
    source === 'own'
      ? ownFigures(matching(inPeriod(legs, filter), filter))
      : pooledFigures(matching(pool?.entries ?? [], filter));
  const result = TABS[tab](figures, source);
  return { source, rides: ridesIn(result.rows), ...result };
}
