import { once } from 'node:events';
import { createServer } from 'node:http';
import { SITE } from './project.mjs';

/** Metro puts a hash of the content in these names, so a copy never goes stale. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/**
 * Takes a loopback port. Rejects with Node's EADDRINUSE when it is taken.
 * @param {number} port
 */
export async function listen(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Answers with a folder's files, and with its index page for the app's own routes. */
export async function siteHandler(folder = SITE) {
  // Loaded late, since `npm start` takes its port before anything is installed.
  const { default: sirv } = await import('sirv');
  return sirv(folder, {
    // Looks at the disk on each request, so a rebuild needs no restart.
    dev: true,
    etag: true,
    single: true,
    setHeaders(response, pathname) {
      if (HASHED_FILE.test(pathname)) {
        response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      }
    },
  });
}

/** @param {number} port */
export async function serveSite(port, folder = SITE) {
  const handler = await siteHandler(folder);
  return (await listen(port)).on('request', handler);
}
