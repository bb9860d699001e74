// An invented logbook of alternate-day shifts in central Tokyo: about 5,000 rides a year.

import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { HOUR_MS, MINUTE_MS, dateOf, hourOf, plusDays, startOfDate } from '@andon/core/calendar';
import { computeFare } from '@andon/core/fare/fare';
import { defaultFareTable, withMeterRules } from '@andon/core/fare/tariffs';
import { sum } from '@andon/core/lists';
import { newBreak, newRide, newShift } from '@andon/core/records/blanks';
import { metresBetween } from '@andon/core/track/geometry';
import { isDispatched } from '@andon/core/vocabulary';

const DEPOT = { lat: 35.6434, lng: 139.6715 };
const TABLE = defaultFareTable('wards_mm');

// Each with how its passengers are mostly found, and how far they tend to go, in kilometres.
const HUBS = Object.values({
  shibuya: [35.6595, 139.7005, 'stand', 3],
  shinjuku: [35.6905, 139.7003, 'stand', 4],
  tokyoStation: [35.6812, 139.7671, 'stand', 5],
  shinagawa: [35.6285, 139.7388, 'stand', 5],
  roppongi: [35.6633, 139.7322, 'cruise', 4],
  nishiAzabu: [35.6598, 139.7237, 'cruise', 3],
  shimbashi: [35.6663, 139.7583, 'cruise', 6],
  ebisu: [35.6467, 139.7101, 'cruise', 2],
  yotsuya: [35.686, 139.7302, 'cruise', 2],
  nihombashi: [35.6826, 139.7745, 'cruise', 3],
  akasaka: [35.6723, 139.7365, 'venue_wait', 5],
  toranomon: [35.667, 139.7493, 'venue_wait', 4],
  meguro: [35.6339, 139.7158, 'app', 3],
  kachidoki: [35.6588, 139.7768, 'app', 4],
  yoyogiUehara: [35.669, 139.6798, 'app', 3],
  kasumigaseki: [35.674, 139.751, 'company', 7],
}).map(([lat, lng, method, usualKm]) => ({ lat, lng, method, usualKm }));

const PAYMENTS = ['cash', 'cash', 'cash', 'card', 'card', 'qr', 'ticket'];
const WEATHERS = ['clear', 'clear', 'clear', 'cloudy', 'cloudy', 'rain'];

function diceFrom(seed) {
  const generator = xoroshiro128plus(seed).jump();
  const between = (low, high) => unsafeUniformIntDistribution(low, high, generator);
  return {
    between,
    pick: (items) => items[between(0, items.length - 1)],
    // Southeast of the centre is the bay, so long rides head the other ways.
    near({ lat, lng }, metres) {
      const angle = (between(metres > 1500 ? 40 : 0, metres > 1500 ? 240 : 359) * Math.PI) / 180;
      return {
        lat: Number((lat + (metres * Math.sin(angle)) / 111_000).toFixed(6)),
        lng: Number((lng + (metres * Math.cos(angle)) / 90_000).toFixed(6)),
      };
    },
  };
}

function inventRide(dice, fields) {
  const hub = dice.pick(HUBS);
  const lateNight = hourOf(fields.onAt) >= 22 || hourOf(fields.onAt) < 3;
  const on = dice.near(hub, dice.between(0, hub.method === 'stand' ? 200 : 750));
  const off = dice.near(on, hub.usualKm * dice.between(150, lateNight ? 1900 : 1100));
  const distanceM = Math.round(1.25 * metresBetween(on, off));
  const slowS = dice.between(30, 300);
  const method = dice.pick([hub.method, hub.method, hub.method, 'cruise', 'app']);
  return newRide({
    ...fields,
    offAt: fields.onAt + Math.round(distanceM / 8 + slowS) * 1000,
    onLat: on.lat,
    onLng: on.lng,
    offLat: off.lat,
    offLng: off.lng,
    method,
    distanceM,
    computedFareYen: computeFare(TABLE, { distanceM }, fields.onAt),
    fareYen: computeFare(withMeterRules(TABLE), { distanceM, slowS }, fields.onAt),
    pickupFeeYen: isDispatched(method) ? 400 : 0,
    tollYen: distanceM > 10_000 ? 720 : 0,
    payment: method === 'app' ? 'app' : dice.pick(PAYMENTS),
    passengers: dice.pick([1, 1, 1, 2]),
  });
}

function inventShift(dice, date) {
  const id = `demo-${date}`;
  const departAt = startOfDate(date) + 8 * HOUR_MS + dice.between(0, 20) * MINUTE_MS;
  const weather = dice.pick(WEATHERS);
  const [rides, breaks] = [[], []];
  let at = departAt;
  while (at < departAt + 18.5 * HOUR_MS) {
    const onAt = at + dice.between(4, hourOf(at) > 10 && hourOf(at) < 17 ? 44 : 27) * MINUTE_MS;
    const ride = inventRide(dice, { id: `${id}-${rides.length}`, shiftId: id, onAt, weather });
    rides.push(ride);
    at = ride.offAt;
    if (breaks.length < 3 && at > departAt + 4.5 * HOUR_MS * (breaks.length + 1)) {
      const place = { lat: ride.offLat, lng: ride.offLng };
      const span = { startAt: at + MINUTE_MS, endAt: (at += dice.between(40, 60) * MINUTE_MS) };
      breaks.push(newBreak({ id: `${id}-break-${breaks.length}`, shiftId: id, ...span, ...place }));
    }
  }
  const shift = newShift({
    id,
    userId: 'demo',
    reportId: `${id}-report`,
    departAt,
    departLat: DEPOT.lat,
    departLng: DEPOT.lng,
    returnAt: at + 25 * MINUTE_MS,
    returnLat: DEPOT.lat,
    returnLng: DEPOT.lng,
    distanceM: sum(rides, (ride) => ride.distanceM) + dice.between(95_000, 135_000),
    carNumber: '1234',
  });
  return { shift, rides, breaks };
}

// Shift logs for the `days` up to the day before yesterday, six shifts a fortnight, oldest first.
export function inventLogbook({ days, now, seed = 1 }) {
  const dice = diceFrom(seed);
  return Array.from({ length: days }, (_, back) => back)
    .filter((back) => back % 2 === 0 && back % 14 !== 12)
    .map((back) => inventShift(dice, plusDays(dateOf(now), -2 - back)))
    .reverse();
}
