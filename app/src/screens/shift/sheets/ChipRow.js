// One line of chips on the Fare sheet, of which one is chosen.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Choices';
import { useLargeText } from '../../../components/useTextScale';
import { size } from '../../../theme';
import { singleTap } from '../singleTap';

export default memo(function ChipRow({ label, values, textOf, figures, value, onChange }) {
  const variant = useLargeText() ? 'labelSmall' : figures ? 'titleMedium' : 'labelLarge';
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {values.map((option, n) => (
        <Chip
          key={n}
          variant={variant}
          figures={figures}
          chosen={option === value}
          onPress={singleTap(() => onChange(option))}
          style={styles.chip}
        >
          {textOf(option)}
        </Chip>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  chip: { minWidth: size.shiftTarget, height: size.shiftTarget, paddingHorizontal: 0 },
});
