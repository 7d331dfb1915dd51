import { stop } from './run.mjs';
import { listen, siteHandler } from './serve.mjs';

/** The browser keeps a notebook for each origin: on another port it would look empty. */
const PORT = 5317;
const ADDRESS = `http://localhost:${PORT}`;

/**
 * Serves the app at its one address. The port is taken first, so that a clash is reported at
 * once and no build runs under a copy that is already serving.
 * @param {() => Promise<void>} [prepare]
 */
export async function openNotebook(prepare) {
  const server = await listen(PORT).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return stop(
      `Port ${PORT} is taken. If the notebook is already running, open ${ADDRESS}.\n` +
        'Otherwise stop the program that uses the port: your notebook belongs to that address, ' +
        'and would look empty at any other.',
    );
  });
  const ready = Promise.resolve(prepare?.()).then(() => siteHandler());
  server.on('request', async (request, response) => (await ready)(request, response));
  await ready;
  console.log(`\nComedy Set Notebook is at ${ADDRESS}\nPress Ctrl+C to stop.`);
}
