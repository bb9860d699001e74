// A press changes what lies under the finger, so the second half of a double tap would land on
// another button. A tap that follows the last one this closely, in time and place, is dropped.

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

let last = { at: -Infinity };

export const singleTap = (onPress) => (event) => {
  // A press made with a keyboard has no place.
  const { pageX = 0, pageY = 0 } = event.nativeEvent ?? {};
  const repeated =
    Math.abs(event.timeStamp - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_RADIUS;
  if (repeated) return;
  last = { at: event.timeStamp, pageX, pageY };
  onPress();
};
