// The edits that a shift's track makes to its records after the presses.

import { DAY_MS, SECOND_MS } from '@andon/core/calendar';
import { moved } from '../../../../test/support/drives';
import { withEmptyFolders } from '../../../../test/support/phoneFiles';
import { resetPhone } from '../../../../test/support/phoneLocation';
import { openCab } from '../../../../test/support/trackedCab';
import { openStoredLogbook } from '../logbook/accountLogbook';
import './backgroundTask';
import { readTrack } from './trackFiles';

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

describe('places', () => {
  test.each([
    ['yesterday', -DAY_MS],
    ['19 years ago', -1024 * 7 * DAY_MS],
    ['tomorrow', DAY_MS],
  ])('a fix dated %s is ignored, and the next one fills in the place', async (_, offset) => {
    await cab.depart();
    await cab.deliver([{ ...moved(car.here(), 900, 900), t: Date.now() + offset }]);
    expect(await trackText()).toBe('');
    expect(await shift()).toMatchObject({ departLat: null });
    await cab.deliver(car.park(5));
    expect(await shift()).toMatchObject({ departLat: 35.66, departLng: 139.73 });
  });

  test('a place taken from a first fix that was 5 km off is put right', async () => {
    await cab.depart();
    await cab.deliver([moved(car.here(), 0, 5000)]);
    await cab.passengerOn();
    await cab.drive(2100);
    expect(await shift()).toMatchObject({ departLat: 35.66 });
    expect(await ride()).toMatchObject({ onLat: 35.66 });
    expect(cab.tracker.snapshot().travel.distanceM).toBe(2100);
  });
});

describe('a batch that arrives after Passenger off', () => {
  async function rideWithLateBatch(meanwhile) {
    await cab.departAndBoard();
    await cab.drive(600);
    const late = [...car.drive(1400), ...car.park(21)];
    await cab.passengerOff();
    await meanwhile();
    await cab.deliver(late);
    await cab.deliver(late);
    return ride();
  }

  test('counts once, for its own ride, and moves the estimate', async () => {
    expect(await rideWithLateBatch(() => cab.passengerOn('next'))).toMatchObject({
      distanceM: 2000,
      computedFareYen: 900,
      fareYen: 900,
      offLng: 139.73,
    });
    expect(cab.tracker.snapshot()).toMatchObject({ rideId: 'next', travel: { distanceM: 0 } });
  });

  test.each([950, 500])('leaves a fare saved as ¥%i', async (fareYen) => {
    const saveFare = () => cab.save('rides', { id: 'ride', fareYen, needsReview: false });
    expect(await rideWithLateBatch(saveFare)).toMatchObject({ computedFareYen: 900, fareYen });
  });

  test('leaves a distance that the driver corrected, even across a kill', async () => {
    const correct = () => cab.save('rides', { id: 'ride', distanceM: 2500 }).then(cab.restart);
    expect(await rideWithLateBatch(correct)).toMatchObject({ distanceM: 2500, fareYen: 500 });
  });

  test('counts even when it is an hour late', async () => {
    await cab.departAndBoard();
    const loop = [...car.drive(3000, 10, 360), ...car.park(6)];
    await cab.passengerOff();
    await cab.deliver(car.park(3600));
    await cab.deliver(loop);
    expect((await ride()).distanceM).toBeCloseTo(3000, -2);
  });
});

describe('a break left running', () => {
  const endAt = async () => (await cab.get('breaks', 'break')).endAt;

  beforeEach(async () => {
    await cab.depart();
    await cab.drive(900);
    await cab.startBreak();
  });

  test.each([
    ['an hour among tall buildings', () => car.park(3600, 15)],
    ['a move to another space', () => [...car.park(300), ...car.drive(300), ...car.park(600)]],
    ['a walk', () => [...car.drive(800, 1.25, 360), ...car.park(400)]],
    ['an hour with no signal', () => car.park(3600).slice(0, 5)],
  ])('outlasts %s, and ends when the car set off', async (_, rest) => {
    await cab.deliver(rest());
    const setOffAt = Date.now();
    await cab.deliver(car.drive(400), car.park(90));
    expect(await endAt()).toBeNull();
    await cab.deliver(car.drive(150));
    expect(Math.abs((await endAt()) - setOffAt)).toBeLessThan(10 * SECOND_MS);
  });
});
