import type { Page } from '@playwright/test';

const FOLDER = 'Cloud drive';

/** Has the folder picker answer with a real folder in the page's own storage, until a reload. */
export const lendCloudFolder = (page: Page, name = FOLDER) =>
  page.evaluate(async (folderName) => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(folderName, { create: true });
    Object.assign(window, { showDirectoryPicker: () => Promise.resolve(folder) });
  }, name);

/** Each file of each subfolder, as its subfolder, name and Base64 content. */
export const readCloudFiles = (page: Page, name = FOLDER) =>
  page.evaluate(async (folderName) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName);
    const files: [string, string, string][] = [];
    for await (const area of folder.values()) {
      if (area.kind !== 'directory') continue;
      for await (const file of area.values()) {
        if (file.kind !== 'file') continue;
        const bytes = new Uint8Array(await (await file.getFile()).arrayBuffer());
        files.push([area.name, file.name, (bytes as never as { toBase64(): string }).toBase64()]);
      }
    }
    return files;
  }, name);

/** Does a cloud drive's work: copies one profile's folder into another's. */
export async function carryCloudFiles(from: Page, to: Page, name = FOLDER) {
  await to.evaluate(
    async ({ folderName, files }) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle(folderName, { create: true });
      for (const [areaName, fileName, base64] of files) {
        const area = await folder.getDirectoryHandle(areaName, { create: true });
        const file = await area.getFileHandle(fileName, { create: true });
        const stream = await file.createWritable();
        await stream.write(Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)));
        await stream.close();
      }
    },
    { folderName: name, files: await readCloudFiles(from, name) },
  );
}
