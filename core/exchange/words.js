// The words that stand for a code in a file: the export's English and Japanese, then a pattern
// for what other apps and drivers write. Where two patterns match, the earlier wins.

import { plain } from '../typed.js';

export const PAYMENT_WORDS = {
  cash: ['Cash', '現金', /^(現|現収|現金払い?|キャッシュ)$/],
  app: ['In app', 'アプリ決済', /アプリ|ネット決済|\bapp\b|^go\b|gopay|uber|didi|s\.?ride/],
  qr: ['QR', 'QR決済', /qr|コード|paypay|alipay|(au|line|楽天|メル)\s?(pay|ペイ)|ペイペイ|d払い/],
  ticket: ['Ticket', 'チケット', /チケ|券|ticket|voucher/],
  card: [
    'Card',
    'カード',
    /カード|クレ|交通系|電子マネー|card|credit|debit|visa|suica|pasmo|^i[cd]$/,
  ],
};

export const METHOD_WORDS = {
  app: ['App dispatch', 'アプリ配車', /アプリ|\bapp\b|^go\b|uber|didi|s\.?ride/],
  cruise: ['Cruising', '流し', /流し|ながし|手[挙上]げ|cruis|hail|street/],
  stand: ['Taxi stand', '乗り場', /乗り?場|のりば|^駅|stand|rank/],
  venue_wait: ['Outside a venue', '付け待ち', /[付着つ]け?待ち?|venue/],
  company: ['Company dispatch', '無線', /無線|company|radio/],
};

export const WEATHER_WORDS = {
  snow: ['Snow', '雪', /雪|snow/],
  rain: ['Rain', '雨', /雨|rain/],
  clear: ['Clear', '晴れ', /^快?晴|はれ|sun|fine|fair/],
  cloudy: ['Cloudy', '曇り', /曇|くもり|cloud|overcast/],
};

// Undefined for a word that is not known.
export function codeOfWord(words, text) {
  const word = plain(text).toLowerCase();
  return Object.keys(words).find((code) => {
    const [en, ja, pattern] = words[code];
    return word === en.toLowerCase() || word === ja.toLowerCase() || pattern?.test(word);
  });
}
