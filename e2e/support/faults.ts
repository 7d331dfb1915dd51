import type { BrowserContext } from '@playwright/test';

/** Records what no flow may cause: a request to another origin, or an uncaught error. */
export function watchForFaults(context: BrowserContext, origin: string, faults: string[]) {
  const checkAddress = (address: string) => {
    const url = new URL(address);
    // A blob's origin is that of the page that made it; data and about addresses have none.
    if (url.origin !== origin && !['data:', 'about:'].includes(url.protocol)) {
      faults.push(`Request to another origin: ${address}`);
    }
  };
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
  context.on('weberror', (event) => {
    const error = event.error();
    faults.push(`Uncaught error: ${error.stack || error.message}`);
  });
}
