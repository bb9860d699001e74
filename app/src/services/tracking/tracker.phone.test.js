// Tracking from Depart to Return, through the background task, on real SQLite and real files.

import { newRide } from '@andon/core/records/blanks';
import { Platform } from 'react-native';
import { File, withEmptyFolders } from '../../../../test/support/phoneFiles';
import { phone, resetPhone, wakeTask } from '../../../../test/support/phoneLocation';
import { openCab } from '../../../../test/support/trackedCab';
import { openStoredLogbook } from '../logbook/accountLogbook';
import './backgroundTask';
import { appendToTrack, readTrack, removeAllTracks } from './trackFiles';

jest.mock('expo-file-system', () => require('../../../../test/support/phoneFiles'));
jest.mock('expo-location', () => require('../../../../test/support/phoneLocation'));
jest.mock('expo-task-manager', () => require('../../../../test/support/phoneLocation'));
jest.mock('../logbook/accountLogbook', () => ({ openStoredLogbook: jest.fn() }));

let cab, car;
const shift = () => cab.get('shifts', 'shift');
const ride = (id = 'ride') => cab.get('rides', id);
const trackText = () => readTrack('driver', 'shift');

withEmptyFolders();
afterEach(() => jest.restoreAllMocks());
beforeEach(async () => {
  resetPhone();
  cab = await openCab();
  car = cab.car;
  openStoredLogbook.mockImplementation(async () => cab.logbook);
});

describe('location updates', () => {
  test('run from Depart to Return, and measure the shift and its ride', async () => {
    await cab.tracker.reconcile();
    expect(phone.registered).toBeNull();
    phone.permission = 'whileUsing';
    await cab.departAndBoard();
    expect(phone.registered.options).toMatchObject({
      timeInterval: 3000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
    const listener = jest.fn();
    cab.tracker.subscribe(listener);
    await cab.drive(3000);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(cab.tracker.snapshot()).toMatchObject({
      rideId: 'ride',
      travel: { distanceM: 3000 },
      shiftDistanceM: 3600,
      failed: false,
    });
    await cab.passengerOff();
    await cab.returnToDepot();
    expect(phone.registered).toBeNull();
    expect(cab.tracker.snapshot()).toMatchObject({ position: null, travel: null, failed: false });
  });

  test.each([
    ['after Return', () => {}],
    ['after a reboot with no shift', () => cab.restart()],
    ['after sign-out', () => openStoredLogbook.mockResolvedValue(null)],
  ])('that arrive %s store nothing and stop the task', async (_, happen) => {
    await cab.depart();
    await cab.drive(600);
    const running = { ...phone };
    await cab.returnToDepot();
    const stored = await trackText();
    await happen();
    Object.assign(phone, running);
    await cab.drive(600);
    expect(await trackText()).toBe(stored);
    expect(phone.registered).toBeNull();
  });

  test.each([[{ permission: 'denied' }], [{ servicesOn: false }]])(
    'start once %p is put right',
    async (obstacle) => {
      Object.assign(phone, obstacle);
      await cab.departAndBoard();
      await cab.drive(900);
      await cab.passengerOff();
      expect(phone.updating).toBe(false);
      car.park(60);
      Object.assign(phone, { permission: 'always', servicesOn: true });
      await cab.tracker.reconcile();
      await cab.drive(600);
      expect(cab.tracker.snapshot()).toMatchObject({ shiftDistanceM: 600, failed: false });
      expect(await ride()).toMatchObject({ distanceM: 0, onLat: null, offLat: null });
    },
  );

  test('that Android will not restart from behind show as failed until the next fix', async () => {
    await cab.depart();
    phone.inFront = false;
    await cab.tracker.reconcile();
    await wakeTask({ data: null, error: { code: 0, message: 'Location unknown' } });
    expect(cab.tracker.snapshot().failed).toBe(Platform.OS === 'android');
    await cab.drive(600);
    expect(cab.tracker.snapshot().failed).toBe(false);
  });

  test('end at stop()', async () => {
    await cab.depart();
    await cab.tracker.stop();
    expect(phone.registered).toBeNull();
  });
});

describe('faults', () => {
  test('after a kill that tore the last line, the ride goes on with no screen mounted', async () => {
    await cab.departAndBoard();
    await cab.drive(30_000);
    await appendToTrack('driver', 'shift', '\n[17724');
    await cab.restart();
    await cab.drive(900);
    await cab.restart();
    await cab.tracker.reconcile();
    expect(cab.tracker.snapshot().travel.distanceM).toBeCloseTo(30_900, -1);
  });

  test('Passenger off pressed before the track is rebuilt gets its distance afterwards', async () => {
    await cab.departAndBoard();
    await cab.drive(2100);
    await cab.restart();
    await cab.passengerOff();
    expect(await ride()).toMatchObject({ distanceM: 2100, fareYen: 900, offLng: 139.73 });
  });

  test('a track file that the system cleared takes no saved distance with it', async () => {
    await cab.departAndBoard();
    await cab.upload();
    await cab.drive(18_000);
    await cab.passengerOff();
    await removeAllTracks('driver');
    await cab.restart();
    await cab.drive(600);
    expect(await ride()).toMatchObject({ distanceM: 18_000 });
    expect(cab.tracker.snapshot().shiftDistanceM).toBe(19_200);
  });

  test('a full disk shows as failed, and the fixes are stored once there is room', async () => {
    await cab.depart();
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await cab.deliver(car.park(6), car.drive(3000, 10, 360));
    expect(cab.tracker.snapshot().failed).toBe(true);
    await cab.deliver(car.park(6));
    expect(cab.tracker.snapshot().failed).toBe(false);
    await cab.restart();
    await cab.tracker.reconcile();
    expect(cab.tracker.snapshot().shiftDistanceM).toBeCloseTo(3000, -2);
  });
});

describe('undo, handover and a forgotten Return', () => {
  test('a reopened ride and a reopened shift go on from where they were', async () => {
    await cab.departAndBoard();
    await cab.drive(900);
    await cab.passengerOff();
    await cab.save('rides', { id: 'ride', offAt: null, distanceM: 0 });
    await cab.drive(900);
    await cab.passengerOff();
    await cab.returnToDepot();
    await cab.depart();
    await cab.drive(600);
    expect(await ride()).toMatchObject({ distanceM: 1800 });
    expect(cab.tracker.snapshot().shiftDistanceM).toBe(3000);
  });

  test('each takeover keeps the distance that the other phone saved', async () => {
    await cab.depart();
    await cab.drive(900);
    await cab.save('shifts', { id: 'shift', trackingDeviceId: 'other', distanceM: 45_000 });
    expect(phone.registered).toBeNull();
    const onAt = Date.now();
    await cab.save('rides', newRide({ id: 'ride', shiftId: 'shift', onAt, distanceM: 10_000 }));
    car.drive(12_000);
    await cab.save('shifts', { id: 'shift', trackingDeviceId: 'phone' });
    await cab.tracker.reconcile();
    await cab.drive(600);
    await cab.restart();
    await cab.drive(600);
    expect(cab.tracker.snapshot()).toMatchObject({
      shiftDistanceM: 46_200,
      travel: { distanceM: 11_200 },
    });
  });

  test('a ride taken over counts at least the straight line from its pickup', async () => {
    await cab.depart({ trackingDeviceId: 'other' });
    await cab.passengerOn();
    await cab.save('rides', { id: 'ride', onLat: 35.66, onLng: 139.73 });
    car.drive(3000);
    await cab.depart();
    await cab.drive(600);
    expect(cab.tracker.snapshot().travel.distanceM).toBe(3600);
  });

  test('a Return dated hours back counts only the distance until then', async () => {
    await cab.depart();
    await cab.drive(2100);
    const returnAt = Date.now();
    await cab.drive(60_000);
    await cab.returnToDepot(returnAt);
    expect(await shift()).toMatchObject({ distanceM: 2100 });
  });

  test('the running distance is saved every 15 km, for as long as the saves are uploaded', async () => {
    await cab.depart();
    const savedKm = [];
    cab.logbook.subscribe(([{ after }]) => savedKm.push(Math.round(after.distanceM / 1000)));
    for (let stretch = 0; stretch < 12; stretch += 1) await cab.drive(3000).then(cab.upload);
    for (let stretch = 0; stretch < 12; stretch += 1) await cab.drive(3000);
    expect(savedKm).toEqual([0, 15, 30, 45]);
  });
});
