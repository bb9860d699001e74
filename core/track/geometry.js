// Distance over the ground between two { lat, lng } positions.

import haversine from 'haversine-distance';

export const metresBetween = (a, b) => haversine(a, b);
