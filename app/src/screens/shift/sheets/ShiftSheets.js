// The dashboard's two sheets: how the passenger was found, and the fare.

import { useTranslation } from 'react-i18next';
import { openRide } from '@andon/core/shift/shiftLog';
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
  const habit = useHabit(fareRide ?? (log && openRide(log)));
  const cancelBoarding = () => onBoarding(false);

  return (
    <>
      <Sheet open={boarding} label={t('shift.howFound')} height={540} onDismiss={cancelBoarding}>
        {boarding && <BoardingMethods onClose={cancelBoarding} />}
      </Sheet>
      <Sheet open={Boolean(fareRide)} label={t('fare.fareYen')} height={700} onDismiss={skipFare}>
        {fareRide && habit && (
          <FarePad
            key={fareRide.id}
            ride={fareRide}
            travel={fareSheet.travel}
            habit={habit}
            onNextPassenger={() => onBoarding(true)}
          />
        )}
      </Sheet>
    </>
  );
}
