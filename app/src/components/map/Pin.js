// A marker on the map: a suggestion's rank, a pickup, a drop-off or the car.

import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius } from '../../theme';
import { pinSize } from './pinLayout';

// Theme colours: [fill, text and rim].
const COLOURS = {
  rank: ['lamp', 'onLamp'],
  pickup: ['occupied', 'onSign'],
  dropoff: ['vacant', 'onSign'],
  car: ['primary', 'onPrimary'],
};

export default function Pin({ pin, style }) {
  const { colors } = useTheme();
  const [fill, ink] = COLOURS[pin.kind].map((name) => colors[name]);

  return (
    <View style={[styles.pin, pinSize(pin), { backgroundColor: fill, borderColor: ink }, style]}>
      <Text variant="labelMedium" allowFontScaling={false} style={[styles.text, { color: ink }]}>
        {pin.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  // Wider than any pin, so that the text never wraps.
  text: { width: 60, textAlign: 'center' },
});
