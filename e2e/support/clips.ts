import { ALL_FORMATS, BufferSource, FilePathSource, Input } from 'mediabunny';
import type { Page } from '@playwright/test';

/** Chromium's own test camera, and a microphone that beeps. Access still has to be granted. */
export const FAKE_DEVICES = '--use-fake-device-for-media-stream=fps=5';

export const secondsIn = (bytes: Uint8Array) =>
  new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS }).computeDuration();

/** Clicks, and measures the file that is downloaded. */
export async function downloadedClip(page: Page, click: () => Promise<void>) {
  const downloading = page.waitForEvent('download', { timeout: 60_000 });
  await click();
  const download = await downloading;
  const input = new Input({
    source: new FilePathSource(await download.path()),
    formats: ALL_FORMATS,
  });
  try {
    return {
      name: download.suggestedFilename(),
      seconds: await input.computeDuration(),
      tracks: (await input.getTracks()).map(({ type }) => type).sort(),
    };
  } finally {
    input.dispose();
  }
}
