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

export default function ShiftSheets({ boarding, onBoarding }) {
  const { t } = useTranslation();
  const { log, fareSheet } = useShift();
  const fareRide = log?.rides.find((ride) => ride.id === fareSheet?.rideId);
  const ride = fareRide ?? (log && openRide(log));
  const habit = useHabit(ride);
  const cancelBoarding = useCallback(() => onBoarding(false), [onBoarding]);

  return (
    <>
      <Sheet open={boarding} label={t('shift.howFound')} height={540} onDismiss={cancelBoarding}>
        <BoardingMethods onClose={cancelBoarding} />
      </Sheet>
      <Sheet open={Boolean(fareRide)} label={t('fare.fareYen')} height={700} onDismiss={skipFare}>
        {habit && (
          <FarePad
            key={ride.id}
            ride={ride}
            travel={fareSheet?.travel}
            habit={habit}
            onNextPassenger={() => onBoarding(true)}
          />
        )}
      </Sheet>
    </>
  );
}
