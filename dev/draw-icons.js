// Draws the app's icons, a lit roof lamp at night, into app/assets: node dev/draw-icons.js

import { chromium } from '@playwright/test';
import branding from '../app/src/branding.js';
import { launchOptions } from './support/chromium.js';
import { inRoot } from './support/paths.js';

const { BRAND_BLUE } = branding;

// The lamp's face is ruled like a page of the logbook.
const lamp = (light, metal) => `
  <mask id="ruled">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M39 47.5H61M35 55.5H65" stroke="#000" stroke-width="3.6" stroke-linecap="round"/>
  </mask>
  <path mask="url(#ruled)" fill="${light}"
    d="M27 64Q23.5 64 24 60.5C26 44 34 36 50 36S74 44 76 60.5Q76.5 64 73 64Z"/>
  <g fill="none" stroke-width="4" stroke-linecap="round">
    <path stroke="${light}" d="M50 21V28M29.5 26.5L33 32.3M70.5 26.5L67 32.3"/>
    <path stroke="${metal}" d="M23 75Q50 66 77 75"/>
  </g>`;

const night = `
  <radialGradient id="glow"><stop stop-color="#2259B0"/><stop offset="1" stop-color="${BRAND_BLUE}"/></radialGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

const scaled = (scale, art) => `<g transform-origin="50 50" transform="scale(${scale})">${art}</g>`;
const lit = lamp('#FFB81F', '#FFFFFF');

// Android crops an adaptive icon to its middle two thirds.
const IMAGES = {
  icon: [1024, night + scaled(1.15, lit)],
  lamp: [180, night + scaled(1.2, lit)],
  favicon: [48, night + scaled(1.4, lit)],
  'adaptive-icon': [1024, scaled(0.76, lit)],
  'adaptive-icon-mono': [1024, scaled(0.76, lamp('#FFFFFF', '#FFFFFF'))],
};

const browser = await chromium.launch(launchOptions());
for (const [name, [size, art]] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin: 0"><svg display="block" viewBox="0 0 100 100">${art}</svg>`,
  );
  await page.screenshot({ path: inRoot('app/assets', `${name}.png`), omitBackground: true });
}
await browser.close();
