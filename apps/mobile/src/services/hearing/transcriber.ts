import type { TranscriptSegment } from '@notebook/domain/records/recording';
import { linesOf } from '@notebook/domain/transcripts/lines';
import { createPieceCutter, type Piece } from '@notebook/domain/transcripts/pieces';
import { stopIfAborted, type Decode, type OpenSpeechEngine, type Transcriber } from './hearing';

/** Engines report an error for a scrap too short to hold a word. */
const PIECE_MIN_MS = 300;

/** Feeds an engine one piece of a recording at a time. */
export const createTranscriber = (decode: Decode, openEngine: OpenSpeechEngine): Transcriber => ({
  async transcribe(file, { fromMs, signal, onProgress, ...consent }) {
    const recognise = await openEngine(consent);
    const cutter = createPieceCutter(fromMs);
    const lines: TranscriptSegment[] = [];
    async function hear(pieces: Piece[]) {
      stopIfAborted(signal);
      for (const piece of pieces) {
        if (piece.endMs - piece.startMs < PIECE_MIN_MS) continue;
        const heard = await recognise(piece.samples, signal);
        stopIfAborted(signal);
        lines.push(...linesOf(heard, piece));
        onProgress(lines, piece.endMs);
      }
    }
    await decode(file, (samples) => hear(cutter.push(samples)));
    await hear(cutter.finish());
    return lines;
  },
});
