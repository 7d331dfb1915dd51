import * as v from 'valibot';
import { CHARS_PER_POINT, DRAWING_MAX_CHARS, inkUsed } from '../drawing/strokes';
import { id } from './fields';

/** One line of the pen, as `encodeStroke` writes it. */
export const strokeSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]+$/),
  v.check((stroke) => stroke.length % CHARS_PER_POINT === 0, 'A stroke is cut short'),
);

/** Apart from its version, so that typing does not store or send the drawing again. */
export const drawingSchema = v.object({
  /** The id of the version that it belongs to. */
  id,
  bitId: id,
  strokes: v.pipe(
    v.array(strokeSchema),
    v.check((strokes) => inkUsed(strokes) <= DRAWING_MAX_CHARS, 'The drawing is too large'),
  ),
});
export type Drawing = v.InferOutput<typeof drawingSchema>;
