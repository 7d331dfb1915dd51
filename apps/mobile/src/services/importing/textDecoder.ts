import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// jschardet asks for Latin-1 and UTF-16 decoders, and Expo's TextDecoder knows only UTF-8.
Object.assign(globalThis, { TextDecoder });
