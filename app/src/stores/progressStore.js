// Reads the few months that the Progress screen compares.

import { progressPeriods, summariseProgress } from '@andon/core/progress/progress';
import { readLogsBetween } from '../services/logbook/shiftLogs';
import { useLogbookQuery } from './logbookQuery';
import { useProfile } from './profileStore';
import { useToday } from './shiftStore';

async function readProgress(reader, today, closingDay) {
  const logs = [];
  for (const { from, to } of progressPeriods(today, closingDay)) {
    logs.push(...(await readLogsBetween(reader, from, to)));
  }
  return summariseProgress(logs, { today, closingDay, now: Date.now() });
}

export function useProgress() {
  const asked = [useToday().date, useProfile().closingDay];
  return useLogbookQuery(['progress', ...asked], (reader) => readProgress(reader, ...asked));
}
