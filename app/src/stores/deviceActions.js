// What the screens ask of the phone itself.

import { useEffect } from 'react';
import { keepScreenAwake } from '../services/device/screenAwake';
import { useSettings } from './profileStore';

export { feelTap } from '../services/device/haptics';

export function useScreenAwake(onDuty) {
  const wanted = useSettings((state) => state.profile.keepAwake);
  useEffect(() => (wanted && onDuty ? keepScreenAwake() : undefined), [wanted, onDuty]);
}
