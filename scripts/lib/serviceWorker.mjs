import path from 'node:path';

/**
 * Writes the worker that keeps every file of a built site, so that all of the app works offline.
 * A new one waits until the app is closed or asks for it.
 * @param {string} site
 */
export async function writeServiceWorker(site) {
  // Loaded late, since only a build needs it.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: site,
    globPatterns: ['**/*'],
    // In place of the default, which would leave out the fonts and SQLite under assets/.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(site, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
