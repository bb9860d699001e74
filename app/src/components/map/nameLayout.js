// Chooses the place names of the drawn map, and sets each where it covers nothing else.

import { sum } from '@andon/core/lists';
import { placesIn } from '@andon/core/places/gazetteer';
import { boxAt, gapBetween, overlaps } from '@andon/core/places/plane';
import { toScreen, visibleBox } from './viewport';

// By rank: local names, known places, hubs.
const RANKS = [
  { fontSize: 11, widestMetresPerPoint: 25 },
  { fontSize: 12, widestMetresPerPoint: 120 },
  { fontSize: 14, widestMetresPerPoint: Infinity, isHub: true },
];
const AREA_PER_NAME = 5000;
const TRIES_PER_NAME = 3;
const BREATHING_ROOM = 5;
const DOT = 6;
// Beside the dot, or else far enough out to clear a pin that stands on it.
const GAPS = [5, 17, 25];
const BY_A_PIN = 22;

// A generous guess at a character's width, since SVG text cannot be measured before it is drawn.
const emsOf = (character) => (character > '~' ? 1 : /[A-Z\dmw]/.test(character) ? 0.78 : 0.52);

// Best first: hubs and the places that pins stand on, then toward the middle of the map.
function candidates(view, pins, wanted) {
  const middle = toScreen(view, view);
  const visible = placesIn(visibleBox(view));
  const fitting = visible.filter(
    ({ rank }) => view.metresPerPoint < RANKS[rank].widestMetresPerPoint,
  );
  return (fitting.length < wanted / 2 ? visible : fitting)
    .map((place) => {
      const dot = toScreen(view, place);
      const toPin = Math.min(...pins.map((pin) => gapBetween(pin, dot)));
      const isPinned = toPin < BY_A_PIN;
      const bonus = isPinned ? 1.5 - toPin / BY_A_PIN : -gapBetween(dot, middle) / view.width;
      return { place, dot, isPinned, weight: place.rank + bonus };
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, wanted * TRIES_PER_NAME);
}

// Where a name could stand, best first. A district has no dot, so its name can sit right on it.
function spotsFor({ place, dot: { x, y }, isPinned }, width, height) {
  const spot = (at, anchor, shift) => ({
    ...at,
    anchor,
    box: boxAt({ x: at.x + shift, y: at.y }, width, height),
  });
  const beside = (isPinned ? GAPS : GAPS.slice(0, 1)).flatMap((gap) => [
    spot({ x: x + gap, y }, 'start', width / 2),
    spot({ x: x - gap, y }, 'end', -width / 2),
    spot({ x, y: y - gap - height / 2 }, 'middle', 0),
    spot({ x, y: y + gap + height / 2 }, 'middle', 0),
  ]);
  return place.isStation ? beside : [spot({ x, y }, 'middle', 0), ...beside];
}

const withRoom = ({ left, top, right, bottom }) => ({
  left: left - BREATHING_ROOM,
  top: top - BREATHING_ROOM,
  right: right + BREATHING_ROOM,
  bottom: bottom + BREATHING_ROOM,
});

const isClearOf = (boxes, box) => !boxes.some((other) => overlaps(box, other));

// All on the screen: `pins` are points, `covered` the boxes of pins and controls, and `hot` those
// of the best cells, which only a hub's or a pin's name may cover.
export function layOutNames({ view, language, pins, covered, hot }) {
  const wanted = Math.ceil((view.width * view.height) / AREA_PER_NAME);
  const names = [];
  const taken = [];
  const isFree = (box) =>
    Math.min(box.left, box.top, view.width - box.right, view.height - box.bottom) >= DOT / 2 &&
    isClearOf(covered, box) &&
    isClearOf(taken, box);

  for (const candidate of candidates(view, pins, wanted)) {
    const { place, dot, isPinned } = candidate;
    const dotBox = boxAt(dot, DOT, DOT);
    if (!(isPinned ? isClearOf(taken, dotBox) : isFree(dotBox))) continue;

    const text = place[language];
    const { fontSize, isHub } = RANKS[place.rank];
    const spots = spotsFor(candidate, sum([...text], emsOf) * fontSize, fontSize + 2);
    const spot =
      spots.find(({ box }) => isFree(box) && isClearOf(hot, box)) ??
      ((isHub || isPinned) && spots.find(({ box }) => isFree(box)));
    if (!spot) continue;

    // A pin gets one name: the other places under it are shut out.
    taken.push(withRoom(isPinned ? boxAt(dot, BY_A_PIN, BY_A_PIN) : dotBox), withRoom(spot.box));
    names.push({
      ...spot,
      id: `${place.x} ${place.y}`,
      dot: place.isStation && dot,
      text,
      fontSize,
      isHub,
    });
    if (names.length === wanted) break;
  }
  return names;
}
