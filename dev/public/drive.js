// The drive simulator: a car that circles central Tokyo, giving the framed app a fix each second.

import { DEMO_LOGIN } from './demoLogin.js';
import { fakeGeolocation } from './fakeGeolocation.js';

const ROUTE = [
  ['Shibuya', 35.6595, 139.7005],
  ['Nishi-Azabu', 35.6598, 139.7237],
  ['Roppongi', 35.6633, 139.7322],
  ['Toranomon', 35.6702, 139.7498],
  ['Ginza', 35.6712, 139.765],
  ['Tokyo Station', 35.6812, 139.7655],
  ['Yotsuya', 35.686, 139.7302],
  ['Shinjuku', 35.6905, 139.7003],
].map(([name, lat, lng]) => ({ name, lat, lng }));

// At Tokyo's latitude.
const METRES_PER_DEGREE = { lat: 110_950, lng: 90_550 };

const frame = document.querySelector('iframe');
const controls = document.forms.controls;
// Kept over a reload, or the app would see the car jump.
const car = JSON.parse(localStorage.getItem('simulatedCar')) ?? { ...ROUTE[0], next: 1 };

function driveOneSecond() {
  const speedMps = controls.kmh.value / 3.6;
  const goal = ROUTE[car.next];
  const leftM = Math.hypot(
    ...['lat', 'lng'].map((axis) => (goal[axis] - car[axis]) * METRES_PER_DEGREE[axis]),
  );
  const share = Math.min(1, speedMps / leftM);
  car.lat += (goal.lat - car.lat) * share;
  car.lng += (goal.lng - car.lng) * share;
  if (share === 1) car.next = (car.next + 1) % ROUTE.length;

  localStorage.setItem('simulatedCar', JSON.stringify(car));
  controls.heading.value = `${(leftM / 1000).toFixed(1)} km to ${goal.name}`;
  frame.contentWindow.deliverFix?.({ ...car, t: Date.now(), accuracyM: 8, speedMps });
}

controls.login.value = `${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`;
frame.addEventListener('load', () => fakeGeolocation(frame.contentWindow));
frame.src = '/';
setInterval(driveOneSecond, 1000);
