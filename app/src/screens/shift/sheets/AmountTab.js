// One of the Fare sheet's three amounts. The keypad types into the chosen one.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatYen } from '@andon/core/figures';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useTranslation } from '../../../i18n';
import { radius, size, spacing } from '../../../theme';

export default memo(function AmountTab({ field, yen, chosen, large, onChoose }) {
  const title = useTranslation().t(`fare.${field}`);
  const { colors } = useTheme();
  const amount = yen === null ? '¥' : formatYen(yen);
  const frame = {
    borderColor: chosen ? colors.lamp : colors.outlineVariant,
    backgroundColor: chosen ? colors.lampContainer : colors.surface,
  };
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      label={`${title} ${amount}`}
      onPress={() => onChoose(field)}
      style={[styles.tab, large && styles.large, frame]}
    >
      <Text variant={large ? 'labelLarge' : 'labelSmall'} tone="onSurfaceVariant" numberOfLines={1}>
        {title}
      </Text>
      <Text
        variant={large ? 'displayMedium' : 'headlineSmall'}
        figures
        style={!large && styles.tight}
      >
        {amount}
      </Text>
    </Tap>
  );
});

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    height: size.shiftTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
  large: {
    height: 68,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  tight: { lineHeight: 26 },
});
