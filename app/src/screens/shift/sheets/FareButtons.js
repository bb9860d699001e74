// The ways to leave the Fare sheet.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import IconTap from '../../../components/IconTap';
import { useTranslation } from '../../../i18n';
import { skipFare, undoPress } from '../../../stores/pressActions';
import { spacing } from '../../../theme';
import { singleTap } from '../singleTap';

export const UndoDropOff = memo(function UndoDropOff() {
  const { t } = useTranslation();
  const label = t('shift.undoPress', { press: t('shift.presses.passengerOff') });
  return <IconTap icon="undo" label={label} onPress={singleTap(undoPress)} />;
});

export default memo(function FareButtons({ onNextPassenger, onSave, style }) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <ActionButton mode="text" onPress={singleTap(skipFare)} style={styles.action}>
        {t('fare.skip')}
      </ActionButton>
      <ActionButton
        mode="tonal"
        onPress={singleTap(onNextPassenger)}
        style={[styles.action, styles.next]}
      >
        {t('fare.nextPassenger')}
      </ActionButton>
      <ActionButton onPress={singleTap(onSave)} style={[styles.action, styles.save]}>
        {t('common.save')}
      </ActionButton>
    </View>
  );
});

const styles = StyleSheet.create({
  action: { height: 64, minWidth: 64, paddingHorizontal: spacing.xs },
  next: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 2, minWidth: 104 },
});
