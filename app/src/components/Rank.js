// A place's number in a ranking, matching its pin on the map.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { cellCentre } from '@andon/core/places/cells';
import { radius } from '../theme';
import Text from './Text';

const PINNED_RANKS = 3;

export const rankPins = (ranked) =>
  ranked
    .slice(0, PINNED_RANKS)
    .map(({ cell }, n) => ({ ...cellCentre(cell), kind: 'rank', text: `${n + 1}` }));

export default function Rank({ number }) {
  const [fill, tone] =
    number <= PINNED_RANKS ? ['lamp', 'onLamp'] : ['surfaceVariant', 'onSurface'];
  return (
    <View style={[styles.disc, useTheme().fills[fill]]}>
      <Text variant="labelMedium" tone={tone} figures>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 26,
    height: 26,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
