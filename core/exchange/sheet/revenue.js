// Works out a row's revenue (fare and pickup fee, with tax, without tolls) from whichever of the
// usual money columns it has.

import { sum } from '../../lists.js';
import { PAYMENTS, TAX_PCT } from '../../vocabulary.js';
import { readYen } from '../values.js';

export const REVENUE_FIELDS = [
  'revenue',
  'total',
  'fare',
  'beforeTax',
  'fareBeforeTax',
  'notCash',
  ...PAYMENTS,
];

const NO_WORK =
  /^(公?休|休[み日暇憩]|[有年][給休]|明け?|明け?番|非番|欠勤|(day )?off|holiday|break)$/i;

// Booking and similar fees may be in a total without a column of their own.
const MAX_OTHER_FEES_YEN = 2000;

const addTax = (yen) => (yen === null ? null : Math.round((yen * (100 + TAX_PCT)) / 100));

const yenIn = (row, field) =>
  NO_WORK.test(row.peek(field)) ? null : row.readUpTo(field, readYen, Infinity);

// A meter prints a mark here instead of the amount, which is then inside the total.
export const pickupMark = (row) =>
  /[\d０-９]/.test(row.peek('pickupFee')) ? '' : row.text('pickupFee');

export const readPickupFeeYen = (row) => (pickupMark(row) ? 0 : (yenIn(row, 'pickupFee') ?? 0));

const fromBeforeTax = (row) => addTax(yenIn(row, 'beforeTax'));

function fromRevenueColumn(row) {
  const revenueYen = yenIn(row, 'revenue');
  // A plain 売上 was before tax if another column holds the same amount with tax.
  const isWithTax = (field) =>
    row.has(field) && Math.abs(readYen(row.peek(field)) - addTax(revenueYen)) <= 1;
  const withTax = revenueYen > 0 && !row.peek('toll') && ['total', 'fare'].find(isWithTax);
  return withTax ? yenIn(row, withTax) : revenueYen;
}

function fromFareAndTotal(row) {
  const totalYen = yenIn(row, 'total');
  const fareYen = yenIn(row, 'fare') ?? addTax(yenIn(row, 'fareBeforeTax'));
  const partsYen = fareYen === null ? fromBeforeTax(row) : fareYen + readPickupFeeYen(row);
  if (partsYen === null || totalYen === null) return totalYen ?? partsYen;
  const tollYen = yenIn(row, 'toll') ?? 0;
  if (totalYen > partsYen + tollYen + MAX_OTHER_FEES_YEN) row.complain('total_too_high', 'total');
  // The total includes the toll if there is room for it.
  return totalYen >= partsYen + tollYen ? totalYen - tollYen : totalYen;
}

function fromPayments(row) {
  const notCashYen = yenIn(row, 'notCash');
  if (notCashYen !== null) return notCashYen + (yenIn(row, 'cash') ?? 0);
  return sum(PAYMENTS, (payment) => yenIn(row, payment) ?? 0) || null;
}

// Null when the row names no amount.
export function readRevenueYen(row) {
  // Beside a revenue column, 合計 is often a running total, which also fills the days off.
  if (row.has('revenue')) return fromRevenueColumn(row) ?? fromBeforeTax(row);
  return fromFareAndTotal(row) ?? fromPayments(row);
}
