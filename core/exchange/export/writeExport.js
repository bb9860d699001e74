// Writes all of a driver's records as one CSV text: each shift followed by its rides and breaks,
// then the reports, fare tables and place names.

import Papa from 'papaparse';
import { clockOf, dateOfShift } from '../../calendar.js';
import { placeNamer } from '../../places/names.js';
import {
  breakSpot,
  departSpot,
  dropOffSpot,
  hasTimes,
  pickupSpot,
  reportRows,
  returnSpot,
} from '../../report/rows.js';
import { assembleShiftLogs, rideRevenueYen } from '../../shift/shiftLog.js';
import { mapInSteps } from '../steps.js';
import { count, text, wordIn } from './codecs.js';
import { COLUMNS, KIND_COLUMN } from './columns.js';

// Without it Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';

function linesOfLog(log) {
  const { shift } = log;
  const date = dateOfShift(shift);
  const shiftLine = {
    collection: 'shifts',
    record: shift,
    times: hasTimes(shift) ? [shift.departAt, shift.returnAt] : [],
    spots: [departSpot(shift), returnSpot(shift)],
    sums: [shift.lumpRevenueYen, shift.lumpRides],
  };
  const rideLine = (ride) => ({
    collection: 'rides',
    record: ride,
    times: hasTimes(shift) ? [ride.onAt, ride.offAt] : [],
    spots: [pickupSpot(ride), dropOffSpot(ride)],
    sums: [rideRevenueYen(ride), ride.offAt === null ? 0 : 1],
  });
  const breakLine = (rest) => ({
    collection: 'breaks',
    record: rest,
    times: [rest.startAt, rest.endAt],
    spots: [breakSpot(rest)],
  });
  const rows = reportRows([log]).filter(({ ride, rest }) => ride ?? rest);
  const lines = rows.map(({ ride, rest }) => (ride ? rideLine(ride) : breakLine(rest)));
  return [shiftLine, ...lines].map((line) => ({ ...line, date }));
}

const csvLine = (cells) => `${Papa.unparse([cells])}\r\n`;

// A job in steps. It takes the live records by collection.
export function* writeExport({ shifts, rides, breaks, ...others }, language) {
  const cellNames = Object.fromEntries(others.cellNames.map(({ id, name }) => [id, name]));
  const { nameSpot } = placeNamer({ language, cellNames, outside: '' });

  function writeLine({ collection, record, date, times = [], spots = [], sums = [] }) {
    const [start, end] = times.map((at) => (at === null ? '' : clockOf(at)));
    const [from, to] = spots.map((spot) => text.write(nameSpot(spot)));
    const [revenueYen, rides] = sums.map((value) => count.write(value));
    const shown = { date, start, end, from, to, revenueYen, rides };
    return csvLine(
      COLUMNS.map((column) => {
        const value = column === KIND_COLUMN ? collection : record[column.fields[collection]];
        return value === undefined ? shown[column.key] : column.codec.write(value, language);
      }),
    );
  }

  const lines = [
    ...assembleShiftLogs({ shifts, rides, breaks }).flatMap(linesOfLog),
    ...Object.entries(others).flatMap(([collection, records]) =>
      records.map((record) => ({ collection, record })),
    ),
  ];
  const header = csvLine(COLUMNS.map((column) => wordIn(column.names, language)));
  return BYTE_ORDER_MARK + header + (yield* mapInSteps(lines, writeLine)).join('');
}
