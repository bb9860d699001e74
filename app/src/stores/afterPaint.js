// Holds work back until the screen has had time to change.

import { startTransition, useEffect, useState } from 'react';

const SETTLE_MS = 150;

// Returns a function that cancels it.
export function afterPaint(work, delayMs = SETTLE_MS) {
  const timer = setTimeout(work, delayMs);
  return () => clearTimeout(timer);
}

// False while a component is first drawn, and true a moment later.
export function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setSettled(true))), []);
  return settled;
}
