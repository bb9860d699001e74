// What a place is called: the driver's own words first, then the built-in label.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { cellOf } from '@andon/core/places/cells';
import { placeAt, placeOfCell } from '@andon/core/places/labels';
import { useSettings } from './profileStore';

export function usePlaceNames() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const cellNames = useSettings((state) => state.cellNames);

  return useMemo(() => {
    const named = (cell, place) =>
      cellNames[cell] ?? place?.name[language] ?? t('common.outsideArea');
    return {
      nameCell: (cell) => named(cell, placeOfCell(cell)),
      // With the ward first, as on the paper report. Empty when the press has no place.
      nameSpot({ position, written }) {
        if (written || !position) return written;
        const place = placeAt(position);
        const name = named(cellOf(position), place);
        const ward = place?.municipality?.[language];
        return ward ? t('common.placeInWard', { ward, name }) : name;
      },
    };
  }, [cellNames, language, t]);
}
