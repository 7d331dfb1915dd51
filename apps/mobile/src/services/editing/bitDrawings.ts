import { applyInk, type InkChange } from '@notebook/domain/drawing/strokes';
import type { Drawing } from '@notebook/domain/records/drawing';
import type { BitEdit } from '../drafts/bitEdit';

const NO_STROKES: string[] = [];

/** The drawings of a bit that is being edited, by version. */
export function createBitDrawings() {
  let byVersion = new Map<string, string[]>();
  const strokes = (versionId: string) => byVersion.get(versionId) ?? NO_STROKES;
  const draw = (versionId: string, ink: InkChange) =>
    void byVersion.set(versionId, applyInk(strokes(versionId), ink));
  return {
    strokes,
    draw,
    /** Starts again from what is stored, with what is not yet saved laid over it. */
    show(stored: Drawing[], unsaved: BitEdit | undefined) {
      byVersion = new Map(stored.map((drawing) => [drawing.id, drawing.strokes]));
      for (const { id, ink } of unsaved?.versions ?? []) if (ink) draw(id, ink);
    },
  };
}
