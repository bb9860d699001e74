// The one large button at the bottom of the dashboard.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useTranslation } from '../../i18n';
import { takeOver } from '../../stores/pressActions';
import { useTrackedElsewhere } from '../../stores/shiftStore';
import { size, spacing } from '../../theme';
import { singleTap } from './singleTap';

const LOOKS = {
  depart: { icon: 'garage-open-variant', fill: 'action' },
  passengerOn: { icon: 'hail', fill: 'vacant' },
  passengerOff: { icon: 'exit-run', fill: 'occupied' },
  takeOver: { icon: 'cellphone-arrow-down', fill: 'action' },
};

const TAKE_OVER = { press: 'takeOver', onPress: takeOver };

export default memo(function MainButton(props) {
  const { t } = useTranslation();
  const { press, onPress } = useTrackedElsewhere() ? TAKE_OVER : props;
  const { icon, fill } = LOOKS[press];
  return (
    <Tap onPress={singleTap(onPress)} style={[styles.button, useTheme().fills[fill]]}>
      <Glyph name={icon} size={44} tone="onSign" />
      <Text variant="displaySmall" tone="onSign" style={layout.shrink}>
        {t(`shift.presses.${press}`)}
      </Text>
    </Tap>
  );
});

const styles = StyleSheet.create({
  button: {
    height: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: 20,
  },
});
