// A view of the plane: its centre { x, y }, its size in points, and its metresPerPoint.

import { cellBounds } from '@andon/core/places/cells';
import { boxAround, boxAt, overlaps, toPoint } from '@andon/core/places/plane';
import { size, spacing } from '../../theme';

// Scales, in metres per point.
const CLOSEST = 2;
const CLOSEST_FRAMED = 9;
const WIDEST = 200;
const WIDEST_FRAMED = 1000;

const CENTRAL_TOKYO = { left: -9000, top: -6000, right: 4000, bottom: 7000 };
// Room for half a pin at each edge.
const MARGIN = 22;

// A full-sized target inside a one-point border.
export const ZOOM_BUTTON = size.target + 2;
export const ZOOM_COLUMN = ZOOM_BUTTON + spacing.sm;

export function cellBox(cell) {
  const { south, west, north, east } = cellBounds(cell);
  return boxAround([toPoint({ lat: north, lng: west }), toPoint({ lat: south, lng: east })]);
}

export const cornersOf = ({ left, top, right, bottom }) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

// The view that shows `focus`, or else every cell and pin, clear of the zoom buttons.
export function frame({ squares, pins, focus, canZoom }, { width, height }) {
  const points = focus?.length
    ? focus.map(toPoint)
    : [...squares.flatMap(({ box }) => cornersOf(box)), ...pins.map(toPoint)];
  const { left, top, right, bottom } = points.length > 0 ? boxAround(points) : CENTRAL_TOKYO;
  const covered = canZoom ? ZOOM_COLUMN : 0;
  const toFit = Math.max(
    CLOSEST_FRAMED,
    (right - left) / Math.max(1, width - 2 * MARGIN - covered),
    (bottom - top) / Math.max(1, height - 2 * MARGIN),
  );
  const metresPerPoint = Math.min(WIDEST_FRAMED, toFit);
  const x = (left + right + covered * metresPerPoint) / 2;
  return { x, y: (top + bottom) / 2, metresPerPoint, width, height };
}

export function zoomed({ metresPerPoint, ...view }, factor) {
  const widest = Math.max(WIDEST, metresPerPoint);
  return { ...view, metresPerPoint: Math.min(widest, Math.max(CLOSEST, metresPerPoint / factor)) };
}

export const dragged = (view, dx, dy) => ({
  ...view,
  x: view.x - dx * view.metresPerPoint,
  y: view.y - dy * view.metresPerPoint,
});

export const visibleBox = (view) =>
  boxAt(view, view.width * view.metresPerPoint, view.height * view.metresPerPoint);

export function inSight(view, squares) {
  const visible = visibleBox(view);
  return squares.filter(({ box }) => overlaps(box, visible));
}

export const strongestInSight = (view, squares, count) =>
  inSight(view, squares)
    .sort((a, b) => b.level - a.level)
    .slice(0, count);

export const toScreen = (view, { x, y }) => ({
  x: (x - view.x) / view.metresPerPoint + view.width / 2,
  y: (y - view.y) / view.metresPerPoint + view.height / 2,
});
