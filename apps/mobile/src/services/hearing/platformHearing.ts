import { decode } from './decode';
import type { Hearing } from './hearing';
import { openSpeechEngine } from './speechEngine';
import { createTranscriber } from './transcriber';

export const hearing: Hearing = {
  decode,
  transcriber: createTranscriber(decode, openSpeechEngine),
};
