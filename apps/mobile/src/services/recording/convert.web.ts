import type { ConversionOptions, Input, OutputFormat } from 'mediabunny';
import { removeScratchFile, scratchFile } from '../media/openMediaStore.web';

/** Import the library only with `import()`: what two lazy files both import is loaded at launch. */
export async function openInput(blob: Blob): Promise<Input> {
  const { ALL_FORMATS, BlobSource, Input } = await import('mediabunny');
  return new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
}

/** Streams to the disk, so an hour takes no more memory than a minute. */
export async function convertToScratch(
  input: Input,
  format: OutputFormat,
  options: Omit<ConversionOptions, 'input' | 'output'> = {},
  onProgress?: (fraction: number) => void,
): Promise<FileSystemFileHandle> {
  const { Conversion, Output, StreamTarget } = await import('mediabunny');
  const file = await scratchFile();
  try {
    const target = new StreamTarget(await file.createWritable(), { chunked: true });
    const output = new Output({ format, target });
    const conversion = await Conversion.init({ ...options, input, output, showWarnings: false });
    const lost = conversion.discardedTracks.find(({ reason }) => reason !== 'discarded_by_user');
    if (lost) throw new Error(`This browser cannot convert its ${lost.track.type}`);
    conversion.onProgress = onProgress;
    await conversion.execute();
    return file;
  } catch (error) {
    // The first failure is the one to report. The next launch removes what stays.
    await removeScratchFile(file).catch(() => undefined);
    throw error;
  }
}
