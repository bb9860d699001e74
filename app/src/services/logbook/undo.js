// Takes back a write's changes as a newer edit, so that the undo reaches other phones too.

import equal from 'fast-deep-equal';

export async function undoChanges(writer, changes) {
  for (const { collection, id, before, after } of [...changes].reverse()) {
    if (!before) {
      await writer.remove(collection, [id]);
    } else if (!after) {
      await writer.save(collection, [before]);
    } else if (await writer.get(collection, id)) {
      // Only the fields that this write changed go back: later edits of other fields stay.
      const fields = Object.entries(before).filter(([key, old]) => !equal(old, after[key]));
      await writer.save(collection, [{ ...Object.fromEntries(fields), id }]);
    }
  }
}
