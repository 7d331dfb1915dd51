import { ArchiveError } from '@notebook/domain/archive/archiveError';
import { DATA_PATH, MEDIA_FOLDER } from '@notebook/domain/archive/format';
import { BlobReader, ZipReader, ZipWriter } from '@zip.js/zip.js';
import type { Append, MediaStore } from '../media/mediaStore';
import type { OpenZip, ZipContents } from './zip';
import { unopenedZipError } from './zipSignature';

export async function writeZip(
  destination: WritableStream,
  { writeData, onMediaProgress }: ZipContents,
  fileOf: (mediaName: string) => Promise<Blob>,
): Promise<void> {
  const zip = new ZipWriter(destination);
  const { readable, writable } = new TransformStream<Uint8Array>();
  const data = writable.getWriter();
  const adding = zip.add(DATA_PATH, readable);
  // A zip that has failed takes no more bytes, so each write also waits on that failure.
  const failed = adding.then(() => new Promise<never>(() => undefined));
  failed.catch(() => undefined);
  const names = await writeData((bytes) => Promise.race([data.write(bytes), failed])).catch(
    (error: unknown) => {
      void data.abort(error).catch(() => undefined);
      throw error;
    },
  );
  await Promise.all([data.close(), adding]);
  for (const [index, name] of names.entries()) {
    // Recordings are compressed already.
    await zip.add(`${MEDIA_FOLDER}/${name}`, new BlobReader(await fileOf(name)), {
      level: 0,
      onprogress: (bytes, size) => onMediaProgress((index + bytes / (size || 1)) / names.length),
    });
  }
  await zip.close();
}

export async function readZip(file: Blob, media: MediaStore): Promise<OpenZip> {
  const zip = new ZipReader(new BlobReader(file), { checkCrc32: true });
  // `zipLayout` judges the paths, on every platform alike.
  const entries = await zip.getEntries({ filenameValidation: 'tolerant' }).catch(async () => {
    throw unopenedZipError(new Uint8Array(await file.slice(0, 2).arrayBuffer()));
  });
  const byPath = new Map(entries.map((entry) => [entry.filename, entry]));

  const read = (path: string) => async (append: Append) => {
    const entry = byPath.get(path);
    if (!entry || entry.directory) throw new ArchiveError('damagedZip');
    // What the receiver throws, such as a full disk, is no fault of the zip.
    let refusal: unknown;
    const write = (bytes: Uint8Array<ArrayBuffer>) =>
      append(bytes).catch((error: unknown) => Promise.reject((refusal = error)));
    await entry.getData(new WritableStream({ write })).catch(() => {
      throw refusal ?? new ArchiveError('damagedZip');
    });
  };

  return {
    bytes: file.size,
    entries: entries.map(({ filename, uncompressedSize, encrypted }) => ({
      path: filename,
      size: uncompressedSize,
      encrypted,
    })),
    read,
    storeMedia: (path, name, onProgress) =>
      media.write(name, (append) => {
        let stored = 0;
        return read(path)((bytes) => {
          onProgress((stored += bytes.length) / (byPath.get(path)?.uncompressedSize || 1));
          return append(bytes);
        });
      }),
    close: () => zip.close(),
  };
}
