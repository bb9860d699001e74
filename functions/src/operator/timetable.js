// Reads a timetable of alerts from a spreadsheet's CSV. One bad row refuses the whole file.

import { readTable } from '@andon/core/exchange/table';
import { headingKey } from '@andon/core/typed';
import { readAlert } from './typedAlert.js';

const HEADINGS = {
  date: ['date', '日付', '年月日', '開催日'],
  start: ['start', '開始', '開始時刻', '開始時間', '開始日時', 'startsat', 'starttime'],
  end: ['end', '終了', '終了時刻', '終了時間', '終了日時', 'expiresat', 'endtime'],
  kind: ['kind', '種類', '種別', 'type'],
  text: ['text', '内容', '本文', 'message'],
  textEn: ['texten', '英語', '英文', 'english'],
  area: ['area', 'エリア', '場所', '地域'],
  severity: ['severity', '重要度'],
};
const REQUIRED = ['start', 'end', 'kind', 'text'];

function rowsOf(bytes) {
  try {
    return readTable(bytes).map((cells) => cells.map((cell) => cell.trim()));
  } catch (error) {
    const quotes = error.problems?.find(({ code }) => code === 'broken_quotes');
    throw quotes ? new Error(`Row ${quotes.row}: A quotation mark is not closed.`) : error;
  }
}

const fieldOf = (heading) =>
  Object.keys(HEADINGS).find((field) => HEADINGS[field].includes(headingKey(heading)));

// The first row with two known headings, so that a title may stand above it.
function findHeader(rows) {
  const index = rows.findIndex((cells) => cells.filter(fieldOf).length >= 2);
  const fields = rows[index]?.map(fieldOf) ?? [];
  const missing = REQUIRED.filter((field) => !fields.includes(field));
  if (missing.length > 0) {
    const names = missing.map((field) => `${field} (${HEADINGS[field][1]})`);
    throw new Error(`The timetable has no column for: ${names.join(', ')}.`);
  }
  const repeated = fields.find((field, column) => field && fields.indexOf(field) < column);
  if (repeated) throw new Error(`Row ${index + 1}: Two columns give the ${repeated}.`);
  return { index, fields };
}

function readRow(cells, fields) {
  if (cells.slice(fields.length).some(Boolean)) {
    throw new Error('There are more cells than headings. Put quotes around text with a comma.');
  }
  const typed = fields.flatMap((field, column) => (field ? [[field, cells[column] ?? '']] : []));
  return readAlert(Object.fromEntries(typed));
}

export function readTimetable(bytes) {
  const rows = rowsOf(bytes);
  const { index: headerIndex, fields } = findHeader(rows);
  const alerts = [];
  const problems = [];
  for (const [index, cells] of rows.entries()) {
    if (index <= headerIndex || !cells.some(Boolean)) continue;
    try {
      alerts.push(readRow(cells, fields));
    } catch (error) {
      problems.push(`Row ${index + 1}: ${error.message}`);
    }
  }
  if (problems.length > 0) throw new Error([...problems, 'Nothing was loaded.'].join('\n'));
  if (alerts.length === 0) throw new Error('The timetable has no rows under its headings.');
  const unusedColumns = rows[headerIndex].filter((heading, column) => heading && !fields[column]);
  return { alerts, unusedColumns };
}
