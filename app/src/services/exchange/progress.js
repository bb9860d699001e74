// Reports how far a long job is, and pauses it now and then so that the screen can redraw.

const WORK_BETWEEN_PAUSES_MS = 50;

export function createProgress(onProgress) {
  let pausedAt = -Infinity;

  async function report(fraction) {
    if (fraction < 1 && performance.now() - pausedAt < WORK_BETWEEN_PAUSES_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    pausedAt = performance.now();
  }

  // Gives a function that reports 0 to 1 as this part of the whole.
  const part = (from, to) => (fraction) => report(from + (to - from) * fraction);

  return { report, part };
}

// Runs one of core's jobs in steps.
export async function runInSteps(steps, report) {
  await report(0);
  let step = steps.next();
  while (!step.done) {
    await report(step.value);
    step = steps.next();
  }
  return step.value;
}
