// Why a file cannot be imported. A problem is { code, row, column, value, … }, with the row
// numbered as the spreadsheet shows it. The app has a sentence for each code.

const MAX_PROBLEMS = 20;

export class ImportError extends Error {
  constructor(problems) {
    const first = [...problems].sort((a, b) => a.row - b.row).slice(0, MAX_PROBLEMS);
    super(first.map(({ code, row }) => (row ? `${code} in row ${row}` : code)).join(', '));
    this.name = 'ImportError';
    this.problems = first;
    this.problemCount = problems.length;
  }
}

export function refuseIfAny(problems) {
  if (problems.length > 0) throw new ImportError(problems);
}
