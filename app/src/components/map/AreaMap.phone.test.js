// One contract for the map's twins, and what is particular to the drawn and the street map.

import { cellBounds, cellCentre, cellOf } from '@andon/core/places/cells';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';
import { IconButton, ThemeProvider } from 'react-native-paper';
import { Path, Text as SvgText } from 'react-native-svg';
import { act, create } from 'react-test-renderer';
import { buildTheme } from '../../theme';
import PhoneMap from './AreaMap.native';
import BrowserMap from './AreaMap.web';
import Pin from './Pin';
import { toScreen } from './viewport';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({ default: 'Icon' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
}));

const ROPPONGI = { lat: 35.6633, lng: 139.7323 };
const GINZA = { lat: 35.6713, lng: 139.765 };
const TACHIKAWA = { lat: 35.698, lng: 139.4137 };
const CELLS = [
  { cell: cellOf(ROPPONGI), level: 4 },
  { cell: cellOf(GINZA), level: 1 },
];
const PINS = [
  { ...ROPPONGI, kind: 'rank', text: '1' },
  { ...GINZA, kind: 'dropoff', text: 'Off' },
  { lat: 35.65, lng: 139.75, kind: 'car' },
];
const zoomLabels = { in: 'Zoom in', out: 'Zoom out' };

function show(AreaMap, { isDark = false, ...props } = {}) {
  const theme = buildTheme(isDark, { regular: {}, bold: {}, figures: {} });
  const element = (more) => (
    <ThemeProvider theme={theme}>
      <AreaMap cells={CELLS} pins={PINS} language="en" accessibilityLabel="Map" {...more} />
    </ThemeProvider>
  );
  const animateToRegion = jest.fn();
  let tree;
  act(() => {
    tree = create(element(props), { createNodeMock: () => ({ animateToRegion }) });
  });
  const { root } = tree;
  const having = (prop) => root.findAll((node) => node.props[prop])[0]?.props;
  const fire = (handler, event) => act(() => void having(handler)[handler](event));
  fire('onLayout', { nativeEvent: { layout: { width: 358, height: 220 } } });

  return {
    theme,
    having,
    fire,
    animateToRegion,
    view: () => having('view').view,
    all: (type) => root.findAllByType(type).map((node) => node.props),
    update: (more) => act(() => tree.update(element({ ...props, ...more }))),
    press: (accessibilityLabel) =>
      act(() => root.findByProps({ accessibilityLabel }).props.onPress()),
  };
}

const giveKey = (hasGoogleMapsKey) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
};

describe.each([
  ['in a browser', BrowserMap, false],
  ['on a phone with a Google key', PhoneMap, true],
  ['on a phone without one', PhoneMap, false],
])('the map %s', (_, AreaMap, hasKey) => {
  beforeEach(() => giveKey(hasKey));

  test('is a named picture with every pin inside it', () => {
    const map = show(AreaMap);
    expect(map.having('role')).toMatchObject({ role: 'img', 'aria-label': 'Map' });
    expect(map.all(Pin).map(({ pin }) => pin)).toMatchObject(PINS);
    for (const { x, y } of map.having('view').pins.map((pin) => toScreen(map.view(), pin))) {
      expect(Math.min(x, y, 358 - x, 220 - y)).toBeGreaterThan(20);
    }
  });

  test.each([false, true])('colours cells by level (dark: %s)', (isDark) => {
    const { all, theme } = show(AreaMap, { isDark });
    const fills = [...all(Path), ...all(Polygon)].map((shape) => shape.fill ?? shape.fillColor);
    const used = theme.heat.filter((colour) => fills.some((fill) => fill.startsWith(colour)));
    expect(used).toEqual([theme.heat[1], theme.heat[4]]);
  });

  test('frames the focus, and central Tokyo when there is nothing to show', () => {
    expect(show(AreaMap, { focus: [TACHIKAWA] }).view().x).toBeCloseTo(-32_000, -3);
    expect(Math.abs(show(AreaMap, { cells: [], pins: [] }).view().x)).toBeLessThan(5000);
  });

  test('is still unless it has zoom labels', () => {
    const map = show(AreaMap);
    expect(map.all(IconButton)).toEqual([]);
    expect(map.having('onResponderMove') ?? map.having('scrollEnabled')).toBeUndefined();
  });

  test('keeps the zoom until there is something else to frame', () => {
    const map = show(AreaMap, { zoomLabels });
    const framed = map.view().metresPerPoint;
    map.press('Zoom in');
    map.update({ pins: [...PINS] });
    expect(map.view().metresPerPoint).toBe(framed / 2);
    map.update({ pins: [{ ...TACHIKAWA, kind: 'car' }] });
    expect(map.view().metresPerPoint).toBeGreaterThan(framed);
  });
});

test('Android never opens Google Maps without a key', () => {
  giveKey(false);
  expect(show(PhoneMap).all(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

describe('the drawn map', () => {
  test.each([
    ['ja', ['六本木', '銀座', '500 m']],
    ['en', ['Roppongi', 'Ginza', '500 m']],
  ])('names the pinned places in %s, with a scale', (language, expected) => {
    const words = show(BrowserMap, { language }).all(SvgText);
    expect(words.map(({ children }) => children)).toEqual(expect.arrayContaining(expected));
  });

  test('follows a drag', () => {
    const map = show(BrowserMap, { zoomLabels });
    const [{ pin: before }] = map.all(Pin);
    map.fire('onResponderGrant', { nativeEvent: { pageX: 100, pageY: 100 } });
    map.fire('onResponderMove', { nativeEvent: { pageX: 110, pageY: 95 } });
    map.fire('onResponderMove', { nativeEvent: { pageX: 130, pageY: 80 } });
    const [{ pin: after }] = map.all(Pin);
    expect([after.x - before.x, after.y - before.y].map(Math.round)).toEqual([30, -20]);
  });
});

describe('the street map', () => {
  const near = ({ lat, lng }) => ({
    latitude: expect.closeTo(lat, 6),
    longitude: expect.closeTo(lng, 6),
  });
  beforeEach(() => giveKey(true));

  test('puts overlays at their true coordinates, on a dark ground at night', () => {
    const { all, theme } = show(PhoneMap, { isDark: true });
    const { north, west } = cellBounds(CELLS[0].cell);
    expect(all(Polygon)[0].coordinates[0]).toEqual(near({ lat: north, lng: west }));
    expect(all(Marker).map(({ coordinate }) => coordinate)).toEqual(PINS.map(near));
    expect(all(MapView)[0].userInterfaceStyle).toBe('dark');
    expect(all(MapView)[0].customMapStyle[0].stylers).toEqual([{ color: theme.colors.mapLand }]);
  });

  test('zooms on where the driver dragged it, without pulling it back', () => {
    const map = show(PhoneMap, { zoomLabels });
    map.fire('onMapReady');
    map.animateToRegion.mockClear();
    const region = { latitude: TACHIKAWA.lat, longitude: TACHIKAWA.lng, longitudeDelta: 0.1 };
    map.fire('onRegionChangeComplete', region);
    expect(map.animateToRegion).not.toHaveBeenCalled();
    map.press('Zoom out');
    expect(map.animateToRegion.mock.lastCall[0]).toMatchObject({
      ...near(TACHIKAWA),
      longitudeDelta: expect.closeTo(0.2, 6),
    });
  });

  test('keeps the strongest of very many cells', () => {
    const { lat, lng } = cellCentre(CELLS[0].cell);
    const cells = Array.from({ length: 1500 }, (_, index) => ({
      cell: cellOf({ lat: lat + Math.floor(index / 40) / 240, lng: lng + (index % 40) / 160 }),
      level: index % 5,
    }));
    const { all, theme } = show(PhoneMap, { cells });
    const hottest = all(Polygon).filter(({ fillColor }) => fillColor.startsWith(theme.heat[4]));
    expect([all(Polygon).length, hottest.length]).toEqual([400, 300]);
  });
});
