// Greater Tokyo as a flat sheet: x metres east and y metres south of Tokyo Station.
// Across the labelled area its distances are within 1% of the globe's.

const ORIGIN = { lat: 35.6812, lng: 139.7671 };
const METRES_PER_LAT = 110_953;
const METRES_PER_LNG = 90_525;

export const toPoint = ({ lat, lng }) => ({
  x: (lng - ORIGIN.lng) * METRES_PER_LNG,
  y: (ORIGIN.lat - lat) * METRES_PER_LAT,
});

export const toPosition = ({ x, y }) => ({
  lat: ORIGIN.lat - y / METRES_PER_LAT,
  lng: ORIGIN.lng + x / METRES_PER_LNG,
});

export const gapBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export function boxAround(points) {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export const boxAt = ({ x, y }, width, height) => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

export const overlaps = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
