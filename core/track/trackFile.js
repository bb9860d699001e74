// The text of a track file: one line per fix, [t, lat, lng, accuracyM, speedMps]. A later version
// may add values at the end of a line.

// Each line starts with its line break, so a line that a kill tore cannot spoil the next one.
export const toTrackText = (fixes) =>
  fixes
    .map((fix) => `\n${JSON.stringify([fix.t, fix.lat, fix.lng, fix.accuracyM, fix.speedMps])}`)
    .join('');

export const fromTrackLines = (lines) =>
  lines.flatMap((line) => {
    try {
      const [t, lat, lng, accuracyM, speedMps] = JSON.parse(line);
      return [{ t, lat, lng, accuracyM, speedMps }];
    } catch {
      // A torn line lacks its closing bracket.
      return [];
    }
  });
