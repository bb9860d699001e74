// Cells of the national 500 m grid (JIS X 0410 half mesh). Loaded at start-up, so it holds no data.
//
// An id reads RRCC r c r c q: the row and column of an 80 km square, of a 10 km square inside it
// and of a 1 km square inside that, then the quarter (1 south-west, 2 south-east, 3 and 4 north).

const ROWS_PER_DEGREE = 240;
const COLUMNS_PER_DEGREE = 160;
const FIRST_COLUMN_LNG = 100;
const GRID = { south: 20, north: 46, west: 122, east: 154 };
const CELL_ID = /^([3-5]\d|6[0-8])(2[2-9]|[34]\d|5[0-3])[0-7]{2}\d{2}[1-4]$/;

// A position on a grid line belongs to the cell north or east of it, whatever floating point says.
const lineBefore = (lines) => Math.floor(lines + 1e-9);

export function cellOf({ lat, lng }) {
  if (!(lat >= GRID.south && lat < GRID.north && lng >= GRID.west && lng < GRID.east)) return null;
  const row = lineBefore(lat * ROWS_PER_DEGREE);
  const column = lineBefore((lng - FIRST_COLUMN_LNG) * COLUMNS_PER_DEGREE);
  return String(
    Math.floor(row / 160) * 1e7 +
      Math.floor(column / 160) * 1e5 +
      Math.floor((row % 160) / 20) * 1e4 +
      Math.floor((column % 160) / 20) * 1e3 +
      Math.floor((row % 20) / 2) * 100 +
      Math.floor((column % 20) / 2) * 10 +
      ((row % 2) * 2 + (column % 2) + 1),
  );
}

export const isCell = (text) => typeof text === 'string' && CELL_ID.test(text);

// The position that lies `share` of the way from the cell's south-west corner to its north-east.
function positionIn(cell, share) {
  const quarter = cell[8] - 1;
  const row = cell.slice(0, 2) * 160 + cell[4] * 20 + cell[6] * 2 + Math.floor(quarter / 2);
  const column = cell.slice(2, 4) * 160 + cell[5] * 20 + cell[7] * 2 + (quarter % 2);
  return {
    lat: (row + share) / ROWS_PER_DEGREE,
    lng: (column + share) / COLUMNS_PER_DEGREE + FIRST_COLUMN_LNG,
  };
}

export const cellCentre = (cell) => positionIn(cell, 0.5);

export function cellBounds(cell) {
  const { lat: south, lng: west } = positionIn(cell, 0);
  const { lat: north, lng: east } = positionIn(cell, 1);
  return { south, west, north, east };
}
