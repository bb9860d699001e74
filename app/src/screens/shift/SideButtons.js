// The small buttons above the main one.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MINUTE_MS, SECOND_MS, clockOf } from '@andon/core/calendar';
import { openBreak } from '@andon/core/shift/shiftLog';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import { useNow } from '../../stores/clock';
import { endBreak, startBreak, undoPress } from '../../stores/pressActions';
import { ask } from '../../stores/promptStore';
import { useDutyState, useShift, useTrackedElsewhere } from '../../stores/shiftStore';
import { size, spacing } from '../../theme';
import { singleTap } from './singleTap';

// Later than this, a tap on Undo is more likely a slip than the press itself was.
const UNDO_UNASKED_MS = 30 * SECOND_MS;
const UNDO_RETURN_MS = 10 * MINUTE_MS;

function SideButton({ icon, text, onPress, ...props }) {
  return (
    <Tap onPress={singleTap(onPress)} style={[useTheme().card, styles.button]} {...props}>
      <Glyph name={icon} tone="primary" />
      <Text variant="labelMedium" numberOfLines={1}>
        {text}
      </Text>
    </Tap>
  );
}

function UndoButton({ lastPress }) {
  const { t } = useTranslation();
  const press = lastPress && t(`shift.presses.${lastPress.kind}`);

  async function undo() {
    const question = {
      title: t('shift.undoTitle', { press }),
      body: t('shift.undoBody', { press, time: clockOf(lastPress.at) }),
      confirmLabel: t('common.undo'),
      destructive: true,
    };
    if (Date.now() - lastPress.at < UNDO_UNASKED_MS || (await ask(question))) await undoPress();
  }

  return (
    <SideButton
      icon="undo"
      text={t('shift.undo')}
      label={press ? t('shift.undoPress', { press }) : undefined}
      disabled={!lastPress}
      onPress={undo}
    />
  );
}

export default memo(function SideButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const duty = useDutyState();
  const elsewhere = useTrackedElsewhere();
  const { log, lastPress } = useShift();
  const resting = log !== null && openBreak(log) !== null;
  const roomForFour = !useLargeText();
  const undoShown = log ? !elsewhere : lastPress !== null && now - lastPress.at < UNDO_RETURN_MS;

  const link = (icon, name, params) => (
    <SideButton
      icon={icon}
      text={t(`shift.links.${name}`)}
      onPress={() => navigation.navigate(name, params)}
    />
  );

  return (
    <View style={layout.columns}>
      {undoShown && <UndoButton lastPress={lastPress} />}
      {duty === 'off' && link('book-open-variant', 'History')}
      {duty === 'off' && (roomForFour || !undoShown) && link('map-search', 'Analysis')}
      {duty === 'off' && link('chart-bar', 'Progress')}
      {duty === 'vacant' && !elsewhere && (
        <SideButton
          icon={resting ? 'coffee-off' : 'coffee'}
          text={t(resting ? 'shift.presses.endBreak' : 'shift.presses.startBreak')}
          onPress={resting ? endBreak : startBreak}
        />
      )}
      {duty === 'vacant' && link('clipboard-text', 'Report', { reportId: log.shift.reportId })}
      {duty === 'occupied' && <View style={styles.clearOfMainButton} />}
    </View>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, height: size.shiftTarget, alignItems: 'center', justifyContent: 'center' },
  clearOfMainButton: { flex: 2, marginLeft: spacing.sm },
});
