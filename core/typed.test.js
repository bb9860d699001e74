import { parseAmount, parseClockMinutes } from './typed.js';

test.each([
  ...['12,300', '¥12,300', '12300円', '１２３００'],
  ...['￥１２，３００', '\\12,300', ' 12 300 ', '¥12,300-', 'JPY 12,300', '12300 yen', '12300.00'],
])('%s is 12300', (text) => {
  expect(parseAmount(text)).toBe(12300);
});

test('keeps signs and fractions, for the caller to accept or refuse', () => {
  expect(['-500', '57.5%', '0'].map(parseAmount)).toEqual([-500, 57.5, 0]);
});

test.each(['', '¥', '12,30', '0,500', '1,2300', '1e3', '約500', '$12', 'NaN'])(
  '"%s" is no amount',
  (text) => {
    expect(parseAmount(text)).toBeNaN();
  },
);

test.each(['9:00', '09:00', '９：００', '900', '9:00:59', '9時', '9時00分', '9:00 AM', '午前9時'])(
  '%s is nine in the morning',
  (text) => {
    expect(parseClockMinutes(text)).toBe(9 * 60);
  },
);

test.each(['25:30', '2530', '25時30分', '翌1:30'])('%s is 01:30 on the next day', (text) => {
  expect(parseClockMinutes(text)).toBe(24 * 60 + 90);
});

test('reads the twelve-hour clock around noon and midnight', () => {
  const texts = ['12:05 AM', '12:05 PM', '午後0:05', '1:05 p.m.'];
  expect(texts.map(parseClockMinutes)).toEqual([5, 725, 725, 785]);
});

test.each(['', '9', '9:60', '48:00', '13:00 PM', '翌25:00', '9.30', 'noon'])(
  '"%s" is no time',
  (text) => {
    expect(parseClockMinutes(text)).toBeNaN();
  },
);
