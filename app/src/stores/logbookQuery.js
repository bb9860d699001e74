// How a screen reads the logbook: `read(reader, ...args)` runs now and after every change. The
// arguments are plain JSON values.

import equal from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { coalesce } from '../services/coalesce';
import { useLogbook } from './logbookStore';

let handedOver = null;

// Gives the query of the screen that opens next its first answer, so that it is drawn in one go.
export function handOver(data, read, ...args) {
  handedOver = { read, answer: { data, key: JSON.stringify(args) } };
}

export function useLogbookQuery(read, ...args) {
  const logbook = useLogbook((state) => state.logbook);
  const key = JSON.stringify(args);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState(handedOver?.read === read ? handedOver.answer : {});

  useEffect(() => {
    handedOver = null;
    if (!logbook) return undefined;
    let wanted = true;
    const refresh = coalesce(async () => {
      const next = await logbook
        .read((reader) => read(reader, ...JSON.parse(key)))
        .then(
          (data) => ({ data, key }),
          (error) => ({ error, key }),
        );
      if (wanted) setAnswer((last) => (equal(last, next) ? last : next));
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
    handOver: () => (handedOver = { read, answer }),
    retry: () => setAttempt(attempt + 1),
  };
}
