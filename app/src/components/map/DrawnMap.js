// The map that the app draws from its own data, with no tile server.

import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import Ground from './Ground';
import Lettering from './Lettering';
import Pin from './Pin';
import { pinSize } from './pinLayout';
import { dragged, toScreen } from './viewport';

function useDragging(view, onMove) {
  const start = useRef(null);
  if (!onMove) return {};
  return {
    style: styles.draggable,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      start.current = { view, pageX, pageY };
      // On Android, true keeps a scrolling parent from taking the touch.
      return true;
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const from = start.current;
      onMove(dragged(from.view, pageX - from.pageX, pageY - from.pageY));
    },
  };
}

function centredOn(pin) {
  const { width, height } = pinSize(pin);
  return { position: 'absolute', left: pin.x - width / 2, top: pin.y - height / 2 };
}

function DrawnMap({ view, squares, pins, language, onMove }) {
  const dragging = useDragging(view, onMove);
  const onScreen = pins.map((pin) => ({ ...pin, ...toScreen(view, pin) }));

  return (
    <View {...dragging}>
      <Svg width={view.width} height={view.height}>
        <Ground view={view} squares={squares} />
        <Lettering
          view={view}
          squares={squares}
          pins={onScreen}
          language={language}
          canZoom={Boolean(onMove)}
        />
      </Svg>
      {onScreen.map((pin, index) => (
        <Pin key={index} pin={pin} style={[centredOn(pin), { zIndex: pins.length - index }]} />
      ))}
    </View>
  );
}

export default memo(DrawnMap);

const styles = StyleSheet.create({
  draggable: { cursor: 'pointer', touchAction: 'none', userSelect: 'none' },
});
