// Recognises the columns of a driver's own file by the usual Japanese and English words.

import { plain } from '../../typed.js';
import { readTime } from '../times.js';
import { Unreadable } from '../values.js';

// Matched against the whole header, in lower case, without spaces, brackets or units. Where two
// columns mean the same field, the earlier pattern wins.
const HEADERS = [
  ['date', '(乗務|営業|勤務|出庫|出番|出勤|稼働)(日付?|年月日)|(shift|work|business)(date|day)'],
  ['date', '(乗車|売上|利用)?(日付け?|年?月日|日にち)|(乗車|売上|利用)日|(売上|利用|記録)?日時'],
  ['date', '(ride|trip|pickup)?date|datetime|timestamp'],
  ['date', '日|day'],
  ['year', '年|year'],
  ['month', '月|month'],
  ['weekday', '曜日?|weekday|dayofweek'],
  ['depart', '(出庫|出勤|始業|(勤務|乗務|営業|業務)開始)(時刻|時間|日時)?'],
  ['depart', '(depart(ed|ure)?|shiftstart|clockin|onduty)(time|at)?'],
  ['return', '(帰庫|入庫|退勤|終業|(勤務|乗務|営業|業務)終了)(時刻|時間|日時)?'],
  ['return', '(return(ed)?|shiftend|clockout|offduty)(time|at)?'],
  ['on', '(乗車|実車)(時刻|日時|開始(時刻)?)|(on|pickup|pickedup|boarding)(time|datetime|at)'],
  ['on', '乗車|(passenger)?on|pickup|boarded'],
  ['on', '乗車時間'],
  ['off', '[降下]車(時刻|日時|時間)|(off|dropoff|droppedoff|alighting)(time|datetime|at)'],
  ['off', '[降下]車|(passenger)?off|dropoff|alighted'],
  ['start', '(開始|出発)(時刻|時間|日時)?|(start(ed)?|begin)(time|at)?'],
  ['start', '時刻|time'],
  ['end', '(終了|到着)(時刻|時間|日時)?|(end(ed)?|finish|arrival)(time|at)?'],
  ['timeOrLength', '時間'],
  [
    'onPlace',
    '(乗車|出発|発)(地点?|場所|住所)|from|origin|(pickup|start|on)(place|location|address)',
  ],
  ['offPlace', '([降下]車|到着|目的|着)(地点?|場所|住所)|行き?先'],
  ['offPlace', 'to|destination|(dropoff|end|off)(place|location|address)'],
  [
    'revenue',
    '(本日の?|当日|総|合計)?(売り?上げ?|営収|営業収入|運収|水揚げ?)(金額|額|高|合計|計)?',
  ],
  ['revenue', '(total|daily|gross)?(revenue|sales|takings|earnings|turnover)(amount|total)?'],
  ['total', '合計(金額|額|料金|運賃)?|総額|計|日計|(支払|請求|領収)金?額|total(amount|fare)?'],
  ['fare', '(メーター|乗車)?(運賃|料金)(額|合計)?|運賃料金|(meter)?fares?(amount)?'],
  ['fare', '金額|amount|price'],
  ['pickupFee', '迎車(料金?|代|回送料金)|(pickup|dispatch|booking)(fee|charge)s?'],
  ['pickupFee', '迎車?'],
  ['toll', '(高速(道路)?|有料道路|通行|etc)(代|料金?)?|tolls?(amount|fees?)?'],
  ['ownToll', '(自己負担|自腹)高速代?|高速代?(自己負担|自腹)|owntolls?'],
  ['cash', '現収|現金(売上)?|cash'],
  ['notCash', '未収金?|キャッシュレス|no[nt]cash|cashless'],
  ['card', 'カード|クレジット(カード)?|クレカ|(credit)?card'],
  ['qr', 'qr(コード)?(決済)?'],
  ['ticket', 'チケット|tickets?'],
  ['app', '(アプリ|ネット)決済|apppayment|inapp'],
  ['payment', '(支払い?|決済)(方法|種別|区分|手段)?|pay(ment)?(method|type)|payment|paid(by|with)'],
  ['method', '(乗車|配車|営業)(方法|種別|区分|形態)|乗せ方|(boarding|pickup)?method|source'],
  ['weather', '天気|天候|weather'],
  [
    'rides',
    '(営業|乗車|実車|総)?(回数|件数|組数|本数)|(numberof|total)?(rides|trips)|(ride|trip)?count',
  ],
  ['passengers', '(乗車|乗客)?(人数|人員)|乗?客数|passengers?(count)?|pax'],
  ['men', '男性?|men|male'],
  ['women', '女性?|women|female'],
  ['children', '子供?|小人|children'],
  ['occupiedKm', '(営業?|実車|乗車)(km|キロ|距離)|(occupied|trip|ride)(km|distance)'],
  ['km', '[総全]?(走行)?(距離|km|キロ)|走行|(total)?(distance|km)'],
  ['carNumber', '車番|車両(番号)?|号車|(car|vehicle)(no|number)?'],
  ['note', '備考欄?|メモ|摘要|コメント|notes?|memo|comments?|remarks?'],
  ['label', 'no|#|番号|連番|number'],
].map(([field, pattern]) => [field, new RegExp(`^(?:${pattern})$`)]);

const UNIT =
  /[([](円|¥|\\|回|件|人|名|km|キロ|yen|jpy|jst)[)\]]|(yen|jpy|円)\W*$|(?<=distance|距離)\W?km$/g;
const WITH_TAX = /税込み?|(incl(uding)?|inc|with)tax|taxincl(uded)?/;
const BEFORE_TAX = /税抜き?|税別|(excl(uding)?|ex|before|pre|without)tax|taxexcl(uded)?/;
const FIELD_BEFORE_TAX = { revenue: 'beforeTax', total: 'beforeTax', fare: 'fareBeforeTax' };

// 乗車 and Pickup head a time in one file and a place in another.
const PLACE_FIELD = { on: 'onPlace', off: 'offPlace', start: 'onPlace', end: 'offPlace' };
const isPlace = (text) => !/^\d/.test(plain(text)) && readTime(text) instanceof Unreadable;

function meaningOf(name, cellsBelow) {
  const spaced = plain(name).toLowerCase().replaceAll('_', ' ');
  const key = spaced.replace(UNIT, '').replace(/[\s()[\]【】.,:・、/*-]/g, '');
  if (key === '') return null;
  const word = key.replace(WITH_TAX, '').replace(BEFORE_TAX, '').replace(/^額?$/, '売上');
  const rank = HEADERS.findIndex(([, pattern]) => pattern.test(word));
  if (rank < 0) return null;

  const [field] = HEADERS[rank];
  if (BEFORE_TAX.test(key)) return { field: FIELD_BEFORE_TAX[field], rank };
  if (WITH_TAX.test(key)) return { field, rank: -1 };
  const holdsPlaces = field in PLACE_FIELD && cellsBelow.length > 0 && cellsBelow.every(isPlace);
  return holdsPlaces ? { field: PLACE_FIELD[field], rank: HEADERS.length } : { field, rank };
}

// The index of the column that holds each field.
export function matchColumns(names, rowsBelow) {
  const columns = {};
  const ranks = {};
  names.forEach((name, index) => {
    const cellsBelow = rowsBelow.map((cells) => cells[index]).filter(Boolean);
    const { field, rank } = meaningOf(name, cellsBelow) ?? {};
    if (field && rank < (ranks[field] ?? Infinity)) {
      columns[field] = index;
      ranks[field] = rank;
    }
  });
  return columns;
}
