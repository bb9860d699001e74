// The amounts that the cab's real meter most likely shows at the end of a ride.

import { fareAtStep, stepsRun } from './fare.js';
import { withMeterRules } from './tariffs.js';

export function likelyMeterReadings(table, travel, onAt) {
  if (!travel.distanceM) return [];
  const meter = table.timeChargeS > 0 ? table : withMeterRules(table);
  // Two readings on either side of the nearest point at which the meter ticks over.
  const lowest = Math.max(0, Math.round(stepsRun(meter, travel, onAt)) - 1);
  const readings = [0, 1, 2, 3].map((above) => fareAtStep(meter, lowest + above, onAt));
  // They coincide only at the highest fare that can be stored.
  return [...new Set(readings)];
}
