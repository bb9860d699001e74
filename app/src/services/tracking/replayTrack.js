// Builds a track from the text of its file, a page at a time, so that presses are answered
// meanwhile.

import { MINUTE_MS } from '@andon/core/calendar';
import { groupBy } from '@andon/core/lists';
import { createTrack } from '@andon/core/track/track';
import { fromTrackLines } from '@andon/core/track/trackFile';

const PAGE_LINES = 2000;
const PAGE_MS = 20 * MINUTE_MS;

const giveWay = () => new Promise((resolve) => setTimeout(resolve));

export async function replayTrack(text, isWanted, instantsToMark) {
  const lines = text.split('\n').filter(Boolean);
  const fixes = [];
  for (let start = 0; start < lines.length; start += PAGE_LINES) {
    await giveWay();
    fixes.push(...fromTrackLines(lines.slice(start, start + PAGE_LINES)).filter(isWanted));
  }

  // The file is in order of arrival.
  const pages = groupBy(fixes, (fix) => Math.floor(fix.t / PAGE_MS));
  const track = createTrack();
  for (const page of [...pages.keys()].sort((a, b) => a - b)) {
    await giveWay();
    track.add(pages.get(page));
    track.trim(instantsToMark);
  }
  return track;
}
