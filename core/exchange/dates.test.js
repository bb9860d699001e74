import { parseDate } from './dates.js';

test.each([
  ...['2026/1/5', '2026-01-05', '2026.1.5', '20260105', '２０２６／１／５', '26/1/5', '46027'],
  ...['2026年1月5日(月)', '2026年 1月 5日 月曜日', '2026/1/5（月）', '2026/1/5 月'],
  ...['R8.1.5', 'R08/01/05', '令和8年1月5日', '㋿8年1月5日'],
  ...['5-Jan-26', '5 January 2026', 'Jan 5th, 2026', 'Monday, January 5, 2026'],
  ...['2026/1/5 0:00', '2026-01-05T00:00:00+09:00', '2026/1/5 12:00:00 AM'],
])('%s is 5 January 2026', (text) => {
  expect(parseDate(text)).toBe('2026-01-05');
});

test('reads the first year of an era, and the era before', () => {
  expect(['令和元年5月1日', 'H31.4.30'].map(parseDate)).toEqual(['2019-05-01', '2019-04-30']);
});

test('takes day and month in the only order that makes a date', () => {
  expect(['13/1/2026', '1/13/2026'].map(parseDate)).toEqual(['2026-01-13', '2026-01-13']);
});

test.each([
  '1/5/2026',
  '26/01/05',
  '1月5日',
  '2026/2/30',
  '2026/1',
  '0026/1/5',
  '2026/1/5 8:00',
  '',
])('"%s" is not one date', (text) => {
  expect(parseDate(text)).toBeNull();
});
