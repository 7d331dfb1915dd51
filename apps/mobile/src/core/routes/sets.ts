import type { Route } from './route';

/** The first is the tab's root. */
export const SETS_ROUTES: Route[] = [];
