import { ensureInstalled } from './lib/install.mjs';
import { stop } from './lib/run.mjs';
import { buildSite } from './lib/site.mjs';

await ensureInstalled();
if (!(await buildSite())) stop('The build failed; the cause is above.');
