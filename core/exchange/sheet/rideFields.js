// Reads one row of a file with a row per ride: its clock times, and its ride or break.

import { sum } from '../../lists.js';
import { plain } from '../../typed.js';
import {
  MAX_DISTANCE_M,
  MAX_FARE_YEN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  PAYMENTS,
  MAX_PASSENGERS,
} from '../../vocabulary.js';
import { readTime, splitDateAndClock } from '../times.js';
import { readCount, readMetres, readYen } from '../values.js';
import { METHOD_WORDS, PAYMENT_WORDS, WEATHER_WORDS, codeOfWord } from '../words.js';
import { pickupMark, readPickupFeeYen, readRevenueYen } from './revenue.js';

const BREAK = /^(休[憩息]?|仮眠|[昼夕夜]食|食事|break|rest|lunch)\s*\d*$/i;
const NO_PASSENGER = /^(回送?|空車|待機|給油|洗車|[出帰入]庫|depart|return|refuel)$/i;

const readClockOfDate = (row) => splitDateAndClock(row.peek('date')) && row.read('date', readTime);
const says = (row, pattern) => row.cells.some((cell) => pattern.test(plain(cell)));

// The column that says when a row began. A date column can, unless all that it has is midnight.
export function startField(row) {
  const first = (fields) => fields.find((field) => row.has(field));
  const dateHasClock = () => readClockOfDate(row)?.minutes > 0;
  return first(['on', 'start']) ?? ((!dateHasClock() && first(['off', 'timeOrLength'])) || 'date');
}

function readStart(row) {
  const field = startField(row);
  return field === 'date' ? readClockOfDate(row) : row.read(field, readTime);
}

function readPassengers(row) {
  const count = (field) => row.readUpTo(field, readCount, MAX_PASSENGERS);
  const all = count('passengers') ?? sum(['men', 'women', 'children'], count);
  return Math.min(all, MAX_PASSENGERS) || 1;
}

// From columns such as 現金 and カード, which hold an amount or a tick.
function paymentsByColumn(row) {
  const [payment = null, second] = PAYMENTS.filter(
    (field) => row.text(field) !== '' && readYen(row.peek(field)) !== 0,
  );
  const secondPaymentYen = second && row.readUpTo(second, readYen, MAX_FARE_YEN);
  return secondPaymentYen ? { payment, secondPayment: second, secondPaymentYen } : { payment };
}

function readRide(row, revenueYen) {
  row.checkRevenue(revenueYen, MAX_FARE_YEN);
  const pickupFeeYen = Math.min(readPickupFeeYen(row), revenueYen);

  // What has no field of its own is kept in the note: 貸1 for a charter, 迎, an unknown word.
  const label = row.text('label');
  const remarks = [/^[\d.]*$/.test(plain(label)) ? '' : label, pickupMark(row)];
  function readWord(field, words) {
    const word = row.text(field);
    const code = word && codeOfWord(words, word);
    if (!code) remarks.push(word);
    return code || null;
  }

  const kmField = row.has('occupiedKm') ? 'occupiedKm' : 'km';
  const ride = {
    onPlace: row.textUpTo('onPlace', MAX_NAME_LENGTH),
    offPlace: row.textUpTo('offPlace', MAX_NAME_LENGTH),
    method: readWord('method', METHOD_WORDS),
    weather: readWord('weather', WEATHER_WORDS),
    ...(row.has('payment')
      ? { payment: readWord('payment', PAYMENT_WORDS) }
      : paymentsByColumn(row)),
    distanceM: row.readUpTo(kmField, readMetres, MAX_DISTANCE_M) ?? 0,
    fareYen: revenueYen - pickupFeeYen,
    pickupFeeYen,
    tollYen: row.readUpTo('toll', readYen, MAX_FARE_YEN) ?? 0,
    ownTollYen: row.readUpTo('ownToll', readYen, MAX_FARE_YEN) ?? 0,
    passengers: readPassengers(row),
    manual: true,
  };
  const note = [row.textUpTo('note', MAX_NOTE_LENGTH), ...remarks].filter(Boolean).join(' ');
  return { ...ride, note: note.slice(0, MAX_NOTE_LENGTH) };
}

// { start, end } with either `ride` or `rest`, or null for a row that is neither.
export function readRideRow(row) {
  const revenueYen = readRevenueYen(row);
  const times = { start: readStart(row), end: row.read(row.has('off') ? 'off' : 'end', readTime) };
  if (!revenueYen) {
    if (!times.start || says(row, NO_PASSENGER)) return null;
    if (says(row, BREAK)) {
      return { ...times, rest: { place: row.textUpTo('onPlace', MAX_NAME_LENGTH) } };
    }
    if (revenueYen === null) return row.complain('missing_amount');
  }
  return { ...times, ride: readRide(row, revenueYen) };
}
