import { pageText, type PageLine } from '@notebook/domain/importing/pageText';
import { requireNativeModule } from 'expo';
import type { Recognizer } from '@/services/importing/recognizer';
import type { RecognizerParts } from './recognizerParts';

interface PageLines {
  read(photoUri: string): Promise<PageLine[]>;
}

/** Apple's Vision, which also reads handwriting, through `modules/page-lines`. */
const recognizer: Recognizer = {
  readText: async (photoUri) =>
    pageText(await requireNativeModule<PageLines>('PageLines').read(photoUri)),
};

export const useRecognizer = (): RecognizerParts => ({ recognizer, host: null });
