// The dashboard's two sheets: how the passenger was found, and the fare.

import { useCallback } from 'react';
import { openRide } from '@andon/core/shift/shiftLog';
import { useTranslation } from '../../../i18n';
import { useHabit } from '../../../stores/dashboardHooks';
import { skipFare } from '../../../stores/pressActions';
import { useShift } from '../../../stores/shiftStore';
import BoardingMethods from './BoardingMethods';
import FarePad from './FarePad';
import Sheet from './Sheet';

// Drawn while the passenger is still aboard.
function FareOfRide({ onDone }) {
  const { log, fareSheet } = useShift();
  const ride = log && (log.rides.find(({ id }) => id === fareSheet?.rideId) ?? openRide(log));
  const habit = useHabit(ride);
  return (
    habit && (
      <FarePad
        key={ride.id}
        ride={ride}
        travel={fareSheet?.travel}
        habit={habit}
        onNextPassenger={onDone}
      />
    )
  );
}

export default function ShiftSheets({ boarding, fareOpen, onBoarding }) {
  const { t } = useTranslation();
  const beginBoarding = useCallback(() => onBoarding(true), [onBoarding]);
  const endBoarding = useCallback(() => onBoarding(false), [onBoarding]);
  return (
    <>
      <Sheet
        open={boarding}
        label={t('shift.howFound')}
        height={540}
        Content={BoardingMethods}
        onDone={endBoarding}
        onDismiss={endBoarding}
      />
      <Sheet
        open={fareOpen}
        label={t('fare.fareYen')}
        height={700}
        Content={FareOfRide}
        onDone={beginBoarding}
        onDismiss={skipFare}
      />
    </>
  );
}
