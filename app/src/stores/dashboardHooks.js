// What the dashboard needs from the phone and the logbook beyond the shift itself.

import { useEffect, useState } from 'react';
import { keepScreenAwake } from '../services/device/screenAwake';
import { readHabit } from '../services/logbook/pressWrites';
import { afterPaint } from './afterPaint';
import { currentLogbook } from './logbookStore';
import { useSettings } from './profileStore';

export { feelTap } from '../services/device/haptics';

export function useScreenAwake(onDuty) {
  const wanted = useSettings((state) => state.profile.keepAwake);
  useEffect(() => (wanted && onDuty ? keepScreenAwake() : undefined), [wanted, onDuty]);
}

const NO_HABIT = { payment: 'cash', pickupFeeYen: 0 };

// How the driver's last ride of this method was paid. It is read while the passenger is aboard,
// so the Fare sheet opens with it.
export function useHabit(ride) {
  const [found, setFound] = useState({});
  const { id, method } = ride ?? {};
  useEffect(() => {
    if (!id) return undefined;
    return afterPaint(() =>
      currentLogbook()
        .read((reader) => readHabit(reader, method))
        .catch(() => null)
        .then((habit) => setFound({ id, habit: habit ?? NO_HABIT })),
    );
  }, [id, method]);
  return found.id === id ? found.habit : undefined;
}
