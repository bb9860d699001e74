// The dashboard's two sheets: how the passenger was found, and the fare.

import { useTranslation } from '../../../i18n';
import { useLagging } from '../../../stores/afterPaint';
import { useHabit } from '../../../stores/habitStore';
import { skipFare } from '../../../stores/pressActions';
import { rideToPay, useShift } from '../../../stores/shiftStore';
import BoardingMethods from './BoardingMethods';
import FarePad from './FarePad';
import Sheet from './Sheet';

// Drawn while the passenger is still aboard, and taken down just after the sheet has closed.
function FareOfRide({ onDone }) {
  const latest = useShift();
  const earlier = useLagging(latest);
  const shown = latest.fareSheet ? latest : earlier;
  const ride = rideToPay(shown);
  const habit = useHabit(ride);
  return (
    habit && (
      <FarePad
        key={ride.id}
        ride={ride}
        travel={shown.fareSheet?.travel}
        habit={habit}
        onNextPassenger={onDone}
      />
    )
  );
}

export default function ShiftSheets({ boarding, fareOpen, onBoarding, onBoarded }) {
  const { t } = useTranslation();
  return (
    <>
      <Sheet
        open={boarding}
        label={t('shift.howFound')}
        height={540}
        Content={BoardingMethods}
        onDone={onBoarded}
        onDismiss={onBoarded}
      />
      <Sheet
        open={fareOpen}
        label={t('fare.fareYen')}
        height={700}
        Content={FareOfRide}
        onDone={onBoarding}
        onDismiss={skipFare}
      />
    </>
  );
}
