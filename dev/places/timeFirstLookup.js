// For the benchmark: times the first label in a fresh process, beside loading the station package.

import { placeAt } from '@andon/core/places/labels';

async function milliseconds(work) {
  const start = performance.now();
  await work();
  return Number((performance.now() - start).toPrecision(2));
}

const labelMs = await milliseconds(() => placeAt({ lat: 35.6595, lng: 139.7005 }));
const packageMs = await milliseconds(() => import('japan-train-data'));
console.log(JSON.stringify({ labelMs, packageMs }));
