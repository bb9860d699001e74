// Takes back the last press made on this phone.

import { SECOND_MS, clockOf } from '@andon/core/calendar';
import { useTranslation } from '../../i18n';
import { undoPress } from '../../stores/pressActions';
import { ask } from '../../stores/promptStore';
import { useTrackedElsewhere } from '../../stores/shiftStore';
import SideButton from './SideButton';

// Later than this, a tap on Undo is more likely a slip than the press itself was.
const UNDO_UNASKED_MS = 30 * SECOND_MS;

export default function UndoButton({ lastPress }) {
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

  if (useTrackedElsewhere()) return null;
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
