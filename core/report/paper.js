// The daily report as an A4 page of HTML, laid out like the paper form. Every text goes through
// `cell`, which escapes it.

import escapeHtml from 'escape-html';
import { clockOf } from '../calendar.js';
import { formatCount } from '../figures.js';
import { chunks } from '../lists.js';
import { footGroups, headLines, paymentText, reportPeriod } from './lines.js';
import { breakSpot, departSpot, dropOffSpot, pickupSpot, reportRows, returnSpot } from './rows.js';
import { reportTotals } from './totals.js';
import { minuteOf } from './typedTimes.js';

// Each column's width in millimetres. The note takes what is left.
const COLUMNS = {
  number: 11,
  on: 9,
  off: 9,
  minutes: 7,
  method: 14,
  from: 33,
  to: 33,
  km: 9,
  passengers: 6,
  fare: 12,
  pickupFee: 9,
  toll: 9,
  payment: 18,
  note: null,
};
// iOS does not repeat a table's head by itself, so each page gets a table of its own.
const ROWS_ON_PAGE = 38;
// A longer note gets a line of its own.
const SHORT_NOTE_LENGTH = 12;
const FIGURES = ['minutes', 'km', 'passengers', 'fare', 'pickupFee', 'toll'];

const STYLE = `
  @page { size: A4; margin: 10mm; }
  body { margin: 0 1px; color: #000; font: 7.5pt/1.2 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { height: 4.4mm; padding: 0.2mm 0.6mm; border: 0.5pt solid #444; overflow-wrap: anywhere; }
  th, .break td { background: #eee; -webkit-print-color-adjust: exact; }
  th { font-weight: normal; }
  body > table + table { break-before: page; }
  tr, footer { break-inside: avoid; }
  .title th { height: 8mm; border: 0; background: none; font-size: 13pt; font-weight: bold; }
  .title .left, footer th { text-align: left; }
  .figure { text-align: right; white-space: nowrap; }
  .depart td, .return td { font-weight: bold; }
  footer { display: flex; gap: 3mm; align-items: flex-start; margin-top: 3mm; font-size: 8.5pt; }
  footer th { width: 62%; }`;

const cell = (tag, text, attributes = '') =>
  `<${tag} ${attributes}>${escapeHtml(text ?? '')}</${tag}>`;
const tableRow = (cells, kind = '') => `<tr class="${kind}">${cells.join('')}</tr>`;

const span = (from, to) => ({
  on: clockOf(from),
  ...(to !== null && { off: clockOf(to), minutes: minuteOf(to) - minuteOf(from) }),
});

const ifAny = (amount) => (amount > 0 ? formatCount(amount) : '');

const CELLS = {
  depart: ({ shift }, { t, nameSpot }) => ({
    number: t('shift.presses.depart'),
    on: clockOf(shift.departAt),
    from: nameSpot(departSpot(shift)),
  }),
  return: ({ shift }, { t, nameSpot }) => ({
    number: t('shift.presses.returnToDepot'),
    off: clockOf(shift.returnAt),
    to: nameSpot(returnSpot(shift)),
  }),
  lump: ({ shift }, { t }) => ({ from: t('report.dayTotal'), fare: ifAny(shift.lumpRevenueYen) }),
  break: ({ rest }, { t, nameSpot }) => ({
    number: t('report.break'),
    ...span(rest.startAt, rest.endAt),
    from: nameSpot(breakSpot(rest)),
  }),
  ride: ({ ride, number }, { t, nameSpot }) => ({
    number,
    ...span(ride.onAt, ride.offAt),
    method: ride.method && t(`common.methodsShort.${ride.method}`),
    from: nameSpot(pickupSpot(ride)),
    to: nameSpot(dropOffSpot(ride)),
    km: ride.distanceM > 0 ? (ride.distanceM / 1000).toFixed(1) : '',
    passengers: ifAny(ride.passengers),
    fare: formatCount(ride.fareYen),
    pickupFee: ifAny(ride.pickupFeeYen),
    toll: ifAny(ride.tollYen),
    payment: paymentText(ride, t),
    note: [ride.needsReview && t('report.flagged'), ride.note].filter(Boolean).join(' '),
  }),
};

function head(logs, { t, formatPeriod }) {
  const lines = headLines(logs, t);
  const spans = [2, 3, 1, 1, 3, 4];
  const threeLines = (from) =>
    tableRow(
      lines
        .slice(from, from + 3)
        .flatMap(({ label, value }, n) => [
          cell('th', label, `colspan="${spans[2 * n]}"`),
          cell('td', value, `colspan="${spans[2 * n + 1]}"`),
        ]),
    );
  return [
    tableRow(
      [
        cell('th', t('report.paperTitle'), 'colspan="5" class="left"'),
        cell('th', formatPeriod(reportPeriod(logs), 'full'), 'colspan="9" class="figure"'),
      ],
      'title',
    ),
    threeLines(0),
    threeLines(3),
    tableRow(Object.keys(COLUMNS).map((column) => cell('th', t(`report.columns.${column}`)))),
  ].join('');
}

function bodyRow(row, words) {
  const { note = '', ...cells } = CELLS[row.kind](row, words);
  const noteFits = note.length <= SHORT_NOTE_LENGTH;
  const shown = { ...cells, note: noteFits ? note : '↓' };
  const figure = (column) => (FIGURES.includes(column) ? 'class="figure"' : '');
  const line = Object.keys(COLUMNS).map((column) => cell('td', shown[column], figure(column)));
  const noteLine = noteFits ? '' : tableRow([cell('td'), cell('td', note, 'colspan="13"')]);
  return tableRow(line, row.kind) + noteLine;
}

function footTable({ lines }) {
  const rows = lines.map(({ label, value }) =>
    tableRow([cell('th', label), cell('td', value, 'class="figure"')]),
  );
  return `<table>${rows.join('')}</table>`;
}

// `words` is { t, formatPeriod, nameSpot, language }.
export function paperReport(logs, words, now) {
  const widths = Object.values(COLUMNS).map((mm) =>
    mm ? `<col style="width: ${mm}mm">` : '<col>',
  );
  const pages = chunks(reportRows(logs), ROWS_ON_PAGE).map((rows) =>
    rows.map((row) => bodyRow(row, words)),
  );
  const page = (rows = []) =>
    `<table>${widths.join('')}<thead>${head(logs, words)}</thead>${rows.join('')}</table>`;
  return `<!doctype html>
<html lang="${words.language}">
<meta charset="utf-8">
${cell('title', words.t('report.fileName', { date: reportPeriod(logs).from }))}
<style>${STYLE}</style>
${pages.map(page).join('') || page()}
<footer>${footGroups(reportTotals(logs, now), words.t).map(footTable).join('')}</footer>
</html>`;
}
