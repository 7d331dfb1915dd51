import { defineConfig } from '@playwright/test';
import flows from '../../playwright.config.mjs';
import { ROOT } from '../../scripts/lib/project.mjs';

const FAKE_DEVICES = '--use-fake-device-for-media-stream=fps=5';
const PHONE = { hasTouch: true, isMobile: true };
/** The browser's "font size" setting, at twice its usual 16. */
const LARGE_TEXT = '--blink-settings=defaultFontSize=32';

const project = (name, width, height, { args = [], axe = false, ...use } = {}) => ({
  name,
  metadata: { axe },
  grepInvert: axe ? undefined : /@keyboard/,
  use: {
    ...use,
    viewport: { width, height },
    launchOptions: { ...flows.use.launchOptions, args: [FAKE_DEVICES, ...args] },
  },
});

export default defineConfig({
  ...flows,
  testDir: '.',
  testMatch: '*.tour.ts',
  timeout: 240_000,
  webServer: { ...flows.webServer, cwd: ROOT },
  use: { ...flows.use, reducedMotion: 'reduce', permissions: ['microphone', 'camera'] },
  projects: [
    project('phone', 390, 844, { ...PHONE, axe: true }),
    project('desktop', 1280, 800, { axe: true }),
    project('narrow', 320, 568, PHONE),
    project('narrow-large-text', 320, 640, { ...PHONE, args: [LARGE_TEXT] }),
    project('desktop-large-text', 1280, 800, { args: [LARGE_TEXT] }),
    // The desktop's window at 200% page zoom.
    project('zoomed', 640, 400),
  ],
});
