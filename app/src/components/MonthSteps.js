// A month's name, with buttons to the months and years around it, up to the present one.

import { StyleSheet, View } from 'react-native';
import { dateOf, plusMonths } from '@andon/core/calendar';
import { formatDate, useTranslation } from '../i18n';
import { size } from '../theme';
import IconTap from './IconTap';
import { layout } from './layout';
import Text from './Text';

// A month is given by its first date.
export default function MonthSteps({ month, onMonth, style }) {
  const { t } = useTranslation();
  const step = (months, icon, name) => (
    <IconTap
      icon={icon}
      label={t(`history.${name}`)}
      disabled={months > 0 && plusMonths(month, months) > dateOf(Date.now())}
      onPress={() => onMonth(plusMonths(month, months))}
      style={styles.step}
    />
  );
  return (
    <View style={[styles.steps, style]}>
      {step(-12, 'chevron-double-left', 'previousYear')}
      {step(-1, 'chevron-left', 'previousMonth')}
      <Text
        variant="titleLarge"
        role="heading"
        aria-level={2}
        style={[layout.fill, layout.centredText]}
      >
        {formatDate(month, 'month')}
      </Text>
      {step(1, 'chevron-right', 'nextMonth')}
      {step(12, 'chevron-double-right', 'nextYear')}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center' },
  step: { width: size.target },
});
