import type { Stamp } from '../records/stamp';

/** Raise it with any new kind or field, so that an older release waits rather than drops it. */
const SYNC_FORMAT = 1;

export type SyncFile =
  | { type: 'changes'; name: string; writer: string; hash: string }
  | { type: 'media'; name: string; media: string; index: number; count: number; hash: string }
  | { type: 'newer'; name: string };

const FORMAT = /^(?:changes|media)\.v(\d+)\./;
const CHANGES = /^changes\.v\d+\.[0-9a-z-]+\.([0-9a-z]+)\.([0-9a-f]{32})\.json$/;
const MEDIA = /^media\.v\d+\.([\w.-]+)\.(\d{1,6})of(\d{1,6})\.([0-9a-f]{32})\.part$/;

/** The latest stamp leads, so that names sort in the order that the changes were made. */
export const changesFileName = (latest: Stamp, writer: string, hash: string) =>
  `changes.v${SYNC_FORMAT}.${latest}.${writer}.${hash}.json`;

/** `index` counts from 1. */
export const mediaFileName = (media: string, index: number, count: number, hash: string) =>
  `media.v${SYNC_FORMAT}.${media}.${index}of${count}.${hash}.part`;

/** Undefined for whatever else lies in a cloud folder: temporary files, a drive's own copies. */
export function readFileName(name: string): SyncFile | undefined {
  if (Number(FORMAT.exec(name)?.[1]) > SYNC_FORMAT) return { type: 'newer', name };
  const [, writer, changesHash] = CHANGES.exec(name) ?? [];
  if (writer && changesHash) return { type: 'changes', name, writer, hash: changesHash };
  const [, media, index, count, hash] = MEDIA.exec(name) ?? [];
  if (!media || !hash) return undefined;
  return { type: 'media', name, media, index: Number(index), count: Number(count), hash };
}
