// Writes and lists the alert feed: the alerts, and the one document that holds the weather.

import { createHash } from 'node:crypto';
import { WEATHER_LASTS_MS } from '@andon/core/alerts/alertLine';
import { WEATHER_ID, alertSchema, readFeed } from '@andon/core/alerts/feed';
import { Filter } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collectionsOf } from './collections.js';

// The id follows from what is announced, where and when, so the same alert is never added twice.
function documentOf(db, fields) {
  const alert = v.parse(alertSchema, fields);
  const identity = JSON.stringify([alert.kind, alert.text, alert.area, alert.startsAt]);
  const id = createHash('sha256').update(identity).digest('hex').slice(0, 12);
  return {
    ref: collectionsOf(db).alerts.doc(id),
    data: { ...alert, startsAt: new Date(alert.startsAt), expiresAt: new Date(alert.expiresAt) },
  };
}

// Resolves to the alert's id.
export async function addAlert(db, alert) {
  const { ref, data } = documentOf(db, alert);
  await ref.set(data);
  return ref.id;
}

// All or nothing. A known alert takes its new end, severity and English text, unless the operator
// has ended it. Resolves to the number of alerts that were new.
export function loadAlerts(db, alerts) {
  const documents = alerts.map((alert) => documentOf(db, alert));
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.getAll(...documents.map(({ ref }) => ref));
    for (const [n, { ref, data }] of documents.entries()) {
      if (!stored[n].get('ended')) transaction.set(ref, data);
    }
    return new Set(stored.filter(({ exists }) => !exists).map(({ id }) => id)).size;
  });
}

// Resolves to false if there is no such alert.
export async function endAlert(db, id, now) {
  const { exists, ref } = await collectionsOf(db).alerts.doc(id).get();
  if (exists) await ref.update({ expiresAt: new Date(now), ended: true });
  return exists;
}

export const setWeather = (db, weather, now) =>
  collectionsOf(db)
    .alerts.doc(WEATHER_ID)
    .set({ weather, startsAt: new Date(now), expiresAt: new Date(now + WEATHER_LASTS_MS) });

// What has not expired, as phones read it: { alerts, weather }.
export async function listFeed(db, now) {
  const expiresAfter = (time) => Filter.where('expiresAt', '>', time);
  const { docs } = await collectionsOf(db)
    .alerts.where(Filter.or(expiresAfter(new Date(now)), expiresAfter(now)))
    .get();
  return readFeed(docs.map((doc) => ({ ...doc.data(), id: doc.id })));
}
