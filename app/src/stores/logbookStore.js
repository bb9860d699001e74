// The open logbook, and how screens and other stores read and edit it.

import { useEffect, useState } from 'react';
import { t } from '../i18n';
import { storageProblem } from '../services/logbook/storageProblem';
import { undoChanges } from '../services/logbook/undo';
import { createAccountStore } from './accountStore';
import { coalesce } from './coalesce';
import { announce } from './promptStore';

export const useLogbook = createAccountStore({ logbook: null });

export const currentLogbook = () => useLogbook.getState().logbook;

export const describeFailedSave = (error) =>
  `${t('common.notSaved')} ${t(`common.storage.${storageProblem(error)}`)}`;

// Keeps a store filled with what `read` returns, again after each change that `concerns` it.
// Resolves after the first read, to a function that reads once more.
export async function mirror(logbook, store, read, concerns = () => true) {
  const refresh = coalesce(async () => store.setState(await logbook.read(read)));
  // A failed read leaves the last good state on screen, and the next change tries again.
  const refreshQuietly = () => refresh().catch(() => {});
  logbook.subscribe((changes, source) => concerns(changes, source) && refreshQuietly());
  await refresh();
  return refreshQuietly;
}

// Runs `read(reader, ...args)` now and after every change. The arguments are plain JSON values.
export function useLogbookQuery(read, ...args) {
  const logbook = useLogbook((state) => state.logbook);
  const key = JSON.stringify(args);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    if (!logbook) return undefined;
    let wanted = true;
    const refresh = coalesce(async () => {
      const outcome = await logbook
        .read((reader) => read(reader, ...JSON.parse(key)))
        .then(
          (data) => ({ data }),
          (error) => ({ error }),
        );
      if (wanted) setAnswer({ ...outcome, key });
    });
    refresh();
    const unsubscribe = logbook.subscribe(refresh);
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [logbook, read, key, attempt]);

  return {
    ...(answer.key === key && answer),
    everAnswered: 'key' in answer,
    retry: () => setAttempt(attempt + 1),
  };
}

// Saves an edit and resolves to whether it was saved. With `doneText`, offers to undo it.
export async function edit(work, doneText) {
  try {
    const { changes } = await currentLogbook().write(work);
    if (doneText && changes.length > 0) {
      const onPress = () => edit((writer) => undoChanges(writer, changes));
      announce(doneText, { label: t('common.undo'), onPress });
    }
    return true;
  } catch (error) {
    announce(describeFailedSave(error));
    return false;
  }
}
