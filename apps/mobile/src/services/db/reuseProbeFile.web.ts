const PROBE = '.opfs-sahpool-sync-check-';

/**
 * SQLite's file pool tests the browser at each start with a new file of a random name. A full device
 * refuses that, which would keep the notebook shut. In this worker, one lasting file serves instead.
 */
export function reuseProbeFile(): void {
  const folder = FileSystemDirectoryHandle.prototype;
  const { getFileHandle, removeEntry } = folder;
  folder.getFileHandle = function (name, options) {
    return getFileHandle.call(this, name.startsWith(PROBE) ? PROBE : name, options);
  };
  folder.removeEntry = async function (name, options) {
    if (!name.startsWith(PROBE)) await removeEntry.call(this, name, options);
  };
}
