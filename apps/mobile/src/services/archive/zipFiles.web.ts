import { mediaFile, removeScratchFile, scratchFile } from '../media/openMediaStore.web';
import type { OpenPickedZip, PackZip } from './zip';
import { readZip, writeZip } from './zipStreams';

/** Kept until the next export, since the browser reads it for as long as the download takes. */
let lastZip: FileSystemFileHandle | undefined;

export const packZip: PackZip = async (_name, contents) => {
  if (lastZip) await removeScratchFile(lastZip).catch(() => undefined);
  const file = (lastZip = await scratchFile());
  const stream = await file.createWritable();
  try {
    const destination = new WritableStream({ write: (bytes) => stream.write(bytes) });
    await writeZip(destination, contents, mediaFile);
    await stream.close();
  } catch (error) {
    await stream.abort();
    throw error;
  }
  return URL.createObjectURL(new Blob([await file.getFile()], { type: 'application/zip' }));
};

export const openPickedZip: OpenPickedZip = ({ file }, media) => readZip(file!, media);
