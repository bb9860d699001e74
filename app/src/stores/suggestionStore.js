// The three best cells for here and now.

import { startTransition, useEffect, useState } from 'react';
import { suggest } from '@andon/core/insight/suggestions';
import { territoryRule } from '@andon/core/insight/territory';
import { departSpot } from '@andon/core/report/rows';
import { afterPaint } from './afterPaint';
import { useAlertLine } from './alertStore';
import { useNow } from './clock';
import { useLegs, useRecentSince } from './legsStore';
import { usePool } from './poolStore';
import { useProfile } from './profileStore';
import { useDay, useDutyState } from './shiftStore';
import { useTracking } from './trackingStore';

// { suggestions, position }, or null while the records are being read.
export function useSuggestions() {
  const { data: legs } = useLegs(useRecentSince());
  const { pool } = usePool();
  const { region } = useProfile();
  const { date, latestShift } = useDay();
  const { weather } = useAlertLine();
  const now = useNow();
  const onDuty = useDutyState() !== 'off';
  // The advice is worked out again each minute and in each new cell, not at every fix.
  const cell = useTracking((state) => onDuty && state.position && state.trail.at(-1)?.cell);

  const [advice, setAdvice] = useState(null);

  // Never in the same frame as a press.
  useEffect(() => {
    if (!legs) return undefined;
    return afterPaint(() => {
      const position = cell ? useTracking.getState().position : null;
      const depot = latestShift && departSpot(latestShift).position;
      const allows = territoryRule({ region, depot, now });
      const suggestions = suggest({ legs, pool, now, date, weather, position, allows });
      startTransition(() => setAdvice({ position, suggestions }));
    }, 0);
  }, [legs, pool, now, date, weather, cell, region, latestShift]);

  return advice;
}
