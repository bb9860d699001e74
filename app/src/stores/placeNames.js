// Names cells and recorded places in the driver's language, and by the driver's own names.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { placeNamer } from '@andon/core/places/names';
import { useSettings } from './profileStore';

export function usePlaceNames() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const cellNames = useSettings((state) => state.cellNames);
  return useMemo(
    () => placeNamer({ language, cellNames, outside: t('common.outsideArea') }),
    [cellNames, language, t],
  );
}
