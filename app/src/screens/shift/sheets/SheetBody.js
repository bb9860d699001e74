// The part of a sheet above its last row of buttons. It scrolls only in a window too short for it,
// such as half of a split screen, so elsewhere a finger that slides on a key still presses it.

import { ScrollView, StyleSheet } from 'react-native';

export default function SheetBody({ children }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 6 },
});
