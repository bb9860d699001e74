// The phone's own map (Apple's on iOS, Google's on Android) under the app's cells and pins.

import { toPoint, toPosition } from '@andon/core/places/plane';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { googleMapStyle, HEAT_OPACITY } from './mapStyle';
import Pin from './Pin';
import { cornersOf, strongestInSight, visibleBox, zoomed } from './viewport';

// Each polygon is a native view. The strongest cells in sight are kept; zooming in shows the rest.
const MOST_POLYGONS = 400;
const HEAT_ALPHA = Math.round(HEAT_OPACITY * 255).toString(16);
const CENTRE = { x: 0.5, y: 0.5 };

function coordinateOf(point) {
  const { lat, lng } = toPosition(point);
  return { latitude: lat, longitude: lng };
}

function regionOf(view) {
  const [northWest, , southEast] = cornersOf(visibleBox(view)).map(coordinateOf);
  return {
    ...coordinateOf(view),
    latitudeDelta: northWest.latitude - southEast.latitude,
    longitudeDelta: southEast.longitude - northWest.longitude,
  };
}

function viewOf({ latitude: lat, longitude: lng, longitudeDelta }, { width, height }) {
  const centre = toPoint({ lat, lng });
  const widthM = toPoint({ lat, lng: lng + longitudeDelta }).x - centre.x;
  // A pinch can go closer than the buttons do; zooming by 1 brings the scale within their limits.
  return zoomed({ ...centre, metresPerPoint: widthM / width, width, height }, 1);
}

function StreetMap({ view, squares, pins, onMove }) {
  const { colors, heat, dark } = useTheme();
  const map = useRef(null);
  const reported = useRef(null);
  const [isReady, setReady] = useState(false);

  // A view that came from the map is not sent back to it: that would fight the driver's finger.
  useEffect(() => {
    if (isReady && view !== reported.current) map.current.animateToRegion(regionOf(view), 200);
  }, [isReady, view]);

  function report(region) {
    reported.current = viewOf(region, view);
    onMove(reported.current);
  }

  // Overlays are keyed by content, because the library redraws them badly when updated in place.
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(view)}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={onMove && isReady ? report : undefined}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      customMapStyle={googleMapStyle(colors)}
      scrollEnabled={Boolean(onMove)}
      zoomEnabled={Boolean(onMove)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
    >
      {strongestInSight(view, squares, MOST_POLYGONS).map(({ cell, level, box }) => (
        <Polygon
          key={cell + heat[level]}
          coordinates={cornersOf(box).map(coordinateOf)}
          fillColor={heat[level] + HEAT_ALPHA}
          strokeColor="transparent"
        />
      ))}
      {pins.map((pin, index) => (
        <Marker
          key={[index, pin.kind, pin.text, dark].join()}
          coordinate={coordinateOf(pin)}
          anchor={CENTRE}
          zIndex={pins.length - index}
        >
          <Pin pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}

export default memo(StreetMap);
