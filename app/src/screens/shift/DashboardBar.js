// The dashboard's app bar: the cab's sign, and Return, as far from the main button as can be.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { dutyState } from '@andon/core/shift/presses';
import { openBreak } from '@andon/core/shift/shiftLog';
import ActionButton from '../../components/ActionButton';
import Glyph from '../../components/Glyph';
import Text from '../../components/Text';
import { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import TopBar from '../../navigation/TopBar';
import { afterPaint } from '../../stores/afterPaint';
import { returnToDepot } from '../../stores/pressActions';
import { ask } from '../../stores/promptStore';
import { useDutyState, useShift, useTrackedElsewhere } from '../../stores/shiftStore';
import { radius, size, spacing } from '../../theme';

const SIGNS = {
  off: { icon: 'garage-variant', fill: 'barRaised', tone: 'onBar' },
  vacant: { icon: 'taxi', fill: 'vacant', tone: 'onSign' },
  occupied: { icon: 'seat-passenger', fill: 'occupied', tone: 'onSign' },
  resting: { icon: 'coffee', fill: 'lamp', tone: 'onLamp' },
};

function signOf({ log }) {
  const duty = dutyState(log);
  return duty === 'vacant' && openBreak(log) ? 'resting' : duty;
}

function Sign() {
  const state = useShift(signOf);
  const { t } = useTranslation();
  const { colors, fills } = useTheme();
  const { icon, fill, tone } = SIGNS[state];
  const variant = useLargeText() ? 'labelMedium' : 'titleLarge';
  return (
    <View style={[styles.sign, fills[fill], { borderColor: colors.onBar }]}>
      <Glyph name={icon} tone={tone} />
      <Text variant={variant} tone={tone} numberOfLines={1}>
        {t(`shift.states.${state}`)}
      </Text>
    </View>
  );
}

function ReturnButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duty = useDutyState();
  const elsewhere = useTrackedElsewhere();

  async function confirmReturn() {
    const { reportId } = useShift.getState().log.shift;
    const confirmed = await ask({
      title: t('shift.returnTitle'),
      body: t('shift.returnBody'),
      confirmLabel: t('shift.presses.returnToDepot'),
    });
    if (!confirmed || !(await returnToDepot())) return;
    afterPaint(() => navigation.navigate('Report', { reportId }));
  }

  return (
    duty !== 'off' && (
      <ActionButton
        mode="bar"
        disabled={duty === 'occupied' || elsewhere}
        onPress={confirmReturn}
        style={styles.return}
      >
        {t('shift.presses.returnToDepot')}
      </ActionButton>
    )
  );
}

export default memo(function DashboardBar() {
  return <TopBar withMenu sign={<Sign />} action={<ReturnButton />} />;
});

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 44,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  return: { minHeight: size.shiftTarget, minWidth: 76 },
});
