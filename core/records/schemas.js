// Every stored field with its type and range. firestore.rules enforces the same lists.

import * as v from 'valibot';
import {
  LANGUAGES,
  MAX_DAY_YEN,
  MAX_DISTANCE_M,
  MAX_FARE_YEN,
  MAX_MONTH_YEN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSENGERS,
  MAX_RIDES_IN_DAY,
  METHODS,
  NIGHT_RULES,
  PAYMENTS,
  PAY_THRESHOLD_KINDS,
  REGIONS,
  THEMES,
  WEATHERS,
  WORK_PATTERNS,
} from '../vocabulary.js';

const numberIn = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const integerIn = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
export const textUpTo = (length) => v.pipe(v.string(), v.maxLength(length));

export const instant = integerIn(0, Date.UTC(2100, 0, 1));
export const cellId = v.pipe(v.string(), v.regex(/^[0-9]{9}$/));

const recordId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9_-]{1,128}$/));
const recordIds = v.pipe(v.array(recordId), v.maxLength(100));
const date = v.pipe(v.string(), v.regex(/^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$/));
const clock = v.pipe(v.string(), v.regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/));
const latitude = v.nullable(numberIn(-90, 90));
const longitude = v.nullable(numberIn(-180, 180));
const rideYen = integerIn(0, MAX_FARE_YEN);
const metres = integerIn(0, MAX_DISTANCE_M);
const odometerKm = v.nullable(integerIn(0, 9_999_999));
const name = textUpTo(MAX_NAME_LENGTH);
const note = textUpTo(MAX_NOTE_LENGTH);

export const versionFields = {
  id: recordId,
  editedAt: integerIn(0, Number.MAX_SAFE_INTEGER),
  deviceId: recordId,
};

export const shiftFields = {
  userId: recordId,
  reportId: recordId,
  status: v.picklist(['active', 'closed']),
  departAt: instant,
  departLat: latitude,
  departLng: longitude,
  // Null on a closed shift means that only its date is known; departAt is then that midnight.
  returnAt: v.nullable(instant),
  returnLat: latitude,
  returnLng: longitude,
  trackingDeviceId: v.nullable(recordId),
  distanceM: metres,
  // Revenue and rides known only as a day's total, with no rows behind them.
  lumpRevenueYen: integerIn(0, MAX_DAY_YEN),
  lumpRides: integerIn(0, MAX_RIDES_IN_DAY),
  driverName: name,
  carNumber: name,
  departOdometerKm: odometerKm,
  returnOdometerKm: odometerKm,
  note,
  needsReview: v.boolean(),
  manual: v.boolean(),
};

export const rideFields = {
  shiftId: recordId,
  onAt: instant,
  onLat: latitude,
  onLng: longitude,
  offAt: v.nullable(instant),
  offLat: latitude,
  offLng: longitude,
  // A place as the driver wrote it, shown instead of the cell's label.
  onPlace: name,
  offPlace: name,
  // Where the car waited for a dispatch call.
  waitCell: v.nullable(cellId),
  // Imported rides may name neither method nor payment.
  method: v.nullable(v.picklist(METHODS)),
  payment: v.nullable(v.picklist(PAYMENTS)),
  // The part of what the passenger paid that was settled another way.
  secondPayment: v.nullable(v.picklist(PAYMENTS)),
  secondPaymentYen: rideYen,
  distanceM: metres,
  computedFareYen: rideYen,
  fareYen: rideYen,
  pickupFeeYen: rideYen,
  // The passenger pays tollYen; ownTollYen is the driver's own cost.
  tollYen: rideYen,
  ownTollYen: rideYen,
  passengers: integerIn(0, MAX_PASSENGERS),
  weather: v.nullable(v.picklist(WEATHERS)),
  note,
  needsReview: v.boolean(),
  manual: v.boolean(),
};

export const breakFields = {
  shiftId: recordId,
  startAt: instant,
  endAt: v.nullable(instant),
  lat: latitude,
  lng: longitude,
  place: name,
};

const reportFields = {
  userId: recordId,
  date,
  shiftIds: recordIds,
  mergedFrom: v.nullable(recordIds),
};

export const fareTableFields = {
  region: v.picklist(REGIONS),
  baseYen: v.pipe(integerIn(0, 10_000), v.multipleOf(10)),
  baseM: integerIn(0, 10_000),
  stepYen: v.pipe(integerIn(10, 1000), v.multipleOf(10)),
  stepM: integerIn(10, 5000),
  nightPct: integerIn(0, 100),
  nightStart: clock,
  nightEnd: clock,
  nightRule: v.picklist(NIGHT_RULES),
  // Zero turns the time charge, or the discount, off.
  timeChargeS: integerIn(0, 600),
  discountPct: integerIn(0, 50),
  discountAboveYen: rideYen,
};

const cellNameFields = { name: v.pipe(name, v.minLength(1)) };

export const profileFields = {
  createdAt: instant,
  region: v.picklist(REGIONS),
  dailyGoalYen: integerIn(0, MAX_DAY_YEN),
  payRatePct: numberIn(0, 100),
  payBeforeTax: v.boolean(),
  payThresholdKind: v.picklist(PAY_THRESHOLD_KINDS),
  payThresholdYen: integerIn(0, MAX_MONTH_YEN),
  payLowerRatePct: numberIn(0, 100),
  payBaseYen: integerIn(0, MAX_MONTH_YEN),
  closingDay: integerIn(1, 31),
  workPattern: v.picklist(WORK_PATTERNS),
  driverName: name,
  carNumber: name,
  theme: v.picklist(THEMES),
  language: v.picklist(LANGUAGES),
  keepAwake: v.boolean(),
  secretMode: v.boolean(),
};

// The subcollections of users/{uid}.
export const collectionFields = {
  shifts: shiftFields,
  rides: rideFields,
  breaks: breakFields,
  reports: reportFields,
  fareTables: fareTableFields,
  cellNames: cellNameFields,
};
