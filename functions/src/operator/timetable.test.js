// Timetables as operators and their spreadsheets write them.

import Encoding from 'encoding-japanese';
import { japanTime } from '../../../test/support/records.js';
import { readTimetable } from './timetable.js';

const read = (...lines) => readTimetable(Buffer.from(lines.join('\n')));

test('reads a sheet saved by Japanese Excel', () => {
  const sheet = [
    '2月のイベント,,,,,,,',
    ',,,,,,,',
    '日付,開始,終了,種類,内容,エリア,重要度,担当',
    '2027/2/6(土),２１：００,22:00:00,イベント,"東京ドーム 終演, 5万人",水道橋,高,佐藤',
    ',,,,,,,',
  ].join('\r\n');
  const bytes = Encoding.convert(sheet, { from: 'UNICODE', to: 'SJIS', type: 'array' });
  expect(readTimetable(Buffer.from(bytes))).toEqual({
    alerts: [
      {
        kind: 'event',
        text: '東京ドーム 終演, 5万人',
        textEn: null,
        area: '水道橋',
        severity: 'high',
        startsAt: japanTime('2027-02-06 21:00'),
        expiresAt: japanTime('2027-02-06 22:00'),
      },
    ],
    unusedColumns: ['担当'],
  });
});

test.each([
  ['2027-02-06,23:30,0:30', '2027-02-06 23:30', '2027-02-07 00:30'],
  ['2027-02-06,24:30,25:30', '2027-02-07 00:30', '2027-02-07 01:30'],
  ['2027-02-06,24:30,1:30', '2027-02-07 00:30', '2027-02-07 01:30'],
  ['2027-02-06,5:00,2027/2/8 4:00', '2027-02-06 05:00', '2027-02-08 04:00'],
  [',2027年2月6日21時00分,22時30分', '2027-02-06 21:00', '2027-02-06 22:30'],
  [',2027-02-06T21:00:00+09:00,2200', '2027-02-06 21:00', '2027-02-06 22:00'],
])('reads the times %s', (times, start, end) => {
  expect(read('Date,Start,End,Kind,Text', `${times},Airport,Arrivals`).alerts).toMatchObject([
    { startsAt: japanTime(start), expiresAt: japanTime(end), severity: 'low' },
  ]);
});

test('names every bad row and its cause', () => {
  const readAll = () =>
    read(
      'date,start,end,kind,text',
      '2027-02-06,21:00,22:00,event,Fine',
      '',
      '01/02/2027,21:00,22:00,event,Ambiguous',
      '2027-02-06,2027-02-06T12:00Z,22:00,event,Another zone',
      '2027-02-06,21:00,20:30,event,Backwards',
      '2027-02-06,21:00,22:00,bus,Unknown',
      '2027-02-06,21:00,22:00,event,',
      `2027-02-06,21:00,22:00,event,${'長'.repeat(121)}`,
      '2027-02-06,21:00,22:00,event,Dome, then Budokan',
    );
  expect(readAll).toThrow(
    [
      'Row 4: The date "01/02/2027" is unclear. Write it like 2027-01-31.',
      'Row 5: The start "2027-02-06T12:00Z" is not a time like 21:00.',
      'Row 6: The end "20:30" is not after the start. Give its date if it is a later day.',
      'Row 7: The kind "bus" is not one of: rain (雨), rail (鉄道), event (イベント), airport (空港).',
      'Row 8: The text is empty.',
      'Row 9: The text is over 120 characters long.',
      'Row 10: There are more cells than headings. Put quotes around text with a comma.',
      'Nothing was loaded.',
    ].join('\n'),
  );
});

test.each([
  [['date,start,kind,text'], 'no column for: end (終了)'],
  [['start,end,kind,text,内容'], 'Row 1: Two columns give the text'],
  [['start,end,kind,text', '1,2,3,"4'], 'Row 2: A quotation mark is not closed'],
  [['start,end,kind,text'], 'no rows'],
  [[''], 'no column for: start (開始)'],
])('refuses %j', (lines, cause) => {
  expect(() => read(...lines)).toThrow(cause);
});
