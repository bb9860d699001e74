// What both maps share: the frame, the view and its zoom buttons. `Surface` draws the map itself.

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '../../theme';
import { spreadPins } from './pinLayout';
import { cellBox, frame, zoomed } from './viewport';
import ZoomButtons from './ZoomButtons';

const NONE = [];

export default function MapFrame({
  Surface,
  cells = NONE,
  pins = NONE,
  focus,
  language,
  zoomLabels,
  accessibilityLabel,
  style,
}) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);
  const [moved, setMoved] = useState(null);
  const canZoom = Boolean(zoomLabels);

  const squares = useMemo(() => cells.map((one) => ({ ...one, box: cellBox(one.cell) })), [cells]);
  const framed = useMemo(
    () => size && frame({ squares, pins, focus, canZoom }, size),
    [squares, pins, focus, canZoom, size],
  );
  // The driver's own zoom and drag last until there is something else to frame.
  const framing = JSON.stringify(framed);
  const view = moved?.framing === framing ? moved.view : framed;
  const moveTo = (next) => setMoved({ framing, view: next });

  const scale = view?.metresPerPoint;
  const spread = useMemo(() => scale && spreadPins(pins, scale), [pins, scale]);

  // A screen that is hidden behind another measures zero, and keeps its map.
  function measure({ nativeEvent: { layout } }) {
    if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.mapLand }, style]} onLayout={measure}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[StyleSheet.absoluteFill, !canZoom && styles.still]}
      >
        {view && (
          <Surface
            view={view}
            squares={squares}
            pins={spread}
            language={language}
            onMove={canZoom ? moveTo : undefined}
          />
        )}
      </View>
      {view && canZoom && (
        <ZoomButtons labels={zoomLabels} onZoom={(factor) => moveTo(zoomed(view, factor))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.control },
  still: { pointerEvents: 'none' },
});
