// A cab for the tracking tests: a real logbook and tracker, presses that write what the app's do,
// and a clock that follows the car.

import { estimateFare } from '@andon/core/fare/fare';
import { defaultFareTable } from '@andon/core/fare/tariffs';
import { newBreak, newRide } from '@andon/core/records/blanks';
import { createLogbook } from '../../app/src/services/logbook/logbook.js';
import { trackerFor } from '../../app/src/services/tracking/tracker.js';
import { asLocation, carAt } from './drives.js';
import { deliver } from './phoneLocation.js';
import { shiftLog } from './records.js';
import { openNodeDatabase } from './sqlite.js';

export async function openCab() {
  const { shift } = shiftLog({ depart: '2026-03-02 08:00', trackingDeviceId: 'phone' });
  const database = openNodeDatabase();
  const car = carAt(shift.departAt);
  jest.spyOn(Date, 'now').mockImplementation(() => car.here().t);

  function place(latField, lngField) {
    const position = cab.tracker.freshPosition(Date.now());
    return { [latField]: position?.lat ?? null, [lngField]: position?.lng ?? null };
  }

  const cab = {
    car,
    get: (collection, id) => cab.logbook.read((reader) => reader.get(collection, id)),
    deliver: (...stretches) => deliver(stretches.flat().map(asLocation)),

    upload: () => database.runAsync("UPDATE records SET syncState = 'synced'"),

    // What a kill leaves: the database and the files, and nothing in memory.
    async restart() {
      cab.logbook = await createLogbook(database, { userId: 'driver', deviceId: 'phone' });
      cab.tracker = trackerFor(cab.logbook);
    },

    async save(collection, record) {
      await cab.logbook.write((writer) => writer.save(collection, [record]));
      // Waits until the tracker has caught up.
      await cab.tracker.receive([]);
    },

    async depart(fields) {
      await cab.save('shifts', { ...shift, ...fields });
      await cab.tracker.reconcile();
    },

    async departAndBoard() {
      await cab.depart();
      await cab.drive(600);
      await cab.passengerOn();
    },

    // From a standstill to a standstill.
    drive: (metres) => cab.deliver(car.park(6), car.drive(metres), car.park(6)),

    passengerOn: (id = 'ride') =>
      cab.save(
        'rides',
        newRide({ id, shiftId: 'shift', onAt: Date.now(), ...place('onLat', 'onLng') }),
      ),

    async passengerOff(id = 'ride') {
      const ride = await cab.get('rides', id);
      const travel = cab.tracker.travelOf(ride);
      const fareYen = estimateFare(defaultFareTable('wards_mm'), travel, ride.onAt);
      await cab.save('rides', {
        id,
        offAt: Date.now(),
        ...place('offLat', 'offLng'),
        distanceM: travel.distanceM,
        computedFareYen: fareYen,
        fareYen,
        needsReview: true,
      });
    },

    startBreak: () =>
      cab.save('breaks', newBreak({ id: 'break', shiftId: 'shift', startAt: Date.now() })),

    returnToDepot: (returnAt = Date.now()) =>
      cab.save('shifts', {
        id: 'shift',
        status: 'closed',
        returnAt,
        distanceM: cab.tracker.shiftDistanceAt(returnAt),
      }),
  };
  await cab.restart();
  return cab;
}
