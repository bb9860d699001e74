// How a screen reads the logbook: `read(reader)` runs now and after every change, once for all the
// screens that ask with the same key.

import { QueryClient, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@andon/core/calendar';
import { PRESS_SOURCE } from '../services/logbook/logbook';
import { afterPaint } from './afterPaint';
import { useLogbook } from './logbookStore';

const client = new QueryClient({
  defaultOptions: {
    queries: {
      // An answer stays true until a change, and needs no network.
      staleTime: Infinity,
      networkMode: 'always',
      retry: false,
      // Just long enough to pass from one screen to the next.
      gcTime: SECOND_MS,
    },
  },
});

function readAgain() {
  client.removeQueries({ type: 'inactive' });
  // A read that is still unanswered stands behind the change in the logbook's queue.
  client.invalidateQueries({}, { cancelRefetch: false });
}

function follow({ logbook }) {
  client.clear();
  logbook?.subscribe((_, source) =>
    source === PRESS_SOURCE ? afterPaint(readAgain, 0) : readAgain(),
  );
}

follow(useLogbook.getState());
useLogbook.subscribe(follow);

// Gives the screen that opens next its first answer, so that it is drawn in one go. It still reads
// for itself, in case a change was on its way.
export function handOver(queryKey, data) {
  client.setQueryData(queryKey, data);
  client.invalidateQueries({ queryKey });
}

export function useLogbookQuery(queryKey, read) {
  const logbook = useLogbook((state) => state.logbook);
  const { data, error, refetch } = useQuery(
    { queryKey, queryFn: () => logbook.read(read), enabled: logbook !== null },
    client,
  );
  return { data: error ? undefined : data, error, retry: () => refetch() };
}
