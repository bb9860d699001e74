// Holds work back until the screen has had time to change. Returns a function that cancels it.

const SETTLE_MS = 150;

export function afterPaint(work) {
  const timer = setTimeout(work, SETTLE_MS);
  return () => clearTimeout(timer);
}
