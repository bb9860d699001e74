// The five ways a passenger is found. One tap saves the ride.

import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { METHODS } from '@andon/core/vocabulary';
import ActionButton from '../../../components/ActionButton';
import Glyph from '../../../components/Glyph';
import { METHOD_ICONS } from '../../../components/icons';
import { layout } from '../../../components/layout';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useTranslation } from '../../../i18n';
import { passengerOn } from '../../../stores/pressActions';
import { radius, size, spacing } from '../../../theme';
import { singleTap } from '../singleTap';
import SheetBody from './SheetBody';

export default function BoardingMethods({ onDone }) {
  const { t } = useTranslation();
  const { fills } = useTheme();
  return (
    <>
      <Text
        variant="titleMedium"
        tone="onSurfaceVariant"
        numberOfLines={1}
        style={layout.centredText}
      >
        {t('shift.howFound')}
      </Text>
      <SheetBody>
        {METHODS.map((method) => (
          <Tap
            key={method}
            onPress={singleTap(() => passengerOn(method).then(onDone))}
            style={[styles.method, fills.primaryContainer]}
          >
            <Glyph name={METHOD_ICONS[method]} size={36} tone="primary" />
            <Text variant="headlineSmall" tone="onPrimaryContainer" style={layout.fill}>
              {t(`common.methods.${method}`)}
            </Text>
          </Tap>
        ))}
      </SheetBody>
      <ActionButton mode="text" onPress={singleTap(onDone)} style={styles.cancel}>
        {t('common.cancel')}
      </ActionButton>
    </>
  );
}

const styles = StyleSheet.create({
  method: {
    flex: 1,
    minHeight: size.shiftTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  cancel: { minHeight: size.shiftTarget },
});
