import { checkedMediaName } from '@notebook/domain/records/mediaName';
import type { MediaStore } from '@/services/media/mediaStore';

export function memoryMedia(): MediaStore {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  function existing(name: string) {
    const bytes = files.get(checkedMediaName(name));
    if (!bytes) throw new Error(`No such file: ${name}`);
    return bytes;
  }
  return {
    size: async (name) => files.get(checkedMediaName(name))?.length ?? null,
    read: async (name, start, end) => existing(name).slice(start, end),
    async write(name, fill) {
      checkedMediaName(name);
      const parts: Uint8Array[] = [];
      await fill(async (bytes) => void parts.push(Uint8Array.from(bytes)));
      files.set(name, new Uint8Array(Buffer.concat(parts)));
    },
    remove: async (name) => void files.delete(checkedMediaName(name)),
    list: async () => [...files.keys()],
    uri: async (name) => `file:///media/${checkedMediaName(name)}`,
    clear: async () => files.clear(),
  };
}
