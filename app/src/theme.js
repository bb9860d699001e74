// Colours, spacing and type for the whole app, on top of Paper's Material 3 theme.

import { StyleSheet } from 'react-native';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { BRAND_BLUE } from './branding';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 10, card: 16, pill: 999 };
export const size = { target: 48, shiftTarget: 56, mainButton: 96, narrow: 480, wide: 720 };

const light = {
  primary: '#0F4596',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DEEAFB',
  onPrimaryContainer: '#0A2F68',
  background: '#EBF0F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E4EBF5',
  onSurface: '#141C2B',
  onSurfaceVariant: '#3D485C',
  outline: '#707C91',
  outlineVariant: '#D5DDE9',
  inverseSurface: '#1D2738',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#FFC857',
  error: '#9B1118',
  onError: '#FFFFFF',
  errorContainer: '#FDE5E3',
  onErrorContainer: '#73090F',
  backdrop: 'rgba(8, 14, 26, 0.55)',
  bar: BRAND_BLUE,
  barRaised: '#1A4C9C',
  onBar: '#FFFFFF',
  lamp: '#FFB81F',
  onLamp: '#251800',
  lampContainer: '#FFF1CC',
  onLampContainer: '#543700',
  // Fills for buttons and the state sign. Text on them is onSign.
  action: '#0F4596',
  vacant: '#A8141B',
  occupied: '#0A5F2D',
  onSign: '#FFFFFF',
  gain: '#095729',
  gainContainer: '#DDF3E4',
  chart: '#2F6BC4',
  mapLand: '#EAEFF6',
  mapWater: '#BDD7F2',
  mapRail: '#A7B3C6',
  mapRoad: '#FFFFFF',
};

const dark = {
  primary: '#A6C8FF',
  onPrimary: '#071F47',
  primaryContainer: '#1B3560',
  onPrimaryContainer: '#DCE9FF',
  background: '#090E17',
  surface: '#151D2B',
  surfaceVariant: '#212C3F',
  onSurface: '#E9EEF6',
  onSurfaceVariant: '#B7C2D4',
  outline: '#7B889E',
  outlineVariant: '#2B374B',
  inverseSurface: '#2C3950',
  inverseOnSurface: '#F1F5FB',
  inversePrimary: '#FFD479',
  error: '#FFB0AA',
  onError: '#4A0508',
  errorContainer: '#4D1417',
  onErrorContainer: '#FFDAD6',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  bar: '#0E1A30',
  barRaised: '#1B3560',
  onBar: '#E9EEF6',
  lamp: '#F2B332',
  onLamp: '#251800',
  lampContainer: '#3A2A06',
  onLampContainer: '#FFDF9B',
  action: '#1C4E9E',
  vacant: '#8C161C',
  occupied: '#0D532B',
  onSign: '#FFFFFF',
  gain: '#86DDA6',
  gainContainer: '#0E2E1B',
  chart: '#4F86D9',
  mapLand: '#101723',
  mapWater: '#16304F',
  mapRail: '#3C4A62',
  mapRoad: '#232E41',
};

// The colours that text and icons may have, and those that may lie behind them.
const INKS = /^(on[A-Z]|(primary|error|gain|lamp|outline)$)/;
const FILLS = /^([a-z]+Container|surface.*|bar.*|lamp|action|vacant|occupied)$/;

// In a browser, a style made by StyleSheet is a class name, and any other is compiled at each draw.
const stylesFor = (palette, tones, property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.keys(palette)
        .filter((tone) => tones.test(tone))
        .map((tone) => [tone, { [property]: palette[tone] }]),
    ),
  );

// [fill, text] for chips and notices.
export const tints = {
  plain: ['surfaceVariant', 'onSurfaceVariant'],
  info: ['primaryContainer', 'onPrimaryContainer'],
  good: ['gainContainer', 'gain'],
  warning: ['lampContainer', 'onLampContainer'],
  error: ['errorContainer', 'onErrorContainer'],
};

// Viridis, from low to high: ordered by lightness, so it reads without colour vision.
const HEAT = ['#FDE725', '#5EC962', '#21918C', '#3B528B', '#440154'];

// [size, bold]. Larger than Material's scale: the phone is an arm's length away.
const TYPE_SCALE = {
  displayLarge: [72, true],
  displayMedium: [52, true],
  displaySmall: [36, true],
  headlineLarge: [32, true],
  headlineMedium: [28, true],
  headlineSmall: [25, true],
  titleLarge: [21, true],
  titleMedium: [18, true],
  titleSmall: [16, true],
  labelLarge: [16, true],
  labelMedium: [14, true],
  labelSmall: [13, true],
  bodyLarge: [17, false],
  bodyMedium: [16, false],
  bodySmall: [14, false],
};

export const LARGEST_TEXT_SCALE = 1.5;

// The big figures are already legible from the driver's seat; enlarging them would only clip them.
export const growsWithTextSize = (variant) => TYPE_SCALE[variant][0] <= 24;

// `faces` holds the styles of the loaded fonts: { regular, bold, figures }.
export function buildTheme(isDark, faces, wantedScale = 1) {
  const textScale = Math.min(wantedScale, LARGEST_TEXT_SCALE);
  const palette = isDark ? dark : light;
  const variants = Object.entries(TYPE_SCALE).map(([variant, [points, bold]]) => {
    const grows = growsWithTextSize(variant);
    const fontSize = grows ? points * textScale : points;
    const lineHeight = Math.round(fontSize * (grows ? 1.3 : 1.15));
    return [
      variant,
      { ...faces[bold ? 'bold' : 'regular'], fontSize, lineHeight, letterSpacing: 0 },
    ];
  });
  const raised = [1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.surface]);

  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: 3,
    textScale,
    ...StyleSheet.create({
      card: {
        backgroundColor: palette.surface,
        borderRadius: radius.card,
        boxShadow: '0 1px 3px rgba(16, 32, 64, 0.16)',
      },
    }),
    fonts: configureFonts({ config: { ...Object.fromEntries(variants), default: faces.regular } }),
    type: StyleSheet.create({
      ...Object.fromEntries(variants),
      figures: { ...faces.figures, fontVariant: ['tabular-nums'] },
    }),
    inks: stylesFor(palette, INKS, 'color'),
    fills: stylesFor(palette, FILLS, 'backgroundColor'),
    // The strongest cells stand out most: darkest on a light map, brightest on a dark one.
    heat: isDark ? [...HEAT].reverse() : HEAT,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      onBackground: palette.onSurface,
      elevation: { level0: 'transparent', ...Object.fromEntries(raised) },
    },
  };
}
