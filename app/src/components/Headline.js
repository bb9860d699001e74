// A card's one large figure, with a row of smaller ones under it.

import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Text, { Caption } from './Text';

const Figure = ({ label, value, variant }) => (
  <View accessible>
    <Caption>{label}</Caption>
    <Text variant={variant} figures>
      {value}
    </Text>
  </View>
);

export default function Headline({ label, value, figures }) {
  return (
    <View style={styles.headline}>
      <Figure label={label} value={value} variant="displaySmall" />
      <View style={styles.figures}>
        {figures.map((figure) => (
          <Figure key={figure.label} variant="titleLarge" {...figure} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
