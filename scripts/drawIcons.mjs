// Draws the app's mark, a microphone before a page, and writes each file that the platforms need.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { TV_PICTURES } from '../apps/mobile/config/tv.js';
import { ensureChromium } from './lib/chromium.mjs';
import { APP } from './lib/project.mjs';

const NIGHT = '#0E0D10';
const GOLD = '#FFD166';
const OCHRE = '#C58B1B';
const SIZE_PX = 1024;
const APP_ICONS = JSON.parse(readFileSync(path.join(APP, 'config/appIcons.json'), 'utf8'));

// The grille is cut out, not painted, so the mark also works as a one-colour shape.
const MARK = `
  <path d="M64 28v-3a6 6 0 0 0-6-6H28a6 6 0 0 0-6 6v43a6 6 0 0 0 6 6h17M31 31h20M31 41h12M31 51h7"
    fill="none" stroke="${OCHRE}" stroke-width="4"/>
  <mask id="grille"><rect width="100" height="100" fill="#fff"/>
    <path d="M52 45h8M52 51h8" stroke="#000" stroke-width="2.4"/></mask>
  <rect x="53" y="35" width="18" height="29" rx="9" fill="${GOLD}" mask="url(#grille)"/>
  <path d="M47 55a15 15 0 0 0 30 0M62 70v10M54 80h16" fill="none" stroke="${GOLD}" stroke-width="4"/>`;

/** @param {{ scale: number, ground?: string }} drawing */
const draw = ({ scale, ground = '' }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" stroke-linecap="round">${ground}
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g>\n</svg>\n`;

const square = (cornerRadius = 0) =>
  `<rect width="100" height="100" rx="${cornerRadius}" fill="${NIGHT}"/>`;

writeFileSync(path.join(APP, 'public/icon.svg'), draw({ scale: 1.06, ground: square(22) }));

const alternates = Object.entries(APP_ICONS).flatMap(([name, inks]) => {
  const swaps = new Map([
    [NIGHT, inks.ground],
    [GOLD, inks.microphone],
    [OCHRE, inks.page],
  ]);
  const inked = (/** @type {string} */ svg) =>
    svg.replace(/#\w{6}\b/g, (ink) => swaps.get(ink) ?? ink);
  return [
    [`icon${name}.png`, inked(draw({ scale: 1, ground: square() }))],
    [`mark${name}.png`, inked(draw({ scale: 0.62 }))],
  ];
});

const browser = await chromium.launch({ executablePath: await ensureChromium() });
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [name, svg] of Object.entries({
  'icon.png': draw({ scale: 1, ground: square() }),
  // Android may crop an adaptive icon to a circle 61% as wide.
  'mark.png': draw({ scale: 0.62 }),
  ...Object.fromEntries(alternates),
})) {
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({ path: path.join(APP, 'assets', name), omitBackground: true });
}
for (const [name, width, svg] of /** @type {const} */ ([
  ['icon-192.png', 192, draw({ scale: 1.06, ground: square(22) })],
  ['icon-512.png', 512, draw({ scale: 1.06, ground: square(22) })],
  // The system may crop this one to a circle 80% as wide.
  ['icon-maskable.png', 512, draw({ scale: 0.94, ground: square() })],
])) {
  await page.setViewportSize({ width, height: width });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({ path: path.join(APP, 'public', name), omitBackground: true });
}
// A TV's launcher writes no name under an icon, so the picture carries it.
mkdirSync(path.join(APP, 'assets/tv'), { recursive: true });
for (const [name, [width = 0, height = 0]] of Object.entries(TV_PICTURES)) {
  await page.setViewportSize({ width, height });
  await page.setContent(`<body style="margin: 0; height: 100vh; display: flex; align-items: center;
    justify-content: center; gap: 4vh; background: ${NIGHT}; color: ${GOLD}; font: bold 15vh/1.1 serif">
    <div style="width: 52vh; display: grid">${draw({ scale: 1.3 })}</div>Comedy Set<br>Notebook</body>`);
  await page.screenshot({ path: path.join(APP, 'assets/tv', `${name}.png`) });
}
await browser.close();
