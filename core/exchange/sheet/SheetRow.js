// One row of a driver's own file, read by field. It collects what it cannot read as problems,
// and notes on its header which columns were used.

import { formatCount } from '../../figures.js';
import { Unreadable } from '../values.js';

// What people write for "nothing" and for "as above".
const NOTHING = /^([-−‐–—―ー－/／×〃]+|同上|なし|n\/?a|null|none)$/i;

// Other apps write ="0812" or '0812 to keep Excel from changing a cell.
const KEPT_AS_TEXT = /^="(.*)"$|^'/;

export class SheetRow {
  // `header` is { names, columns, used }. `period` is what the title above the row names.
  constructor({ number, cells, header, period, problems }) {
    Object.assign(this, { number, cells, header, period, problems });
  }

  has(field) {
    return field in this.header.columns;
  }

  // A look at the cell that does not count as importing its column.
  peek(field) {
    if (!this.has(field)) return '';
    const text = (this.cells[this.header.columns[field]] ?? '').replace(KEPT_AS_TEXT, '$1');
    return NOTHING.test(text) ? '' : text;
  }

  text(field) {
    this.header.used.add(this.header.columns[field]);
    return this.peek(field);
  }

  textUpTo(field, max) {
    const text = this.text(field);
    if (text.length > max) this.complain('too_long', field, { max });
    return text;
  }

  // Null when the cell is empty or unreadable.
  read(field, reader) {
    const text = this.text(field);
    const value = text === '' ? null : reader(text);
    return value instanceof Unreadable ? this.complain(value.code, field) : value;
  }

  readUpTo(field, reader, max) {
    const value = this.read(field, reader);
    return value < 0 || value > max ? this.complain('out_of_range', field) : value;
  }

  checkRevenue(yen, max) {
    if (yen > max) {
      this.complain('revenue_too_high', null, { value: formatCount(yen), max: formatCount(max) });
    }
  }

  // A row's first problem is enough: the others mostly follow from it.
  complain(code, field, details) {
    if (!this.failed) {
      const column = this.header.names[this.header.columns[field]];
      this.problems.push({ code, row: this.number, column, value: this.peek(field), ...details });
    }
    this.failed = true;
    return null;
  }
}
