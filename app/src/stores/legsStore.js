// The driver's own rides in the compact form that analysis and suggestions read. They are read a
// month at a time, in the background, and only as far back as a screen asks.

import { useEffect, useMemo } from 'react';
import {
  dateOf,
  dateOfShift,
  firstOfMonth,
  lastOfMonth,
  plusMonths,
  startOfDate,
} from '@andon/core/calendar';
import { legsOf } from '@andon/core/insight/legs';
import { coalesce } from '../services/coalesce';
import { readFirstInstant, readLogsBetween, readShiftLogs } from '../services/logbook/shiftLogs';
import { createAccountStore } from './accountStore';
import { afterPaint } from './afterPaint';
import { currentLogbook, useLogbook } from './logbookStore';
import { loadKeptPool } from './poolStore';
import { useDay } from './shiftStore';

const SHIFTS_AT_A_TIME = 15;
const THE_BEGINNING = '1970-01-01';

// `legs` is complete from the date `from` on.
const useLoaded = createAccountStore({ legs: null, from: null, error: null });

const timeOf = (record) => record?.departAt ?? record?.onAt ?? record?.startAt;

const shiftIdsOf = ({ collection, id, before, after }) =>
  collection === 'shifts' ? [id] : [before?.shiftId, after?.shiftId].filter(Boolean);

function createLoader(logbook) {
  const legsByShift = new Map();
  const changed = new Set();
  let from = plusMonths(firstOfMonth(dateOf(Date.now())), 1);
  let wanted = from;

  const keep = (logs) => logs.forEach((log) => legsByShift.set(log.shift.id, legsOf(log)));

  async function reachBack() {
    if (from <= wanted) return;
    const first = await logbook.read(readFirstInstant);
    while (from > wanted && first !== null && from > dateOf(first)) {
      const month = plusMonths(from, -1);
      keep(await logbook.read((reader) => readLogsBetween(reader, month, lastOfMonth(month))));
      from = month;
    }
    // There is nothing older yet. What arrives later comes in as a change.
    if (from > wanted) from = firstOfMonth(wanted);
  }

  async function takeInChanges() {
    while (changed.size > 0) {
      const ids = [...changed].slice(0, SHIFTS_AT_A_TIME);
      const logs = await logbook.read((reader) => readShiftLogs(reader, ids));
      for (const id of ids) {
        changed.delete(id);
        legsByShift.delete(id);
      }
      keep(logs);
    }
  }

  const update = coalesce(async () => {
    const state = await reachBack()
      .then(takeInChanges)
      .then(
        () => ({ legs: [...legsByShift.values()].flat(), from, error: null }),
        (error) => ({ error }),
      );
    if (logbook === currentLogbook()) useLoaded.setState(state);
  });

  logbook.subscribe((changes) => {
    const since = startOfDate(from);
    const recent = changes.filter(
      ({ before, after }) => timeOf(before) >= since || timeOf(after) >= since,
    );
    for (const id of recent.flatMap(shiftIdsOf)) changed.add(id);
    if (changed.size > 0) afterPaint(update);
  });
  // Without its kept copy of the pool, the app advises from the driver's own records alone.
  const poolLoaded = loadKeptPool(logbook).catch(() => {});

  return async (since) => {
    if (since < wanted) wanted = since;
    await poolLoaded;
    if (from > wanted || useLoaded.getState().error) await update();
  };
}

const loaders = new WeakMap();

function load(logbook, since) {
  if (!loaders.has(logbook)) loaders.set(logbook, createLoader(logbook));
  loaders.get(logbook)(since);
}

// A query for the legs from `since` on, or for all of them when it is null.
export function useLegs(since) {
  const start = since ?? THE_BEGINNING;
  const logbook = useLogbook((state) => state.logbook);
  const { legs, from, error } = useLoaded();
  useEffect(() => {
    if (logbook) load(logbook, start);
  }, [logbook, start]);
  const data = useMemo(
    () => (legs && from <= start ? legs.filter((leg) => leg.date >= start) : undefined),
    [legs, from, start],
  );
  return { data, error, retry: () => load(logbook, start) };
}

// Suggestions draw on the year up to the latest shift.
export const useRecentSince = () =>
  useDay(({ latestShift }) =>
    plusMonths(latestShift ? dateOfShift(latestShift) : dateOf(Date.now()), -12),
  );
