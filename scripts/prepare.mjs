// npm runs this before it packs the project, which it also does to install from a git address.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { ensureInstalled } from './lib/install.mjs';
import { ROOT } from './lib/project.mjs';
import { stop } from './lib/run.mjs';
import { ensureSite } from './lib/site.mjs';

const { npm_command, npm_config_global, npm_config_local_prefix, npm_package_name } = process.env;
const isGlobal = npm_config_global === 'true';
const isRunFromHere = path.relative(npm_config_local_prefix ?? ROOT, ROOT) === '';

/**
 * Installing globally from git, npm leaves a link to its temporary clone where the package should
 * go, unpacks through the link, and then deletes the clone. A real folder there keeps the package.
 */
function replaceLinkToClone() {
  const target = path.join(execSync('npm root --global').toString().trim(), `${npm_package_name}`);
  if (!lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(target);
  mkdirSync(target);
}

if (isGlobal && !isRunFromHere && path.basename(ROOT).startsWith('git-clone')) replaceLinkToClone();

// A plain install in the checkout runs this too, and wants no site yet.
if (npm_command === 'pack' || isGlobal || !isRunFromHere) {
  // Inherited, this would send the build's own tools to the global folder.
  process.env.npm_config_global = 'false';
  await ensureInstalled();
  if (!(await ensureSite())) stop('The build failed; the cause is above.');
}
