// Labels and operating areas at places that every Tokyo driver knows.

import { cellOf } from './cells.js';
import { placesIn } from './gazetteer.js';
import { operatingAreaOf, placeAt, placeOfCell } from './labels.js';
import { boxAt } from './plane.js';

const inBoth = ({ municipality, name }) =>
  `${municipality.ja} ${name.ja} / ${municipality.en} ${name.en}`;

test.each([
  ['渋谷区 渋谷 / Shibuya Shibuya', 35.6595, 139.7005],
  ['港区 西麻布 / Minato Nishi-Azabu', 35.6594, 139.7234],
  ['港区 六本木 / Minato Roppongi', 35.6633, 139.7323],
  ['中央区 銀座 / Chuo Ginza', 35.6712, 139.7651],
  ['新宿区 歌舞伎町 / Shinjuku Kabukicho', 35.6945, 139.7029],
  ['千代田区 東京駅 / Chiyoda Tokyo Station', 35.6812, 139.7671],
  ['港区 高輪ゲートウェイ / Minato Takanawa Gateway', 35.6354, 139.7405],
  ['大田区 羽田空港 第1 / Ota Haneda Airport T1', 35.5489, 139.7839],
  ['大田区 羽田空港 第2 / Ota Haneda Airport T2', 35.5511, 139.7881],
  ['大田区 羽田空港 第3 / Ota Haneda Airport T3', 35.5443, 139.7686],
  ['成田市 成田空港 第1 / Narita Narita Airport T1', 35.7647, 140.3863],
  ['成田市 成田空港 第2 / Narita Narita Airport T2', 35.7731, 140.388],
  ['成田市 成田空港 第3 / Narita Narita Airport T3', 35.7781, 140.3851],
  ['立川市 立川 / Tachikawa Tachikawa', 35.698, 139.4137],
  ['横浜市 横浜 / Yokohama Yokohama', 35.4658, 139.6223],
  ['さいたま市 大宮 / Saitama Omiya', 35.9064, 139.6239],
  ['杉並区 荻窪 北 / Suginami Ogikubo N', 35.7095, 139.6205],
])('%s, by position and by cell', (expected, lat, lng) => {
  expect(inBoth(placeAt({ lat, lng }))).toBe(expected);
  expect(inBoth(placeOfCell(cellOf({ lat, lng })))).toBe(expected);
});

test('a hub wins over a lesser place that is a little nearer, but not at its door', () => {
  expect(placeAt({ lat: 35.67, lng: 139.7664 }).name.ja).toBe('銀座');
  expect(placeAt({ lat: 35.6694, lng: 139.7674 }).name.ja).toBe('東銀座');
});

test.each([
  ['Osaka', 34.7025, 135.4959],
  ['Mount Fuji', 35.3606, 138.7274],
])('%s is outside the area', (_, lat, lng) => {
  const cell = cellOf({ lat, lng });
  expect([placeAt({ lat, lng }), placeOfCell(cell), operatingAreaOf(cell)]).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([0, NaN, Infinity])('a fix at latitude %s has no label', (lat) => {
  expect(placeAt({ lat, lng: 139.7 })).toBeNull();
});

test('no position from Hachioji to Edogawa lacks a label', () => {
  const unlabelled = [];
  for (let lat = 35.64; lat < 35.84; lat += 0.005) {
    for (let lng = 139.2; lng < 139.92; lng += 0.005) {
      if (!placeAt({ lat, lng })) unlabelled.push({ lat, lng });
    }
  }
  expect(unlabelled).toEqual([]);
});

test.each([
  ['Kichijoji', 'wards', 35.7031, 139.5798],
  ['Haneda', 'wards', 35.5489, 139.7839],
  ['Futako-Tamagawa', 'wards', 35.6116, 139.6267],
  ['Futako-Shinchi, across the river', null, 35.6071, 139.6224],
  ['Chofu', 'north_tama', 35.652, 139.544],
  ['Machida', 'south_tama', 35.5445, 139.4455],
  ['Ome', 'west_tama', 35.7904, 139.2583],
  ['Maihama', null, 35.6361, 139.8837],
])('%s is in operating area %s', (_, area, lat, lng) => {
  expect(operatingAreaOf(cellOf({ lat, lng }))).toBe(area);
});

describe('the table', () => {
  const places = placesIn(boxAt({ x: 0, y: 0 }, 1e6, 1e6));

  test.each([
    ['wards', 25],
    ['north_tama', 15],
    ['south_tama', 5],
    ['west_tama', 8],
  ])('has places in every municipality of %s', (area, count) => {
    const municipalities = new Set(places.map((place) => place.municipality));
    expect([...municipalities].filter((one) => one.area === area)).toHaveLength(count);
  });

  test('gives every place a reading in plain Latin letters, and a rank', () => {
    const isSound = ({ en, rank }) => /^[A-Z][\w .'-]+$/.test(en) && [0, 1, 2].includes(rank);
    expect(places.filter((place) => !isSound(place))).toEqual([]);
  });
});
