// The driver's filter choices, and the filter that they amount to.

import { plusMonths } from '@andon/core/calendar';

const MONTHS_BACK = { month: 1, quarter: 3, year: 12 };

export const PERIODS = [...Object.keys(MONTHS_BACK), 'all', 'custom'];

export const NO_CHOICES = { period: 'year', range: null, weekdays: [], weathers: [], methods: [] };

export function filterOf({ period, range, ...lists }, today) {
  const fromDate = period in MONTHS_BACK ? plusMonths(today, -MONTHS_BACK[period]) : null;
  return { ...lists, ...(period === 'custom' ? range : { fromDate, toDate: null }) };
}
