import type * as phone from './AppIconRow';

/** A browser keeps the icon that the app was installed with. */
export const AppIconRow: typeof phone.AppIconRow = () => null;
