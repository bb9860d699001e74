import { chooseField, entryProblem, pressKey, startEntry } from './fareEntry.js';

const estimated = startEntry({ distanceM: 2000, fareYen: 900 }, 400);
const typed = (keys, entry = estimated) => keys.split(' ').reduce(pressKey, entry);

test.each([
  ['9 5 0', 950],
  ['1 2 00', 1200],
  ['back', 90],
  ['00 7', 7],
  ['5 back', null],
  ['1 00 00 00 5', 1_000_000],
])('keys %s over an estimate of 900 give %d', (keys, fareYen) => {
  expect(typed(keys).amounts.fareYen).toBe(fareYen);
});

test('the first key in another field replaces that field alone', () => {
  const entry = typed('3 00', chooseField(typed('9 5 0'), 'pickupFeeYen'));
  expect(entry.amounts).toEqual({ fareYen: 950, pickupFeeYen: 300, tollYen: 0 });
});

test('a fare must be typed when there is no distance, and be from 0 to 200,000', () => {
  expect(entryProblem(startEntry({ distanceM: 0, fareYen: 0 }, 0)).code).toBe('missing');
  expect(entryProblem(typed('0'))).toBeNull();
  expect(entryProblem(typed('2 00 00 0'))).toBeNull();
  expect(entryProblem(typed('2 00 00 1'))).toEqual({ field: 'fareYen', code: 'too_high' });
});
