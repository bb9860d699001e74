// The open logbook, and how the other stores follow and edit it.

import equal from 'fast-deep-equal';
import { t } from '../i18n';
import { coalesce } from '../services/coalesce';
import { storageProblem } from '../services/logbook/storageProblem';
import { undoChanges } from '../services/logbook/undo';
import { createAccountStore } from './accountStore';
import { announce } from './promptStore';

export const useLogbook = createAccountStore({ logbook: null });

export const currentLogbook = () => useLogbook.getState().logbook;

export const describeFailedSave = (error) =>
  `${t('common.notSaved')} ${t(`common.storage.${storageProblem(error)}`)}`;

export const changesAny = (collections) => (changes) =>
  changes.some(({ collection }) => collections.includes(collection));

// Keeps a store filled with what `read` returns, again after each change that `concerns` it.
// Resolves after the first read, to a function that reads once more.
export async function mirror(logbook, store, read, concerns = () => true) {
  const refresh = coalesce(async () => {
    const isNews = ([key, value]) => !equal(value, store.getState()[key]);
    const news = Object.entries(await logbook.read(read)).filter(isNews);
    if (news.length > 0) store.setState(Object.fromEntries(news));
  });
  // A failed read leaves the last good state on screen, and the next change tries again.
  const refreshQuietly = () => refresh().catch(() => {});
  logbook.subscribe((changes, source) => concerns(changes, source) && refreshQuietly());
  await refresh();
  return refreshQuietly;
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
