// The drawn map's ground: parks, water, main roads and railways, with the heat cells over them.

import { groupBy } from '@andon/core/lists';
import { overlaps } from '@andon/core/places/plane';
import { useTheme } from 'react-native-paper';
import { G, Path } from 'react-native-svg';
import layersText from './baseMap.generated';
import { HEAT_OPACITY } from './mapStyle';
import { inSight, visibleBox } from './viewport';

const ROADS_UNDER_METRES_PER_POINT = 100;

let layers;

function pathOf(layer, visible) {
  layers ??= JSON.parse(layersText);
  return layers[layer]
    .filter(([left, top, right, bottom]) => overlaps({ left, top, right, bottom }, visible))
    .map((shape) => shape[4])
    .join('');
}

const { round } = Math;
const outlineOf = ({ box: { left, top, right, bottom } }) =>
  `M${round(left)} ${round(top)}H${round(right)}V${round(bottom)}H${round(left)}Z`;

export default function Ground({ view, squares }) {
  const { colors, heat } = useTheme();
  const visible = visibleBox(view);
  const isClose = view.metresPerPoint < ROADS_UNDER_METRES_PER_POINT;
  const squaresByLevel = groupBy(inSight(view, squares), ({ level }) => level);

  // Drawn at its real width, but never thinner than `points` on the screen.
  const lines = (layer, colour, metres, points) => (
    <Path
      d={pathOf(layer, visible)}
      fill="none"
      stroke={colour}
      strokeWidth={Math.max(metres, points * view.metresPerPoint)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );

  return (
    <G transform={`scale(${1 / view.metresPerPoint}) translate(${-visible.left} ${-visible.top})`}>
      <Path d={pathOf('park', visible)} fill={colors.gain} fillOpacity={0.13} />
      <Path d={pathOf('sea', visible)} fill={colors.mapWater} fillRule="evenodd" />
      {lines('broadRiver', colors.mapWater, 280, 3)}
      {lines('river', colors.mapWater, 150, 2)}
      {lines('canal', colors.mapWater, 60, 1)}
      {isClose && lines('road', colors.outlineVariant, 56, 3.2)}
      {isClose && lines('road', colors.mapRoad, 40, 2)}
      {lines('rail', colors.mapRail, 14, isClose ? 1.1 : 0.6)}
      {[...squaresByLevel].map(([level, group]) => (
        <Path
          key={level}
          d={group.map(outlineOf).join('')}
          fill={heat[level]}
          fillOpacity={HEAT_OPACITY}
        />
      ))}
    </G>
  );
}
