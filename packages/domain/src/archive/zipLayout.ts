import { ArchiveError } from './archiveError';
import { DATA_PATH, MEDIA_FOLDER } from './format';

export interface ZipEntry {
  path: string;
  /** Unpacked, in bytes. */
  size: number;
  encrypted: boolean;
}

/** Text packs to about a fifth and recordings hardly at all. Only a silent take comes near this. */
const MAX_UNPACK_RATIO = 100;
const ALWAYS_ALLOWED_BYTES = 256 * 2 ** 20;
const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;

interface ZipLayout {
  data: ZipEntry;
  /** By their names within media/. */
  media: Map<string, ZipEntry>;
}

/** Finds the archive in a zip, also inside the folder that Finder or Explorer wraps it in. */
export function zipLayout(entries: ZipEntry[], zipBytes: number): ZipLayout {
  const files = entries.map((entry) => ({ entry, path: entry.path.replaceAll('\\', '/') }));
  const unsafe = files.find(({ path }) => LEAVES_FOLDER.test(path));
  if (unsafe) throw new ArchiveError('unsafePath', unsafe.entry.path);
  const unpacked = entries.reduce((sum, { size }) => sum + size, 0);
  if (unpacked > Math.max(ALWAYS_ALLOWED_BYTES, zipBytes * MAX_UNPACK_RATIO)) {
    throw new ArchiveError('tooLarge');
  }

  const [data, another] = files.filter(({ path }) => path.split('/').at(-1) === DATA_PATH);
  if (!data) throw new ArchiveError('notArchive');
  if (another) throw new ArchiveError('severalArchives');
  if (entries.some(({ encrypted }) => encrypted)) throw new ArchiveError('encrypted');
  const folder = `${data.path.slice(0, -DATA_PATH.length)}${MEDIA_FOLDER}/`;
  const media = files.filter(({ path }) => path.startsWith(folder));
  return {
    data: data.entry,
    media: new Map(media.map(({ entry, path }) => [path.slice(folder.length), entry])),
  };
}
