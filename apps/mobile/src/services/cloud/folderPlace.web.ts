import { CloudError, withFailures, type CloudFailure, type CloudPlace } from './place';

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
  async function folder() {
    const root = await picked();
    // On a second device, people as often pick the app's own folder as the one around it.
    return root.name === area ? root : root.getDirectoryHandle(area, { create: true });
  }
  return withFailures(
    {
      async list() {
        const names: string[] = [];
        for await (const name of (await folder()).keys()) names.push(name);
        return names;
      },
      async read(name) {
        const file = await (await folder()).getFileHandle(name).catch(nullIfAbsent);
        return file && new Uint8Array(await (await file.getFile()).arrayBuffer());
      },
      async write(name, bytes) {
        const file = await (await folder()).getFileHandle(name, { create: true });
        const stream = await file.createWritable();
        await stream.write(bytes);
        await stream.close();
      },
      async remove(name) {
        await (await folder()).removeEntry(name).catch(nullIfAbsent);
      },
    },
    (cause) => new CloudError(FAILURES[nameOf(cause)] ?? 'unreachable'),
  );
}
