import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SCRIPTS = '_expo/static/js/web';

/**
 * Has the page start the database's worker, so that the engine boots while the app's script loads.
 * `openDriver.web.ts` takes it from there, or starts another if this one has failed.
 * @param {string} site
 */
export function startWorkerEarly(site) {
  const worker = readdirSync(path.join(site, SCRIPTS)).find((name) => name.startsWith('sqlite-'));
  if (!worker) throw new Error('The build holds no database worker.');
  const script = `<script>
    window.earlySqliteWorker = new Worker('/${SCRIPTS}/${worker}');
    earlySqliteWorker.onerror = () => delete window.earlySqliteWorker;
  </script>`;
  const page = path.join(site, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${script}</head>`));
}
