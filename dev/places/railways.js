// Station positions and surface tracks around Tokyo, from the japan-train-data package.

import { groupBy, sum } from '@andon/core/lists';
import { boxAround, gapBetween, overlaps, toPoint } from '@andon/core/places/plane';
import trainData from 'japan-train-data';

export const REGION = boxAround([
  toPoint({ lat: 34.85, lng: 138.7 }),
  toPoint({ lat: 36.2, lng: 140.95 }),
]);

const SAME_STATION_M = 1000;
// The package lists a line's branches one after another, so a longer hop is not a track.
const LONGEST_HOP_M = 8500;
const EXPRESS_DETOUR = 1.3;
// A driver steers by what can be seen from the road.
const UNDERGROUND =
  /^(東京メトロ|都営|ブルーライン|グリーンライン|みなとみらい|りんかい|埼玉高速|京王新線)/;

const stops = trainData.lines
  .flatMap((line) => line.stations)
  .map(({ id, name, location }) => ({ id, name: name.ja, ...toPoint(location) }))
  .filter((stop) => overlaps(boxAround([stop]), REGION));

// Each line has its own stop at a station. The station is their middle.
const stationOfStop = new Map();
for (const namesakes of groupBy(stops, (stop) => stop.name).values()) {
  const firstNear = (stop) => namesakes.find((other) => gapBetween(stop, other) < SAME_STATION_M);
  for (const platforms of groupBy(namesakes, firstNear).values()) {
    const mean = (axis) => sum(platforms, (stop) => stop[axis]) / platforms.length;
    const station = { name: platforms[0].name, x: mean('x'), y: mean('y'), neighbours: [] };
    for (const { id } of platforms) stationOfStop.set(id, station);
  }
}

export const stationsByName = groupBy(new Set(stationOfStop.values()), ({ name }) => name);

const isReachable = (from, to, withinM) =>
  gapBetween(from, to) <= withinM &&
  (from === to ||
    from.neighbours.some(
      (next) =>
        gapBetween(next, to) < gapBetween(from, to) &&
        isReachable(next, to, withinM - gapBetween(from, next)),
    ));

const hops = trainData.lines
  .filter((line) => !UNDERGROUND.test(line.name.ja))
  .map((line) => line.stations.map(({ id }) => stationOfStop.get(id)))
  .flatMap((stations) => stations.slice(1).map((to, index) => [stations[index], to]))
  .filter(([from, to]) => from && to && gapBetween(from, to) < LONGEST_HOP_M)
  .sort((a, b) => gapBetween(...a) - gapBetween(...b));

// Short hops are laid first, so an express that skips stations adds no second, straighter track.
export const tracks = [];
for (const [from, to] of hops) {
  if (isReachable(from, to, gapBetween(from, to) * EXPRESS_DETOUR)) continue;
  from.neighbours.push(to);
  to.neighbours.push(from);
  tracks.push([from, to]);
}
