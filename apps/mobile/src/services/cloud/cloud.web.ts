import { randomUUID } from 'expo-crypto';
import { get, set } from 'idb-keyval';
import { folderPlace } from './folderPlace.web';
import { CloudError, type Cloud, type CloudLocation } from './place';

type Access = { mode: 'readwrite' };
type PickedFolder = FileSystemDirectoryHandle & {
  requestPermission(access: Access): Promise<PermissionState>;
};
const ACCESS: Access = { mode: 'readwrite' };

/** Only Chromium's browsers let a page keep a folder. */
const browser = window as { showDirectoryPicker?(access: Access): Promise<PickedFolder> };
const opened = new Map<string, PickedFolder>();

async function folderAt({ address }: CloudLocation): Promise<PickedFolder> {
  const folder = opened.get(address) ?? (await get<PickedFolder>(address));
  if (!folder) throw new CloudError('missing');
  opened.set(address, folder);
  return folder;
}

export const cloud: Cloud = {
  providers: browser.showDirectoryPicker ? ['folder'] : [],
  async choose(provider) {
    const folder = await browser.showDirectoryPicker?.(ACCESS).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    if (!folder) return null;
    const address = `folder/${randomUUID()}`;
    await set(address, folder);
    opened.set(address, folder);
    return { provider, label: folder.name, address };
  },
  renewAccess: async (location) =>
    void (await (await folderAt(location)).requestPermission(ACCESS)),
  open: (location, area) => folderPlace(() => folderAt(location), area),
};
