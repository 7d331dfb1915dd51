type TvEdition = { TVEventControl?: { enableTVMenuKey(): void; disableTVMenuKey(): void } };

// eslint-disable-next-line @typescript-eslint/no-require-imports -- only the TV edition exports it
const { TVEventControl } = require('react-native') as TvEdition;
let holders = 0;

/** Makes Apple TV's Menu key a Back key. With nobody holding it, it leaves the app. */
export function holdMenuKey(): () => void {
  if (holders++ === 0) TVEventControl?.enableTVMenuKey();
  return () => {
    if (--holders === 0) TVEventControl?.disableTVMenuKey();
  };
}
