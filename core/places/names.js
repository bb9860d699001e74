// What a place is called: the driver's own words first, then the built-in label.

import { cellOf } from './cells.js';
import { placeAt, placeOfCell } from './labels.js';

const IN_WARD = {
  ja: (ward, name) => `${ward} ${name}`,
  // English has no 区 to tell Shibuya the ward from Shibuya the place.
  en: (ward, name) => (name.split(' ')[0] === ward ? name : `${ward}, ${name}`),
};

// `cellNames` holds the driver's own name for a cell by its id. `outside` is what to call a
// place that has no label.
export function placeNamer({ language, cellNames, outside }) {
  const named = (cell, place) => cellNames[cell] ?? place?.name[language] ?? outside;
  return {
    nameCell: (cell) => named(cell, placeOfCell(cell)),

    // With the ward first, as on the paper report. Empty when the press has no place.
    nameSpot({ position, written }) {
      if (written || !position) return written;
      const place = placeAt(position);
      const name = named(cellOf(position), place);
      return place ? IN_WARD[language](place.municipality[language], name) : name;
    },
  };
}
