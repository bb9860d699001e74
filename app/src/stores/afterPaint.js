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

// False while a component is first drawn, and true a moment later.
export function useSettled(delayMs) {
  const [settled, setSettled] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setSettled(true)), delayMs), [delayMs]);
  return settled;
}
