// The records of the alert feed: alerts, and one report of the weather. The operator's command
// writes by these rules, and phones skip whatever breaks them.

import * as v from 'valibot';
import { instant } from '../records/schemas.js';
import { MAX_NAME_LENGTH, WEATHERS } from '../vocabulary.js';

export const ALERT_KINDS = ['rain', 'rail', 'event', 'airport'];
export const SEVERITIES = ['low', 'high'];
const MAX_ALERT_LENGTH = 120;

const wording = (maxLength) => v.pipe(v.string(), v.trim(), v.maxLength(maxLength));

// A time is stored as a Firestore Timestamp, which the console can show and edit, or as an instant.
const storedTime = v.pipe(
  v.unknown(),
  v.transform((time) => (typeof time?.toDate === 'function' ? time.toDate().getTime() : time)),
  instant,
);

export const alertSchema = v.object({
  kind: v.picklist(ALERT_KINDS),
  text: v.pipe(wording(MAX_ALERT_LENGTH), v.nonEmpty()),
  textEn: v.pipe(
    v.nullish(wording(MAX_ALERT_LENGTH), ''),
    v.transform((text) => text || null),
  ),
  area: v.nullish(wording(MAX_NAME_LENGTH), ''),
  severity: v.picklist(SEVERITIES),
  startsAt: storedTime,
  expiresAt: storedTime,
});

const weatherSchema = v.object({ weather: v.picklist(WEATHERS), startsAt: storedTime });

export const WEATHER_ID = 'weather';

function validOrNull(schema, record) {
  const { success, output } = v.safeParse(schema, record);
  return success ? { id: record.id, ...output } : null;
}

// `records` are the fields of the feed's documents, each with its id.
export function readFeed(records) {
  const weatherRecord = records.find(({ id }) => id === WEATHER_ID);
  const report = validOrNull(weatherSchema, weatherRecord);
  return {
    alerts: records.flatMap((record) => validOrNull(alertSchema, record) ?? []),
    weather: report && { weather: report.weather, at: report.startsAt },
  };
}
