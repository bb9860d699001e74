// Made-up drives of known length, one fix a second, for tests and benchmarks.

import { SECOND_MS } from '@andon/core/calendar';

const START = { lat: 35.66, lng: 139.73 };
const METRES_PER_DEGREE = 111_319.5;

export const moved = (position, eastM, northM) => ({
  ...position,
  lat: position.lat + northM / METRES_PER_DEGREE,
  lng: position.lng + eastM / (METRES_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180)),
});

// A fix as a phone or a browser delivers it.
export const asLocation = ({ t, lat, lng, accuracyM, speedMps }) => ({
  timestamp: t,
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps },
});

// Each method moves the car on, and returns the fixes of that stretch.
export function carAt(startAt, seed = 1) {
  let here = { ...START, t: startAt, accuracyM: 10, speedMps: 0 };
  let heading = 0;
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;

  function second(speedMps, turnDegrees = 0) {
    heading += (turnDegrees * Math.PI) / 180;
    const next = moved(here, speedMps * Math.sin(heading), speedMps * Math.cos(heading));
    here = { ...next, t: here.t + SECOND_MS, speedMps };
    return here;
  }

  return {
    here: () => here,

    drive(metres, speedMps = 10, turnDegrees = 0) {
      const length = Math.round(metres / speedMps);
      return Array.from({ length }, () => second(speedMps, turnDegrees / length));
    },

    park(seconds, wanderM = 0) {
      const stray = () => (2 * random() - 1) * wanderM;
      return Array.from({ length: seconds }, () => moved(second(0), stray(), stray()));
    },
  };
}

// 1,800 m at 11 km/h, with a right-angled corner every 45 m.
export const backStreets = (car) =>
  Array.from({ length: 40 }, (_, corner) => [
    ...car.drive(36, 3),
    ...car.drive(9, 3, [90, -90, -90, 90][corner % 4]),
  ]).flat();
