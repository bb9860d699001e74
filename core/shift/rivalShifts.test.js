import { japanTime, shiftLog } from '../../test/support/records.js';
import { isNewer, stampEdit } from '../records/versions.js';
import { endRivals } from './rivalShifts.js';

const NOTHING = { shifts: [], rides: [], breaks: [] };
const at = (clock) => japanTime(`2026-01-31 ${clock}`);

function storedLog(depart, fields) {
  const stamp = (record) => ({ ...record, editedAt: 1000, deviceId: 'phone-m' });
  const { shift, rides, breaks } = shiftLog({
    id: `s${depart[1]}`,
    depart: `2026-01-31 ${depart}`,
    ...fields,
  });
  return { shift: stamp(shift), rides: rides.map(stamp), breaks: breaks.map(stamp) };
}

const later = storedLog('09:00', { rides: [{ on: 10 }], breaks: [{ start: 5 }] });

test('one active shift keeps its open ride and break', () => {
  expect(endRivals([storedLog('01:00', { minutes: 60 }), later], 'phone')).toEqual(NOTHING);
});

test('the earlier of two active shifts ends at its last press, with its ride and break', () => {
  const earlier = storedLog('08:00', {
    rides: [{ on: 10, off: 20 }, { on: 90 }],
    breaks: [{ start: 30 }],
  });
  expect(endRivals([earlier, later], 'phone')).toMatchObject({
    shifts: [{ id: earlier.shift.id, status: 'closed', returnAt: at('09:30'), needsReview: true }],
    rides: [{ id: earlier.rides[1].id, offAt: at('09:30'), needsReview: true }],
    breaks: [{ id: earlier.breaks[0].id, endAt: at('09:30') }],
  });
});

test('of two open rides in one shift, the earlier ends where the next begins', () => {
  const log = storedLog('08:00', { rides: [{ on: 10 }, { on: 40 }] });
  expect(endRivals([log], 'phone')).toMatchObject({
    ...NOTHING,
    rides: [{ id: log.rides[0].id, offAt: at('08:40'), needsReview: true }],
  });
});

test("an open ride in a closed shift is ended, and the driver's own Return stays", () => {
  const log = storedLog('08:00', { minutes: 30, rides: [{ on: 45 }] });
  expect(endRivals([log], 'phone')).toMatchObject({
    ...NOTHING,
    rides: [{ offAt: at('08:45'), needsReview: true }],
  });
});

describe('a repair', () => {
  const earlier = storedLog('08:00');
  const [repaired] = endRivals([earlier, later], 'phone-z').shifts;

  test('beats the version that it mends, and loses to any edit of that version', () => {
    expect(isNewer(repaired, earlier.shift)).toBe(true);
    const edit = stampEdit(earlier.shift, earlier.shift, { now: 0, deviceId: 'phone-a' });
    expect(isNewer(edit, repaired)).toBe(true);
  });

  test('is made again only when a later press turns up', () => {
    expect(endRivals([{ ...earlier, shift: repaired }, later], 'phone-a')).toEqual(NOTHING);

    const fuller = { ...storedLog('08:00', { rides: [{ on: 10, off: 25 }] }), shift: repaired };
    const [again] = endRivals([fuller, later], 'phone-a').shifts;
    expect(again.returnAt).toBe(at('08:25'));
    expect(isNewer(again, repaired)).toBe(true);
  });
});
