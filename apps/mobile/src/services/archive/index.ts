// Loaded on demand, as one piece: the zip library is large.
export { checkArchive } from './checkArchive';
export { exportArchive } from './exportArchive';
export { restoreArchive } from './restoreArchive';
export { openPickedZip, packZip } from './zipFiles';
