// Fills its parent while `shown`. Otherwise it waits off the screen, drawn and laid out, so that a
// press has only to move it.

import { StyleSheet, View } from 'react-native';
import { useLagging } from '../../stores/afterPaint';

export default function Layer({ shown, style, ...props }) {
  const wasShown = useLagging(shown);
  const away = !shown && [styles.away, !wasShown && styles.unfocusable];
  return <View aria-hidden={!shown} style={[styles.layer, style, away]} {...props} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  away: { left: -10_000 },
  // For a browser's Tab key. It restyles all that is inside, so it follows a moment later.
  unfocusable: { visibility: 'hidden' },
});
