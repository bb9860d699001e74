// The small buttons above the main one, while no passenger is aboard.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MINUTE_MS } from '@andon/core/calendar';
import { openBreak } from '@andon/core/shift/shiftLog';
import { layout } from '../../components/layout';
import { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import { unhurried } from '../../navigation/later';
import { useNow } from '../../stores/clock';
import { endBreak, startBreak } from '../../stores/pressActions';
import { useTrackedElsewhere } from '../../stores/shiftStore';
import SideButton from './SideButton';
import UndoButton from './UndoButton';

const ReadAhead = unhurried('ReadAhead');

const UNDO_RETURN_MS = 10 * MINUTE_MS;

const LinkButton = memo(function LinkButton({ icon, screen, ...params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate(screen, params);
  return <SideButton icon={icon} text={t(`shift.links.${screen}`)} onPress={open} />;
});

function OffDutyButtons({ lastPress }) {
  const now = useNow();
  const roomForFour = !useLargeText();
  const justReturned = lastPress !== null && now - lastPress.at < UNDO_RETURN_MS;
  return (
    <>
      {justReturned && <UndoButton lastPress={lastPress} />}
      <LinkButton icon="book-open-variant" screen="History" />
      {(roomForFour || !justReturned) && <LinkButton icon="map-search" screen="Analysis" />}
      <LinkButton icon="chart-bar" screen="Progress" />
      <ReadAhead />
    </>
  );
}

function OnDutyButtons({ log, lastPress }) {
  const { t } = useTranslation();
  const resting = openBreak(log) !== null;
  return (
    <>
      <UndoButton lastPress={lastPress} />
      {!useTrackedElsewhere() && (
        <SideButton
          icon={resting ? 'coffee-off' : 'coffee'}
          text={t(resting ? 'shift.presses.endBreak' : 'shift.presses.startBreak')}
          onPress={resting ? endBreak : startBreak}
        />
      )}
      <LinkButton icon="clipboard-text" screen="Report" reportId={log.shift.reportId} />
    </>
  );
}

export default function SideButtons(props) {
  const Buttons = props.log ? OnDutyButtons : OffDutyButtons;
  return (
    <View style={layout.columns}>
      <Buttons {...props} />
    </View>
  );
}
