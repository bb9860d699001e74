// The fare tables that a driver can start from. `confirmed` is false where some figure has no
// official source.

// A meter counts time instead of distance at 10 km/h or less.
export const SLOW_MPS = 10 / 3.6;

const distanceOnly = (region, baseM, stepM) => ({
  region,
  baseYen: 500,
  baseM,
  stepYen: 100,
  stepM,
  nightPct: 20,
  nightStart: '22:00',
  nightEnd: '05:00',
  nightRule: 'fare',
  timeChargeS: 0,
  discountPct: 0,
  discountAboveYen: 9000,
});

// Adds what a real meter does. Every published time charge is the time that one step takes at
// 10 km/h, rounded up to five seconds.
export const withMeterRules = (table) => ({
  ...table,
  nightRule: 'distance',
  timeChargeS: Math.ceil(table.stepM / SLOW_MPS / 5) * 5,
  discountPct: table.discountPct || 10,
});

const tariff = (id, confirmed, table) => ({ id, region: table.region, confirmed, table });

// The first of each region is its default.
export const TARIFFS = [
  tariff('wards_simple', true, distanceOnly('wards_mm', 1096, 255)),
  tariff('wards_meter_2022', true, withMeterRules(distanceOnly('wards_mm', 1096, 255))),
  tariff('wards_meter_2026', false, withMeterRules(distanceOnly('wards_mm', 1000, 232))),
  tariff('tama_simple', false, distanceOnly('tama', 1091, 233)),
  tariff('tama_meter_2023', false, withMeterRules(distanceOnly('tama', 1091, 233))),
  tariff('tama_north_2026', false, withMeterRules(distanceOnly('tama', 1000, 211))),
];

export const defaultFareTable = (region) =>
  TARIFFS.find((preset) => preset.region === region).table;
