// Names cells and recorded places in the driver's language, and by the driver's own names.

import { useMemo } from 'react';
import { placeNamer } from '@andon/core/places/names';
import { useTranslation } from '../i18n';
import { useSettings } from './profileStore';

export function usePlaceNames() {
  const { t, language } = useTranslation();
  const cellNames = useSettings((state) => state.cellNames);
  return useMemo(
    () => placeNamer({ language, cellNames, outside: t('common.outsideArea') }),
    [cellNames, language, t],
  );
}
