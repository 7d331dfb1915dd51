import { safeFileName } from './safeFileName';
import type { ShareFile } from './shareFile';

export const shareFile: ShareFile = async ({ uri, name }) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = safeFileName(name);
  link.click();
};
