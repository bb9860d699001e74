// The words for tariffs and fare tables.

import { TARIFFS } from '@andon/core/fare/tariffs';
import { formatCount, formatYen } from '@andon/core/figures';

export const tariffOptions = (t, region) =>
  TARIFFS.filter((preset) => preset.region === region).map(({ id }) => ({
    value: id,
    label: t(`settings.tariffs.${id}`),
  }));

export const describeTable = (t, table) =>
  t('settings.tableSummary', {
    baseYen: formatYen(table.baseYen),
    baseM: formatCount(table.baseM),
    stepYen: formatYen(table.stepYen),
    stepM: formatCount(table.stepM),
  });

export const describeTariff = (t, { table, confirmed }) =>
  [
    describeTable(t, table),
    t(table.timeChargeS ? 'settings.likeMeter' : 'settings.distanceOnly'),
    ...(confirmed ? [] : [t('settings.unconfirmed')]),
  ].join('\n');
