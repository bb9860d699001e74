// Wraps an async job so that a burst of calls runs it once more at most, after the current run.

export function coalesce(job) {
  let running = null;
  let again = false;

  async function run() {
    try {
      do {
        again = false;
        await job();
      } while (again);
    } finally {
      running = null;
    }
  }

  return () => {
    again = true;
    return (running ??= run());
  };
}
