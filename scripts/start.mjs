import { ensureInstalled } from './lib/install.mjs';
import { openNotebook } from './lib/openNotebook.mjs';
import { stop } from './lib/run.mjs';
import { ensureSite } from './lib/site.mjs';

await openNotebook(async () => {
  await ensureInstalled();
  if (!(await ensureSite())) stop('The build failed; the cause is above.');
});
