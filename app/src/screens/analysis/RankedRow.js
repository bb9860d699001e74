// One line of a ranking: its place, what it is, what stands behind it, and its figure.

import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@andon/core/figures';
import { layout } from '../../components/layout';
import Rank from '../../components/Rank';
import Tap from '../../components/Tap';
import Text, { Caption } from '../../components/Text';
import { useLargeText } from '../../components/useTextScale';
import { spacing } from '../../theme';

export default function RankedRow({ number, title, details, figure, onPress }) {
  const Row = onPress ? Tap : View;
  return (
    <Row onPress={onPress} style={[layout.row, styles.row]}>
      <Rank number={number} />
      <View style={layout.fill}>
        <View style={[useLargeText() ? layout.wrap : layout.columns, styles.heading]}>
          <Text variant="titleMedium" style={layout.shrink}>
            {title}
          </Text>
          <Text variant="titleMedium" figures>
            {figure}
          </Text>
        </View>
        <Caption>{joinDetails(details)}</Caption>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  row: { paddingVertical: spacing.xs },
});
