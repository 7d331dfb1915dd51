import { exportArchive } from '@/services/archive/exportArchive';
import { writeZip } from '@/services/archive/zipStreams';
import type { Services } from '@/services/services';

/** The archive that a browser would save. */
export async function exportedZip(
  services: Pick<Services, 'notebook' | 'media' | 'now'>,
  appVersion = '0.1.0',
): Promise<Buffer<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  await exportArchive(services, {
    appVersion,
    onProgress: () => undefined,
    async packZip(name, contents) {
      const destination = new WritableStream({ write: (bytes) => void parts.push(bytes) });
      await writeZip(
        destination,
        contents,
        async (file) => new Blob([await services.media.read(file, 0, Infinity)]),
      );
      return name;
    },
  });
  return Buffer.concat(parts);
}
