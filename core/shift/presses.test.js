import { japanTime, shiftLog } from '../../test/support/records.js';
import * as presses from './presses.js';

const depart = '2026-03-10 08:00';
const STATES = {
  off: null,
  vacant: shiftLog({ depart, rides: [{ on: 10, off: 20 }] }),
  occupied: shiftLog({ depart, rides: [{ on: 10 }] }),
};
const now = japanTime('2026-03-10 09:00');
const press = { now, newId: () => 'new', userId: 'driver', deviceId: 'phone' };

test.each([
  ['depart', 'off'],
  ['passengerOn', 'vacant'],
  ['passengerOff', 'occupied'],
  ['returnToDepot', 'vacant'],
  ['startBreak', 'vacant'],
])('%s applies only when %s', (name, state) => {
  expect(Object.keys(STATES).filter((key) => presses[name](STATES[key], press))).toEqual([state]);
});

test('a press never goes before the last one, even if the clock was set back', () => {
  const { rides } = presses.passengerOff(STATES.occupied, { now: japanTime('2026-03-10 07:00') });
  expect(rides[0].offAt).toBe(japanTime('2026-03-10 08:10'));
});

test.each(['passengerOn', 'returnToDepot', 'endBreak'])('%s ends a running break', (name) => {
  const resting = shiftLog({ depart, breaks: [{ start: 30 }] });
  expect(presses[name](resting, press).breaks).toEqual([{ id: 'shift-break-0', endAt: now }]);
});

test('a forgotten Return is noticed after 24 hours, and closes a ride left open', () => {
  const log = STATES.occupied;
  expect(presses.returnLooksForgotten(log, japanTime('2026-03-11 07:59'))).toBe(false);
  expect(presses.returnLooksForgotten(log, japanTime('2026-03-11 08:00'))).toBe(true);
  expect(presses.lateReturn(log, { returnAt: now })).toMatchObject({
    shifts: [{ status: 'closed', returnAt: now, returnLat: null }],
    rides: [{ offAt: log.rides[0].onAt, needsReview: true }],
  });
});
