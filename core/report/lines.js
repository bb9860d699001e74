// The head and the foot of the daily report as labelled lines, for the screen and the paper alike.
// `t` translates. A line is { label, value }.

import { dateOfShift } from '../calendar.js';
import { formatCount, formatHoursMinutes, formatKm, formatYen } from '../figures.js';

const distinct = (texts) => [...new Set(texts.filter(Boolean))];

export const reportPeriod = (logs) => ({
  from: dateOfShift(logs[0].shift),
  to: dateOfShift(logs.at(-1).shift),
});

// A value that nobody recorded is empty.
export function headLines(logs, t) {
  const ofShifts = (field) => distinct(logs.map((log) => log.shift[field])).join(' / ');
  const reading = (km) => (km === null ? '' : `${formatCount(km)} km`);
  const weathers = distinct(logs.flatMap((log) => log.rides.map((ride) => ride.weather)));
  return Object.entries({
    driverName: ofShifts('driverName'),
    carNumber: ofShifts('carNumber'),
    weather: weathers.map((weather) => t(`common.weathers.${weather}`)).join(' / '),
    departOdometer: reading(logs[0].shift.departOdometerKm),
    returnOdometer: reading(logs.at(-1).shift.returnOdometerKm),
    note: ofShifts('note'),
  }).map(([key, value]) => ({ label: t(`report.${key}`), value }));
}

// Three groups, each { key, title, lines }.
export function footGroups(totals, t) {
  const line = (key, value) => ({ label: t(`report.totals.${key}`), value });
  const ifAny = (key, yen) => (yen > 0 ? [line(key, formatYen(yen))] : []);
  return Object.entries({
    takings: [
      line('rides', formatCount(totals.rides)),
      line('passengers', formatCount(totals.passengers)),
      line('revenue', formatYen(totals.revenueYen)),
      line('beforeTax', formatYen(totals.revenueBeforeTaxYen)),
      line('pickupFees', formatYen(totals.pickupFeesYen)),
      line('tolls', formatYen(totals.tollsYen)),
      ...ifAny('ownTolls', totals.ownTollsYen),
    ],
    payments: [
      line('cash', formatYen(totals.cashYen)),
      ...totals.byPayment
        .filter(({ payment }) => payment !== 'cash')
        .map(({ payment, yen }) => ({
          label: t(`common.payments.${payment}`),
          value: formatYen(yen),
        })),
      ...ifAny('unknownPayment', totals.unknownPaymentYen),
      line('cashToHandIn', formatYen(totals.cashToHandInYen)),
    ],
    driving: [
      line('distance', formatKm(totals.distanceM)),
      line('occupied', formatKm(totals.occupiedM)),
      line('occupiedShare', totals.occupiedPct === null ? '–' : `${totals.occupiedPct}%`),
      line('onDuty', formatHoursMinutes(totals.dutyMs)),
      line('onBreak', formatHoursMinutes(totals.breakMs)),
    ],
  }).map(([key, lines]) => ({ key, title: t(`report.groups.${key}`), lines }));
}

export function paymentText(ride, t) {
  const first = ride.payment ? t(`common.payments.${ride.payment}`) : '';
  if (!ride.secondPayment) return first;
  const second = `${t(`common.payments.${ride.secondPayment}`)} ${formatYen(ride.secondPaymentYen)}`;
  return distinct([first, second]).join(' + ');
}
