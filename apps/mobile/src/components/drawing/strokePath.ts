import type { Point } from '@notebook/domain/drawing/strokes';
import { getStroke } from 'perfect-freehand';

/** A fine nib, in the sheet's units. */
const NIB = { size: 16, thinning: 0.7, streamline: 0.3, simulatePressure: false, last: true };

/** The outline of a line, as SVG path data: wider where the pen pressed harder. */
export function strokePath(points: Point[]): string {
  const outline = getStroke(points, NIB).map((corner) => corner.map(Math.round).join(' '));
  return outline.length > 0 ? `M${outline.join('L')}Z` : '';
}
