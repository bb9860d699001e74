// A page that is one long list, with the same width and margins as Page.

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettled } from '../stores/afterPaint';
import { spacing } from '../theme';
import { layout } from './layout';

// A screenful at once. By default the list draws two rows, measures them, and goes round again.
const FIRST_DRAW = { initialDrawBatchSize: 7 };

// Each item has a `key`, and a `kind` when rows differ in shape.
export default function ListPage({ items, renderItem, header, footer }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, layout.wide]}>
      <FlashList
        data={items}
        // The rows in sight come first.
        drawDistance={useSettled() ? undefined : 0}
        overrideProps={FIRST_DRAW}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={<View style={styles.edge}>{header}</View>}
        ListFooterComponent={<View style={[styles.edge, { marginBottom: bottom }]}>{footer}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { padding: spacing.md, gap: spacing.md },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
