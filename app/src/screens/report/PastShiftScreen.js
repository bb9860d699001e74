// Enters a shift that was never recorded, with its times or as a day's total alone.

import { useState } from 'react';
import { dateOf, plusDays, startOfDate } from '@andon/core/calendar';
import { newShift } from '@andon/core/records/blanks';
import { useProfile } from '../../stores/profileStore';
import { newId } from '../../stores/reportStore';
import { useSession } from '../../stores/sessionStore';
import ShiftForm from './ShiftForm';

export default function PastShiftScreen({ navigation }) {
  const { driverName, carNumber } = useProfile();
  const userId = useSession((state) => state.account?.userId);
  const [shift] = useState(() => {
    const departAt = startOfDate(plusDays(dateOf(Date.now()), -1));
    return newShift({
      id: newId(),
      reportId: newId(),
      userId,
      departAt,
      driverName,
      carNumber,
      manual: true,
    });
  });
  return (
    <ShiftForm
      log={{ shift, rides: [] }}
      logs={[]}
      onDone={() => navigation.replace('Report', { reportId: shift.reportId })}
    />
  );
}
