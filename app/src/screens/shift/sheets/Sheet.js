// A bottom sheet whose content is drawn ahead, unseen, so that it opens at once. A plain
// BottomSheet is used because the modal form can stick after a quick dismiss.

import BottomSheet from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../../components/layout';
import { useSettled } from '../../../stores/afterPaint';
import { spacing } from '../../../theme';
import Layer from '../Layer';

const BRISK = { duration: 100 };
// The library takes a position of 0 for none, and leaves the sheet wherever it was.
const NEARLY_WHOLE = ['99.5%'];

// Only the handle drags: a finger that slides on a key in a moving car must still press it.
const Slab = memo(function Slab({ label, height, onDraggedAway, Content, onDone }) {
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef(null);

  // Once dragged away it goes back up unseen, ready for the next time.
  async function goBackUp() {
    await onDraggedAway();
    sheet.current?.expand();
  }

  return (
    <GestureHandlerRootView style={[layout.shrink, { height: height + bottom, marginTop: top }]}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={NEARLY_WHOLE}
        animateOnMount={false}
        animationConfigs={BRISK}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        onClose={goBackUp}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <View
          role="dialog"
          aria-label={label}
          style={[layout.narrow, styles.body, { marginBottom: bottom }]}
        >
          <Content onDone={onDone} />
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
});

// `Content` is a component, not children, so that opening redraws nothing but the cover.
export default memo(function Sheet({ open, onDismiss, ...slab }) {
  const backgroundColor = useTheme().colors.backdrop;
  // A press just after launch finds neither sheet drawn, and waits only for its own.
  const drawn = useSettled(0) || open;

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [open, onDismiss]);

  return (
    <Layer shown={open} style={[styles.cover, { backgroundColor }]}>
      {drawn && <Slab onDraggedAway={onDismiss} {...slab} />}
    </Layer>
  );
});

const Background = ({ style }) => (
  <View style={[style, styles.background, { backgroundColor: useTheme().colors.surface }]} />
);

const Handle = () => (
  <View style={styles.handle}>
    <View style={[styles.grip, { backgroundColor: useTheme().colors.outline }]} />
  </View>
);

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end' },
  background: { borderTopLeftRadius: spacing.xl, borderTopRightRadius: spacing.xl },
  handle: { alignItems: 'center', padding: spacing.sm },
  grip: { width: 40, height: 4, borderRadius: 2 },
  body: { flex: 1, gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
