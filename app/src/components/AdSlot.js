// The only place where an ad can appear: on Home, History or Analysis, and never during a shift.

import { useAdProvider } from '../stores/adStore';
import { useDutyState } from '../stores/shiftStore';

// `placement` is 'home', 'history' or 'analysis', and is all that a provider is told.
export default function AdSlot({ placement }) {
  const { Provider } = useAdProvider();
  const offDuty = useDutyState() === 'off';
  return Provider && offDuty ? <Provider placement={placement} /> : null;
}
