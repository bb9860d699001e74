// Times analysis and suggestions on a made-up logbook and a pool of the largest size. It imports
// only core, so that the same code can be timed in a browser and in Node.

import { DAY_MS, HOUR_MS, MINUTE_MS, dateOf, startOfDate } from '@andon/core/calendar';
import { analyse } from '@andon/core/insight/analysis';
import { legsOf } from '@andon/core/insight/legs';
import { suggest } from '@andon/core/insight/suggestions';
import { territoryRule } from '@andon/core/insight/territory';
import { cellOf } from '@andon/core/places/cells';
import { newRide, newShift } from '@andon/core/records/blanks';
import { METHODS, WEATHERS } from '@andon/core/vocabulary';

const TOKYO_STATION = { lat: 35.681, lng: 139.767 };
const NOW = startOfDate('2026-06-12') + 22 * HOUR_MS;
const RIDES_PER_SHIFT = 25;
const POOL_ENTRIES = 60_000;
const TABS = ['waiting', 'cruising', 'hourly', 'nextFare'];
const EVERYTHING = { fromDate: null, toDate: null, weekdays: [], weathers: [], methods: [] };

const times = (length, make) => Array.from({ length }, (_, n) => make(n));

// Scattered over 15 km, and thickest in the middle.
function positionOf(n) {
  const degrees = 0.15 * ((n * Math.SQRT2) % 1) ** 2;
  return {
    lat: TOKYO_STATION.lat + degrees * Math.sin(n),
    lng: TOKYO_STATION.lng + degrees * Math.cos(n),
  };
}

function logOf(day) {
  const departAt = NOW - (2 * day + 2) * DAY_MS - 14 * HOUR_MS;
  const rides = times(RIDES_PER_SHIFT, (row) => {
    const n = day * RIDES_PER_SHIFT + row;
    const onAt = departAt + (row * 45 + 10 + (n % 17)) * MINUTE_MS;
    const [on, off] = [positionOf(2 * n), positionOf(2 * n + 1)];
    return newRide({
      onAt,
      offAt: onAt + 15 * MINUTE_MS,
      onLat: on.lat,
      onLng: on.lng,
      offLat: off.lat,
      offLng: off.lng,
      method: METHODS[n % 5],
      weather: WEATHERS[day % 4],
      fareYen: 500 + (n % 53) * 100,
    });
  });
  return { shift: newShift({ departAt, returnAt: departAt + 20 * HOUR_MS }), rides, breaks: [] };
}

function entryOf(n) {
  const hourSpan = [1, 1, 1, 1, 1, 1, 1, 4, 4, 4, 24][n % 11];
  return {
    cell: cellOf(positionOf(n)),
    method: METHODS[n % 5],
    weekday: hourSpan === 1 ? n % 7 : null,
    hourFrom: (n % 24) - (n % hourSpan),
    hourSpan,
    weather: hourSpan === 1 ? WEATHERS[(n % 13) % 4] : null,
    rides: 5 + (n % 19),
    fareSumYen: (5 + (n % 19)) * (1500 + (n % 31) * 100),
  };
}

// The median of five runs.
function millisecondsFor(work) {
  const runs = times(5, (n) => {
    const start = performance.now();
    work(n);
    return performance.now() - start;
  });
  return Number(runs.sort((a, b) => a - b)[2].toPrecision(2));
}

export function measureSpeed(rides) {
  const logs = times(rides / RIDES_PER_SHIFT, logOf);
  const legs = logs.flatMap(legsOf);
  // Packs hold their entries cell by cell.
  const entries = times(POOL_ENTRIES, entryOf).sort((a, b) => a.cell - b.cell);
  const pool = JSON.parse(JSON.stringify({ entries }));
  const allows = territoryRule({ region: 'wards_mm', depot: null, now: NOW });
  const moment = { now: NOW, date: dateOf(NOW), weather: 'rain', position: TOKYO_STATION };

  const suggestion = (change) =>
    millisecondsFor((n) => suggest({ legs, pool, allows, ...moment, ...change(n) }));
  const slowestTab = (ownLegs) =>
    Math.max(
      ...TABS.map((tab) =>
        millisecondsFor(() => analyse({ tab, legs: ownLegs, pool, filter: EVERYTHING })),
      ),
    );

  return {
    'Filter change, slowest tab': slowestTab(legs),
    'Filter change, pooled data': slowestTab([]),
    'Suggestion, the car moved': suggestion((n) => ({ position: positionOf(n) })),
    'Suggestion, a new hour': suggestion((n) => ({ now: NOW + n * HOUR_MS })),
    'Suggestion, a new hour, no position': suggestion((n) => ({
      now: NOW + n * HOUR_MS,
      position: null,
    })),
    'Suggestion, a ride added': suggestion(() => ({ legs: [...legs] })),
    'Suggestion, a new pool': suggestion(() => ({ pool: { ...pool } })),
    'Baseline: working from the records again': millisecondsFor(() => logs.flatMap(legsOf)),
  };
}
