// The size of pins, and where they stand so that neighbours stay readable.

import { gapBetween, toPoint } from '@andon/core/places/plane';

const HEIGHT = 26;
const CAR_SIZE = { width: 20, height: 20 };
const WIDTH_PER_CHARACTER = 10;

export function pinSize({ kind, text }) {
  if (kind === 'car') return CAR_SIZE;
  return { width: Math.max(HEIGHT, (text.length + 1) * WIDTH_PER_CHARACTER), height: HEIGHT };
}

// Gives each pin its point on the plane. Pins that would overlap step apart, by half a pin at
// most, so that each still covers its true place.
export function spreadPins(pins, metresPerPoint) {
  const placed = pins.map((pin, index) => {
    const { x, y } = toPoint(pin);
    // The tiny shift gives pins at the very same place a direction to part in.
    return { ...pin, x: x + index / 100, y, radiusM: (pinSize(pin).width / 2) * metresPerPoint };
  });

  return placed.map((pin) => {
    const push = { x: 0, y: 0 };
    for (const other of placed) {
      const gap = gapBetween(pin, other);
      const overlap = 1 - gap / (pin.radiusM + other.radiusM);
      if (gap === 0 || overlap <= 0) continue;
      push.x += ((pin.x - other.x) / gap) * overlap;
      push.y += ((pin.y - other.y) / gap) * overlap;
    }
    const stepM = pin.radiusM / Math.max(1, Math.hypot(push.x, push.y));
    return { ...pin, x: pin.x + push.x * stepM, y: pin.y + push.y * stepM };
  });
}
