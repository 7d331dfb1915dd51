import type { Recognizer } from '@/services/importing/recognizer';
import type { useRecognizer as onAndroid } from './useRecognizer';

const recognizer: Recognizer = {
  async readText(photoUri, progress) {
    const { readPage } = await import('@/services/importing/tesseract');
    return readPage(photoUri, '/', progress);
  },
};

export const useRecognizer: typeof onAndroid = () => ({ recognizer, host: null });
