// Names and pins stay readable wherever the map looks.

import { boxAt, gapBetween, overlaps, toPoint } from '@andon/core/places/plane';
import fc from 'fast-check';
import { layOutNames } from './nameLayout';
import { pinSize, spreadPins } from './pinLayout';

const between = (min, max) => fc.integer({ min, max });

test('names stay inside the map, clear of each other and of pins', () => {
  const views = fc.record({
    x: between(-30_000, 5000),
    y: between(-10_000, 5000),
    metresPerPoint: between(2, 300),
    width: between(280, 700),
    height: between(90, 420),
  });
  const pinLists = fc.array(fc.record({ x: between(0, 280), y: between(0, 90) }), { maxLength: 4 });
  let named = 0;

  fc.assert(
    fc.property(views, pinLists, fc.constantFrom('ja', 'en'), (view, pins, language) => {
      const covered = pins.map((pin) => boxAt(pin, 26, 26));
      const boxes = layOutNames({ view, language, pins, covered, hot: [] }).map(({ box }) => box);
      named += boxes.length;
      for (const box of boxes) {
        expect([...boxes, ...covered].filter((other) => overlaps(box, other))).toEqual([box]);
        const margins = [box.left, box.top, view.width - box.right, view.height - box.bottom];
        expect(Math.min(...margins)).toBeGreaterThan(0);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
  expect(named).toBeGreaterThan(300);
});

describe('pins at the same place', () => {
  const pin = { lat: 35.66, lng: 139.7, kind: 'pickup', text: 'On' };
  const metresPerPoint = 10;
  const widthM = pinSize(pin).width * metresPerPoint;

  test('stand side by side', () => {
    expect(gapBetween(...spreadPins([pin, pin], metresPerPoint))).toBeCloseTo(widthM, 0);
  });

  test('never leave it by more than half a pin, however many they are', () => {
    for (const spread of spreadPins(Array(12).fill(pin), metresPerPoint)) {
      expect(gapBetween(spread, toPoint(pin))).toBeLessThan(widthM / 2 + 1);
    }
  });
});
