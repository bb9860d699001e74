// The export's columns. Files that drivers keep depend on these headers: never rename one, and
// let files without a later column still import.

import { METHOD_WORDS, PAYMENT_WORDS, WEATHER_WORDS } from '../words.js';
import * as cell from './codecs.js';

const KIND_WORDS = {
  rides: ['Ride', '営業'],
  shifts: ['Shift', '乗務'],
  breaks: ['Break', '休憩'],
  reports: ['Report', '日報'],
  fareTables: ['Fare table', '運賃表'],
  cellNames: ['Place name', '場所の名前'],
};
const STATUS_WORDS = { active: ['On duty', '乗務中'], closed: ['Returned', '帰庫済み'] };
const REGION_WORDS = { wards_mm: ['Wards', '特別区・武三'], tama: ['Tama', '多摩'] };
const NIGHT_RULE_WORDS = {
  fare: ['Raises fare', '運賃割増'],
  distance: ['Shortens steps', '距離短縮'],
};

// `names` is the header in English and Japanese, `fields` the field that it holds by collection.
const stored = (en, ja, codec, fields) => ({ names: [en, ja], codec, fields });

// For the reader alone: worked out from other columns, and not imported.
const shown = (en, ja, key) => ({ names: [en, ja], key, fields: {} });

const fareTable = (en, ja, codec, field) => stored(en, ja, codec, { fareTables: field });
const shiftAndRide = (field) => ({ shifts: field, rides: field });

export const KIND_COLUMN = stored('Record', '記録の種類', cell.oneOf(KIND_WORDS), {});

export const ID_COLUMN = stored(
  'Record ID',
  '記録ID',
  cell.code,
  Object.fromEntries(Object.keys(KIND_WORDS).map((collection) => [collection, 'id'])),
);

// prettier-ignore
export const COLUMNS = [
  KIND_COLUMN,
  shown('Shift date', '乗務日', 'date'),
  shown('Start', '開始', 'start'),
  shown('End', '終了', 'end'),
  shown('From', '発地', 'from'),
  shown('To', '着地', 'to'),
  shown('Revenue', '営収', 'revenueYen'),
  shown('Rides', '営業回数', 'rides'),
  stored('Fare', '運賃', cell.yen, { rides: 'fareYen' }),
  stored('Pickup fee', '迎車料金', cell.yen, { rides: 'pickupFeeYen' }),
  stored('Tolls', '高速代', cell.yen, { rides: 'tollYen' }),
  stored('Own tolls', '自己負担の高速代', cell.yen, { rides: 'ownTollYen' }),
  stored('Payment', '支払方法', cell.oneOf(PAYMENT_WORDS), { rides: 'payment' }),
  stored('Second payment', '併用した支払方法', cell.oneOf(PAYMENT_WORDS), { rides: 'secondPayment' }),
  stored('Second payment amount', '併用した金額', cell.yen, { rides: 'secondPaymentYen' }),
  stored('Boarding method', '乗車方法', cell.oneOf(METHOD_WORDS), { rides: 'method' }),
  stored('Passengers', '人数', cell.count, { rides: 'passengers' }),
  stored('Occupied km', '実車km', cell.kilometres, { rides: 'distanceM' }),
  stored('Shift km', '走行km', cell.kilometres, { shifts: 'distanceM' }),
  stored('Weather', '天気', cell.oneOf(WEATHER_WORDS), { rides: 'weather' }),
  stored('Note', '備考', cell.text, shiftAndRide('note')),
  stored('Revenue without rows', '明細のない営収', cell.yen, { shifts: 'lumpRevenueYen' }),
  stored('Rides without rows', '明細のない回数', cell.count, { shifts: 'lumpRides' }),
  stored('Driver', '乗務員', cell.text, { shifts: 'driverName' }),
  stored('Car number', '車番', cell.text, { shifts: 'carNumber' }),
  stored('Odometer at depart', '出庫メーター', cell.optionalCount, { shifts: 'departOdometerKm' }),
  stored('Odometer at return', '帰庫メーター', cell.optionalCount, { shifts: 'returnOdometerKm' }),
  stored('Status', '状態', cell.oneOf(STATUS_WORDS), { shifts: 'status' }),
  stored('Computed fare', '計算した運賃', cell.yen, { rides: 'computedFareYen' }),
  stored('Needs review', '要確認', cell.flag, shiftAndRide('needsReview')),
  stored('Entered by hand', '手入力', cell.flag, shiftAndRide('manual')),
  stored('Written place', '入力した場所', cell.text, { rides: 'onPlace', breaks: 'place', cellNames: 'name' }),
  stored('Written drop-off', '入力した降車地', cell.text, { rides: 'offPlace' }),
  stored('Exact start', '開始日時', cell.instant, { shifts: 'departAt', rides: 'onAt', breaks: 'startAt' }),
  stored('Exact end', '終了日時', cell.instant, { shifts: 'returnAt', rides: 'offAt', breaks: 'endAt' }),
  stored('Start latitude', '開始緯度', cell.degrees, { shifts: 'departLat', rides: 'onLat', breaks: 'lat' }),
  stored('Start longitude', '開始経度', cell.degrees, { shifts: 'departLng', rides: 'onLng', breaks: 'lng' }),
  stored('End latitude', '終了緯度', cell.degrees, { shifts: 'returnLat', rides: 'offLat' }),
  stored('End longitude', '終了経度', cell.degrees, { shifts: 'returnLng', rides: 'offLng' }),
  stored('Waiting cell', '待機メッシュ', cell.code, { rides: 'waitCell' }),
  ID_COLUMN,
  stored('Shift ID', '乗務ID', cell.code, { rides: 'shiftId', breaks: 'shiftId' }),
  stored('Report ID', '日報ID', cell.code, { shifts: 'reportId' }),
  stored('Phone ID', '端末ID', cell.code, { shifts: 'trackingDeviceId' }),
  stored('Report date', '日報の日付', cell.midnight, { reports: 'date' }),
  stored('Shifts in report', '日報の乗務', cell.idList, { reports: 'shiftIds' }),
  stored('Merged from', '結合元の日報', cell.idList, { reports: 'mergedFrom' }),
  fareTable('Region', '地域', cell.oneOf(REGION_WORDS), 'region'),
  fareTable('Base fare', '初乗運賃', cell.yen, 'baseYen'),
  fareTable('Base metres', '初乗距離m', cell.count, 'baseM'),
  fareTable('Step fare', '加算運賃', cell.yen, 'stepYen'),
  fareTable('Step metres', '加算距離m', cell.count, 'stepM'),
  fareTable('Night percent', '深夜割増率', cell.count, 'nightPct'),
  fareTable('Night start', '割増開始', cell.code, 'nightStart'),
  fareTable('Night end', '割増終了', cell.code, 'nightEnd'),
  fareTable('Night rule', '割増方式', cell.oneOf(NIGHT_RULE_WORDS), 'nightRule'),
  fareTable('Time charge seconds', '時間加算秒', cell.count, 'timeChargeS'),
  fareTable('Discount percent', '遠距離割引率', cell.count, 'discountPct'),
  fareTable('Discount above', '遠距離割引の基準額', cell.yen, 'discountAboveYen'),
];
