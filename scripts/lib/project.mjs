import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = path.join(ROOT, 'apps/mobile');
export const SITE = path.join(APP, 'dist');
export const CACHE = path.join(ROOT, '.cache');
