// Reads the app's own export back into records, in either language and any order of rows and
// columns. Each record must pass its schema, or the server would refuse it later.

import * as v from 'valibot';
import { cellId, collectionFields, versionFields } from '../../records/schemas.js';
import { assembleShiftLogs } from '../../shift/shiftLog.js';
import { headingKey, plain } from '../../typed.js';
import { REGIONS } from '../../vocabulary.js';
import { refuseIfAny } from '../problems.js';
import { mapInSteps } from '../steps.js';
import { Unreadable } from '../values.js';
import { COLUMNS, ID_COLUMN, KIND_COLUMN } from './columns.js';

const MAX_ROWS_ABOVE_HEADER = 20;
const OWN_IDS = { fareTables: v.picklist(REGIONS), cellNames: cellId };
const CODE_OF_ISSUE = {
  min_value: 'out_of_range',
  max_value: 'out_of_range',
  max_length: 'too_long',
};

function positionOf(column, header) {
  const keys = column.names.map(headingKey);
  return header.findIndex((name) => keys.includes(headingKey(name)));
}

const isHeader = (cells) => [KIND_COLUMN, ID_COLUMN].every((one) => positionOf(one, cells) >= 0);

// -1 for a file that is not an export.
export const findExportHeader = (table) =>
  table.slice(0, MAX_ROWS_ABOVE_HEADER).findIndex(isHeader);

function locateColumns(header, row) {
  const columns = COLUMNS.map((column) => ({ ...column, at: positionOf(column, header) }));
  const language = header.some((name) => plain(name) === ID_COLUMN.names[1]) ? 1 : 0;
  refuseIfAny(
    columns
      .filter(({ codec, at }) => codec && at < 0)
      .map(({ names }) => ({ code: 'missing_column', row, column: names[language] })),
  );
  return columns;
}

function problemWith(value, schema) {
  if (value instanceof Unreadable) return { code: value.code };
  const [issue] = v.safeParse(schema, value).issues ?? [];
  if (!issue) return null;
  if (!value) return { code: 'missing_value' };
  const code = CODE_OF_ISSUE[issue.type] ?? 'bad_value';
  return code === 'too_long' ? { code, max: issue.requirement } : { code };
}

export function* readExport(table, headerIndex) {
  const header = table[headerIndex];
  const columns = locateColumns(header, headerIndex + 1);
  const [kindAt, idAt] = [KIND_COLUMN, ID_COLUMN].map((column) => positionOf(column, header));
  const records = Object.fromEntries(Object.keys(collectionFields).map((name) => [name, []]));
  const rowOfRecord = new Map();
  const problems = [];

  function readRow(cells, index) {
    const row = headerIndex + index + 2;
    const complain = (at, problem) =>
      problems.push({ row, column: header[at], value: cells[at], ...problem });

    const collection = KIND_COLUMN.codec.read(cells[kindAt] ?? '');
    if (typeof collection !== 'string') {
      // With neither a kind nor an id, it is a sum or a remark that the driver added.
      const isRecord = cells[idAt]?.trim() && !isHeader(cells);
      return isRecord && complain(kindAt, { code: collection?.code ?? 'missing_value' });
    }

    const schemas = {
      ...collectionFields[collection],
      id: OWN_IDS[collection] ?? versionFields.id,
    };
    const record = {};
    for (const { fields, codec, at } of columns) {
      const field = fields[collection];
      if (!field) continue;
      record[field] = codec.read(cells[at] ?? '');
      const problem = problemWith(record[field], schemas[field]);
      if (problem) return complain(at, problem);
    }

    const key = `${collection}/${record.id}`;
    const otherRow = rowOfRecord.get(key);
    if (otherRow) return complain(idAt, { code: 'repeated_row', otherRow });
    rowOfRecord.set(key, row);
    return records[collection].push(record);
  }

  yield* mapInSteps(table.slice(headerIndex + 1), readRow);
  refuseIfAny(problems);

  const { shifts, rides, breaks, ...others } = records;
  const isKnown = (index) => columns.some(({ at }) => at === index);
  return {
    shape: 'export',
    logs: assembleShiftLogs({ shifts, rides, breaks }),
    ...others,
    ignoredColumns: header.filter((name, index) => name.trim() !== '' && !isKnown(index)),
  };
}
