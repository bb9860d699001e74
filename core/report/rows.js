// The body of the daily report, in the paper form's order. Rides are numbered through the report.

import { finishedRides, hasLump } from '../shift/shiftLog.js';

export const flaggedRides = (logs) =>
  logs.flatMap(finishedRides).filter((ride) => ride.needsReview);

export const hasTimes = (shift) => shift.status === 'active' || shift.returnAt !== null;

export function reportRows(logs) {
  let number = 0;
  return logs.flatMap(({ shift, rides, breaks }) => {
    const shiftRow = (kind, shown) => (shown ? [{ kind, key: kind + shift.id, shift }] : []);
    const between = [
      ...rides.map((ride) => ({
        kind: 'ride',
        at: ride.onAt,
        key: ride.id,
        ride,
        number: ++number,
      })),
      ...breaks.map((rest) => ({ kind: 'break', at: rest.startAt, key: rest.id, rest })),
    ];
    return [
      ...shiftRow('depart', hasTimes(shift)),
      ...shiftRow('lump', hasLump(shift)),
      ...between.sort((a, b) => a.at - b.at),
      ...shiftRow('return', shift.returnAt !== null),
    ];
  });
}

// Where something happened: a position, a name that the driver wrote, both or neither.
const spot = (lat, lng, written = '') => ({
  position: lat === null ? null : { lat, lng },
  written,
});

export const departSpot = (shift) => spot(shift.departLat, shift.departLng);
export const returnSpot = (shift) => spot(shift.returnLat, shift.returnLng);
export const pickupSpot = (ride) => spot(ride.onLat, ride.onLng, ride.onPlace);
export const dropOffSpot = (ride) => spot(ride.offLat, ride.offLng, ride.offPlace);
export const breakSpot = (rest) => spot(rest.lat, rest.lng, rest.place);
