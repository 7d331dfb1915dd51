/** Four bytes each at most, which leaves room for the extension within a file system's 255. */
const STEM_MAX_CHARS = 60;

/** A name that every file system and address takes, keeping its extension. */
export function safeFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\s\p{Cc}\\/:*?"<>|#%]+/gu, ' ')
    .replace(/^[ .]+/, '');
  return `${[...stem].slice(0, STEM_MAX_CHARS).join('').trim() || '_'}${extension}`;
}
