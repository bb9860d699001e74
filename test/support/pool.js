// A pooled sample for tests: a Friday at 22:00, in the rain, at the stand by Tokyo Tower.

export const TOKYO_TOWER = { lat: 35.658581, lng: 139.745433, cell: '533935992' };

export const poolSample = (fields) => ({
  cell: TOKYO_TOWER.cell,
  hourBand: 22,
  weekday: 5,
  weather: 'rain',
  method: 'stand',
  fareYen: 2000,
  ...fields,
});
