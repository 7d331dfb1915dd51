/** Versions are lettered until they are named, which needs no translation. */
export const FIRST_VERSION_NAME = 'A';
/** Short enough for the version switcher and a set's row. */
export const VERSION_NAME_MAX_CHARS = 40;

/** A to Z, then AA, AB and on. */
function letters(index: number): string {
  const last = String.fromCharCode(FIRST_VERSION_NAME.charCodeAt(0) + (index % 26));
  return index < 26 ? last : letters(Math.floor(index / 26) - 1) + last;
}

function firstFree(taken: string[], from: number, nameAt: (index: number) => string): string {
  const used = new Set(taken.map((name) => name.toLowerCase()));
  let index = from;
  while (used.has(nameAt(index).toLowerCase())) index++;
  return nameAt(index);
}

/** The third version is C, whatever the first two have been renamed to. */
export const nextVersionName = (taken: string[]) => firstFree(taken, taken.length, letters);

/** "Clean" gives "Clean (2)", and that gives "Clean (3)". */
export function copyName(name: string, taken: string[]): string {
  const stem = name.replace(/ \(\d+\)$/, '');
  return firstFree(taken, 2, (number) => `${stem} (${number})`);
}
