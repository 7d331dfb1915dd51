import type { Recognizer } from '@/services/importing/recognizer';
import type { RecognizerParts } from './recognizerParts';

/** Apple's Vision, which reads handwriting. It reports lines without their places, so no gaps. */
const recognizer: Recognizer = {
  async readText(photoUri) {
    const { extractTextFromImage } = await import('expo-text-extractor');
    return (await extractTextFromImage(photoUri)).join('\n');
  },
};

export const useRecognizer = (): RecognizerParts => ({ recognizer, host: null });
