// What a phone tells the pool about a ride: six fields, and nothing that names the driver.

import { dateOfShift, hourOf } from '../calendar.js';
import { demandWeekday } from '../insight/demandDay.js';
import { cellOf } from '../places/cells.js';
import { isDispatched } from '../vocabulary.js';

// Twice the rides of a very busy shift.
export const MAX_BATCH_SAMPLES = 120;

// A dispatched ride counts where the car waited for the call, not at the customer's door.
function earningCell(ride) {
  if (isDispatched(ride.method) && ride.waitCell) return ride.waitCell;
  return ride.onLat === null ? null : cellOf({ lat: ride.onLat, lng: ride.onLng });
}

export const isPoolable = (ride) =>
  ride.offAt !== null &&
  ride.method !== null &&
  !ride.needsReview &&
  !ride.manual &&
  earningCell(ride) !== null;

export const poolSampleOf = (ride, shift) => ({
  cell: earningCell(ride),
  hourBand: hourOf(ride.onAt),
  weekday: demandWeekday(dateOfShift(shift)),
  weather: ride.weather,
  method: ride.method,
  fareYen: ride.fareYen,
});
