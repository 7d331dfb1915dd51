export interface PageLine {
  text: string;
  top: number;
  bottom: number;
}

/** A skipped line doubles the step from one line to the next. */
const GAP_IN_STEPS = 1.6;
/** Caps the usual step, for a page of one-liners where every step is a gap. */
const STEP_MAX_IN_HEIGHTS = 1.9;

const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0;

/** Recognised lines as text, with two blank lines wherever the page has a gap. */
export function pageText(recognised: PageLine[]): string {
  const lines = recognised.filter(({ text }) => text.trim() !== '');
  const middles = lines.map(({ top, bottom }) => (top + bottom) / 2);
  // A step back up the page is the start of another column.
  const steps = middles.slice(1).map((middle, index) => Math.abs(middle - middles[index]!));
  const height = quantile(
    lines.map(({ top, bottom }) => bottom - top),
    0.5,
  );
  const fullSteps = steps.filter((step) => step > height / 2);
  const usualStep = Math.min(quantile(fullSteps, 0.25), height * STEP_MAX_IN_HEIGHTS);
  return lines
    .map(({ text }, index) => {
      const isAfterGap = (steps[index - 1] ?? 0) > usualStep * GAP_IN_STEPS;
      return (isAfterGap ? '\n\n' : '') + text.trim();
    })
    .join('\n');
}
