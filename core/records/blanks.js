// New records with every field present, since Firestore refuses `undefined`.

import { dateOfShift } from '../calendar.js';

export const DEFAULT_PROFILE = {
  // Null until Setup is saved.
  createdAt: null,
  region: 'wards_mm',
  dailyGoalYen: 60_000,
  payRatePct: 60,
  payBeforeTax: false,
  payThresholdKind: 'none',
  payThresholdYen: 0,
  payLowerRatePct: 0,
  payBaseYen: 0,
  closingDay: 31,
  workPattern: 'alternate',
  driverName: '',
  carNumber: '',
  theme: 'system',
  language: 'system',
  keepAwake: true,
  secretMode: false,
};

// Needs id, userId, reportId and departAt.
export const newShift = (fields) => ({
  status: 'closed',
  departLat: null,
  departLng: null,
  returnAt: null,
  returnLat: null,
  returnLng: null,
  trackingDeviceId: null,
  distanceM: 0,
  lumpRevenueYen: 0,
  lumpRides: 0,
  driverName: '',
  carNumber: '',
  departOdometerKm: null,
  returnOdometerKm: null,
  note: '',
  needsReview: false,
  manual: false,
  ...fields,
});

// Needs id, shiftId and onAt.
export const newRide = (fields) => ({
  onLat: null,
  onLng: null,
  offAt: null,
  offLat: null,
  offLng: null,
  onPlace: '',
  offPlace: '',
  waitCell: null,
  method: null,
  payment: null,
  secondPayment: null,
  secondPaymentYen: 0,
  distanceM: 0,
  computedFareYen: 0,
  fareYen: 0,
  pickupFeeYen: 0,
  tollYen: 0,
  ownTollYen: 0,
  passengers: 1,
  weather: null,
  note: '',
  needsReview: false,
  manual: false,
  ...fields,
});

// Needs id, shiftId and startAt.
export const newBreak = (fields) => ({ endAt: null, lat: null, lng: null, place: '', ...fields });

// The report that holds this shift alone.
export const newReportFor = (shift) => ({
  id: shift.reportId,
  userId: shift.userId,
  date: dateOfShift(shift),
  shiftIds: [shift.id],
  mergedFrom: null,
});
