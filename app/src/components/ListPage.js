// A page that is one long list, with the same width and margins as Page.

import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettled } from '../stores/afterPaint';
import { spacing } from '../theme';
import { layout } from './layout';

// The app bar and the shortest header.
const ABOVE_ROWS = 280;

function countInSight(items, heightOf, windowHeight) {
  let count = 0;
  for (let top = ABOVE_ROWS; top < windowHeight && count < items.length; count += 1) {
    top += heightOf(items[count]) + spacing.sm;
  }
  return count;
}

// Each item has a `key`, and a `kind` when rows differ in shape. `heightOf` is a low estimate.
export default function ListPage({ items, renderItem, heightOf, header, footer }) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // FlashList draws and measures its rows in several rounds. So the first screenful is part of
  // its header, which takes one, and the rest follows.
  const inSight = countInSight(items, heightOf, height);
  const whole = useSettled() || items.length === inSight;

  return (
    <View style={[layout.fill, layout.wide]}>
      <FlashList
        data={whole ? items.slice(inSight) : []}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <>
            <View style={styles.edge}>{header}</View>
            <View style={[layout.stack, styles.item]}>
              {items.slice(0, inSight).map((item) => (
                <Fragment key={item.key}>{renderItem(item)}</Fragment>
              ))}
            </View>
          </>
        }
        ListFooterComponent={
          whole && <View style={[styles.edge, { marginBottom: bottom }]}>{footer}</View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { padding: spacing.md, gap: spacing.md },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
