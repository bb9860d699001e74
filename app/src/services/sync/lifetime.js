// The time from sync's start to its stop, with the timers and listeners to release at its end.

export function createLifetime() {
  const releases = new Set();
  const life = {
    ended: false,
    // Returns the function that withdraws the request.
    atEnd(release) {
      releases.add(release);
      return () => releases.delete(release);
    },
    end() {
      life.ended = true;
      for (const release of releases) release();
    },
    throwIfEnded() {
      if (life.ended) throw new Error('Sync has stopped.');
    },
  };
  return life;
}
