// The drawn map's words: place names, the scale bar and the coastline's credit.

import { boxAround, boxAt } from '@andon/core/places/plane';
import { useTheme } from 'react-native-paper';
import { Circle, G, Path, Text } from 'react-native-svg';
import { spacing } from '../../theme';
import { layOutNames } from './nameLayout';
import { pinSize } from './pinLayout';
import { cornersOf, strongestInSight, toScreen, ZOOM_COLUMN } from './viewport';

const BAR_LENGTHS_M = [1e5, 5e4, 2e4, 1e4, 5000, 2000, 1000, 500, 200, 100];
const LONGEST_BAR = 60;
const BAR_TEXT_WIDTH = 44;
const CREDIT_WIDTH = 92;
const FOOT_HEIGHT = 18;
const CELLS_KEPT_CLEAR = 40;

// Drawn twice, first as a halo, so that it reads over any cell.
function Words({ font, colour, children, ...placing }) {
  const { colors } = useTheme();
  const text = { ...placing, fontFamily: font.fontFamily, fontWeight: font.fontWeight };
  return (
    <>
      <Text {...text} fill="none" stroke={colors.mapLand} strokeWidth={3.5} strokeLinejoin="round">
        {children}
      </Text>
      <Text {...text} fill={colour}>
        {children}
      </Text>
    </>
  );
}

export default function Lettering({ view, squares, pins, language, canZoom }) {
  const { colors, fonts } = useTheme();
  const strong = { font: fonts.labelMedium, colour: colors.onSurface };
  const quiet = { font: fonts.bodySmall, colour: colors.onSurfaceVariant };

  const { width, height, metresPerPoint } = view;
  const barM = BAR_LENGTHS_M.find((metres) => metres / metresPerPoint <= LONGEST_BAR);
  const barEnd = spacing.sm + barM / metresPerPoint;
  const baseline = height - 6;

  const foot = { top: height - FOOT_HEIGHT, bottom: height };
  const buttons = { left: width - ZOOM_COLUMN, right: width, top: 0, bottom: 2 * ZOOM_COLUMN };
  const covered = [
    ...pins.map((pin) => boxAt(pin, pinSize(pin).width, pinSize(pin).height)),
    { ...foot, left: 0, right: barEnd + BAR_TEXT_WIDTH },
    { ...foot, left: width - CREDIT_WIDTH, right: width },
    ...(canZoom ? [buttons] : []),
  ];
  const hot = strongestInSight(view, squares, CELLS_KEPT_CLEAR).map(({ box }) =>
    boxAround(cornersOf(box).map((corner) => toScreen(view, corner))),
  );
  const names = layOutNames({ view, language, pins, covered, hot });

  return (
    <>
      {names.map(({ id, dot, text, fontSize, isHub, x, y, anchor }) => (
        <G key={id}>
          {dot && (
            <Circle
              cx={dot.x}
              cy={dot.y}
              r={2.6}
              fill={colors.surface}
              stroke={colors.onSurfaceVariant}
              strokeWidth={1.3}
            />
          )}
          <Words
            {...(isHub ? strong : quiet)}
            x={x}
            y={y + fontSize * 0.36}
            fontSize={fontSize}
            textAnchor={anchor}
          >
            {text}
          </Words>
        </G>
      ))}
      <Path
        d={`M${spacing.sm} ${baseline - 6}v5H${barEnd}v-5`}
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.3}
      />
      <Words {...quiet} x={barEnd + spacing.xs} y={baseline} fontSize={11}>
        {barM < 1000 ? `${barM} m` : `${barM / 1000} km`}
      </Words>
      <Words {...quiet} x={width - spacing.sm} y={baseline} fontSize={8} textAnchor="end">
        © OpenStreetMap
      </Words>
    </>
  );
}
