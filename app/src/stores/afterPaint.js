// Holds work back until the screen has had time to change.

import { startTransition, useEffect, useState } from 'react';

const SETTLE_MS = 100;

// Returns a function that cancels it.
export function afterPaint(work, delayMs = SETTLE_MS) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, delayMs)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

// What `value` was until a moment ago, for what need not change in the same frame as a press.
export function useLagging(value, initial = value, delayMs = SETTLE_MS) {
  const [shown, setShown] = useState(initial);
  useEffect(
    () => afterPaint(() => startTransition(() => setShown(value)), delayMs),
    [value, delayMs],
  );
  return shown;
}

// False while a component is first drawn, and true a moment later.
export const useSettled = (delayMs) => useLagging(true, false, delayMs);
