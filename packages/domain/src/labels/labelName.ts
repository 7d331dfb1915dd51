import { LABEL_COLORS, type Label, type LabelColor } from '../records/label';
import { foldForSearch } from '../search/fold';

/** Long enough for a phrase, short enough for a chip. */
export const LABEL_MAX_CHARS = 40;

/** As it is stored: single spaces, and without a `#` typed out of habit ("#1 fan" keeps its own). */
export const cleanLabelName = (name: string) =>
  name
    .normalize('NFC')
    .trim()
    .replace(/^#(?=\p{L})/u, '')
    .replace(/\s+/g, ' ');

/** Names with one key are one label. Going through capitals makes "Straße" equal "STRASSE". */
export const labelKey = (name: string) => cleanLabelName(name).toUpperCase().toLowerCase();

export function findLabel<T extends Pick<Label, 'name'>>(labels: T[], name: string): T | undefined {
  const key = labelKey(name);
  return labels.find((label) => labelKey(label.name) === key);
}

/** The colour that the fewest labels have. */
export function nextLabelColor(labels: Pick<Label, 'color'>[]): LabelColor {
  const uses = (color: LabelColor) => labels.filter((label) => label.color === color).length;
  return LABEL_COLORS.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

/** Labels that hold what was typed, those that start with it first, else in the order given. */
export function suggestLabels<T extends Pick<Label, 'name'>>(labels: T[], typed: string): T[] {
  const plain = (name: string) => foldForSearch(cleanLabelName(name)).replace(/[\s_-]/g, '');
  const wanted = plain(typed);
  const places = labels.map((label) => ({ label, at: plain(label.name).indexOf(wanted) }));
  return [...places.filter(({ at }) => at === 0), ...places.filter(({ at }) => at > 0)].map(
    ({ label }) => label,
  );
}
