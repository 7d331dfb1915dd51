import { CloudError, withFailures, type CloudFailure, type CloudPlace } from './place';

/** Far above any file that the app writes. Other people can write to a shared folder too. */
const BLOB_MAX_BYTES = 64 * 1024 * 1024;

const FAILURES: Record<string, CloudFailure> = {
  NotAllowedError: 'needsAccess',
  SecurityError: 'needsAccess',
  NotFoundError: 'missing',
  QuotaExceededError: 'full',
};

const nameOf = (error: unknown) => (error as Error).name;

function nullIfAbsent(error: unknown) {
  if (nameOf(error) === 'NotFoundError') return null;
  throw error;
}

export function folderPlace(
  picked: () => Promise<FileSystemDirectoryHandle>,
  area: string,
): CloudPlace {
  async function folder(create: boolean) {
    const root = await picked();
    // On a second device, people as often pick the app's own folder as the one around it.
    if (root.name === area) return root;
    // Throws if the picked folder itself has gone, which is not the same as an empty area.
    await root.keys().next();
    return root.getDirectoryHandle(area, { create }).catch(nullIfAbsent);
  }
  return withFailures(
    {
      async list() {
        const names: string[] = [];
        for await (const name of (await folder(false))?.keys() ?? []) names.push(name);
        return names;
      },
      async read(name) {
        const handle = await (await folder(false))?.getFileHandle(name).catch(nullIfAbsent);
        const file = await handle?.getFile();
        return file && file.size <= BLOB_MAX_BYTES
          ? new Uint8Array(await file.arrayBuffer())
          : null;
      },
      async write(name, bytes) {
        const file = await (await folder(true))?.getFileHandle(name, { create: true });
        if (!file) throw new CloudError('missing');
        const stream = await file.createWritable();
        await stream.write(bytes);
        await stream.close();
      },
      async remove(name) {
        await (await folder(false))?.removeEntry(name).catch(nullIfAbsent);
      },
    },
    (cause) => new CloudError(FAILURES[nameOf(cause)] ?? 'unreachable'),
  );
}
