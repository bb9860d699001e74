// Operating areas and Ginza's night rule, at real places.

import { japanTime } from '../../test/support/records.js';
import { cellOf } from '../places/cells.js';
import { METHODS } from '../vocabulary.js';
import { territoryRule } from './territory.js';

const PLACES = {
  shinjuku: { lat: 35.69, lng: 139.7 },
  kichijoji: { lat: 35.703, lng: 139.58 },
  tachikawa: { lat: 35.698, lng: 139.414 },
  chofu: { lat: 35.652, lng: 139.544 },
  hachioji: { lat: 35.656, lng: 139.339 },
  ome: { lat: 35.79, lng: 139.258 },
  kawasaki: { lat: 35.531, lng: 139.697 },
};

test.each([
  ['wards_mm', 'tachikawa', ['shinjuku', 'kichijoji']],
  ['tama', 'tachikawa', ['tachikawa', 'chofu']],
  ['tama', 'hachioji', ['hachioji']],
  ['tama', 'nowhere', ['tachikawa', 'chofu', 'hachioji', 'ome']],
  ['tama', 'kawasaki', ['tachikawa', 'chofu', 'hachioji', 'ome']],
])('a %s driver who departed from %s', (region, depot, places) => {
  const allows = territoryRule({
    region,
    depot: PLACES[depot] ?? null,
    now: japanTime('2026-06-09 23:00'),
  });
  expect(Object.keys(PLACES).filter((name) => allows(cellOf(PLACES[name]), 'cruise'))).toEqual(
    places,
  );
});

test.each([
  ['just before ten on a Tuesday', '2026-06-09 21:59', METHODS],
  ['at ten', '2026-06-09 22:00', ['stand']],
  ['late on Friday night', '2026-06-13 00:59', ['stand']],
  ['at one', '2026-06-13 01:00', METHODS],
  ['on Saturday night', '2026-06-13 23:00', METHODS],
  ['late on Sunday night', '2026-06-15 00:30', METHODS],
  ['on a public holiday', '2026-02-11 23:00', METHODS],
])('Ginza 5 to 8 chome %s', (_, time, methods) => {
  const allows = territoryRule({ region: 'wards_mm', depot: null, now: japanTime(time) });
  const allowedAt = (position) => METHODS.filter((method) => allows(cellOf(position), method));
  expect(allowedAt({ lat: 35.6712, lng: 139.7638 })).toEqual(methods);
  expect(allowedAt({ lat: 35.6682, lng: 139.7605 })).toEqual(methods);
  expect(allowedAt(PLACES.shinjuku)).toEqual(METHODS);
});
