// Long jobs are generators that yield how far they are, from 0 to 1, so that the caller can let
// the screen redraw between two steps.

const ITEMS_PER_STEP = 50;

export function* mapInSteps(items, convert, [from, to] = [0, 1]) {
  const results = [];
  for (const item of items) {
    const done = results.push(convert(item, results.length));
    if (done % ITEMS_PER_STEP === 0) yield from + ((to - from) * done) / items.length;
  }
  return results;
}

export function runAtOnce(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
