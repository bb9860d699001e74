import { MINUTE_MS } from '../calendar.js';
import { waitCellOf } from './waitCell.js';

const waited = (entered, since, onAt) =>
  waitCellOf(
    Object.entries(entered).map(([cell, minute]) => ({ cell, t: minute * MINUTE_MS })),
    since * MINUTE_MS,
    onAt * MINUTE_MS,
  );

test("a dispatch counts for where the car waited, not for the customer's door", () => {
  expect(waited({ dropOff: 0, rank: 2, road: 8, door: 10 }, 0, 17)).toBe('rank');
});

test('time before the last press does not count', () => {
  expect(waited({ lunch: 0, rank: 61, door: 66 }, 60, 68)).toBe('rank');
});

test("a long wait in the customer's own cell counts for that cell", () => {
  expect(waited({ road: 0, door: 3 }, 0, 30)).toBe('door');
});

test('with no track there is no such cell', () => {
  expect(waited({}, 0, 30)).toBeNull();
});
