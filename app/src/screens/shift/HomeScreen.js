// The dashboard, with the sheets that open over it during a shift.

import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { dutyState, returnLooksForgotten } from '@andon/core/shift/presses';
import CrashGuard from '../../components/CrashGuard';
import { layout } from '../../components/layout';
import { later, useLaterParts } from '../../navigation/later';
import { useLagging } from '../../stores/afterPaint';
import { useNow } from '../../stores/clock';
import { useScreenAwake } from '../../stores/deviceActions';
import { useShift } from '../../stores/shiftStore';
import Dashboard from './Dashboard';

const LateReturnPopup = later('LateReturnPopup');
const ShiftSheets = later('ShiftSheets');

export default function HomeScreen() {
  const now = useNow();
  const latest = useShift();
  const onDuty = latest.log !== null;
  // Also opens a sheet that is waiting for its code. React alone would hold it back 300 ms.
  const sheetsLoaded = useLaterParts() !== null;
  const settledOnDuty = useLagging(onDuty && sheetsLoaded, false);
  const fareOpen = latest.fareSheet !== null;
  const [boarding, setBoarding] = useState(false);
  if (boarding && dutyState(latest.log) !== 'vacant') setBoarding(false);
  const beginBoarding = useCallback(() => setBoarding(true), []);
  const endBoarding = useCallback(() => setBoarding(false), []);
  useScreenAwake(useLagging(onDuty, false));

  // The Fare sheet opens first, and what it covers follows.
  const earlier = useLagging(latest);
  const beneath = fareOpen ? earlier : latest;
  const covered = boarding || beneath.fareSheet !== null;

  return (
    <>
      <View aria-hidden={covered} style={layout.fill}>
        <Dashboard state={beneath} covered={covered} onBoarding={beginBoarding} />
      </View>
      <CrashGuard part>
        {(settledOnDuty || boarding || fareOpen) && (
          <ShiftSheets
            boarding={boarding}
            fareOpen={fareOpen}
            onBoarding={beginBoarding}
            onBoarded={endBoarding}
          />
        )}
        {onDuty && returnLooksForgotten(latest.log, now) && <LateReturnPopup />}
      </CrashGuard>
    </>
  );
}
