import type { Alternate, AltSpan } from '../records/version';

export const activeText = (span: AltSpan) =>
  span.alternates.find(({ id }) => id === span.activeAlternateId)?.text ?? '';

/** Adds the alternate, or rewords the one that has its id. */
export function withAlternate(span: AltSpan, alternate: Alternate): AltSpan {
  const alternates = span.alternates.some(({ id }) => id === alternate.id)
    ? span.alternates.map((other) => (other.id === alternate.id ? alternate : other))
    : [...span.alternates, alternate];
  return { ...span, alternates };
}

export const withActiveText = (span: AltSpan, text: string) =>
  withAlternate(span, { id: span.activeAlternateId, text });

/** The first one takes over from a removed active one. The last one stays. */
export function withoutAlternate(span: AltSpan, alternateId: string): AltSpan {
  const alternates = span.alternates.filter(({ id }) => id !== alternateId);
  const [first] = alternates;
  if (!first) return span;
  const wasActive = span.activeAlternateId === alternateId;
  return { ...span, alternates, activeAlternateId: wasActive ? first.id : span.activeAlternateId };
}
