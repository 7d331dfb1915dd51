import * as v from 'valibot';
import { count } from '../records/fields';
import { mediaName } from '../records/mediaName';
import { ArchiveError } from './archiveError';

const ARCHIVE_FORMAT = 'comedy-set-notebook';
/** Raise it with any new kind or field, so that an older release refuses rather than drops it. */
export const ARCHIVE_SCHEMA_VERSION = 1;
export const DATA_PATH = 'data.json';
export const MEDIA_FOLDER = 'media';

const versionSchema = v.object({
  format: v.literal(ARCHIVE_FORMAT),
  schemaVersion: v.pipe(count, v.minValue(1)),
});
const contentsSchema = v.object({ records: v.array(v.never()), media: v.array(mediaName) });

/** data.json up to its first record. Each record then has a line of its own. */
export function dataOpening(appVersion: string, exportedAt: string): string {
  const schemaVersion = ARCHIVE_SCHEMA_VERSION;
  const head = JSON.stringify({ format: ARCHIVE_FORMAT, schemaVersion, appVersion, exportedAt });
  return `${head.slice(0, -1)},\n"records":[`;
}

export const dataClosing = (media: string[]) => `\n],\n"media":${JSON.stringify(media)}}\n`;

/** Checks what data.json holds around its records, and gives the media files that it lists. */
export function checkManifest(manifest: unknown): string[] {
  const version = v.safeParse(versionSchema, manifest);
  if (!version.success) throw new ArchiveError('notArchive');
  const { schemaVersion } = version.output;
  if (schemaVersion > ARCHIVE_SCHEMA_VERSION) {
    throw new ArchiveError('newerVersion', String(schemaVersion));
  }
  const contents = v.safeParse(contentsSchema, manifest);
  if (!contents.success) throw new ArchiveError('damagedData');
  return contents.output.media;
}
