import type { Performed } from '../records/show';
import type { Version } from '../records/version';
import { activeText } from '../writing/alternates';

interface Told {
  id: string;
  title: string;
  seconds: number;
  /** Null for stage time that is not a written bit. */
  writing: Version | null;
}

/** A copy that later edits cannot reach. An alternate whose phrase was cut is not told. */
export const performedOf = ({ id, title, seconds, writing }: Told): Performed => ({
  id,
  bitId: writing?.bitId ?? null,
  versionId: writing?.id ?? null,
  title,
  versionName: writing?.name ?? '',
  body: writing?.body ?? '',
  seconds,
  stars: null,
  alternates: (writing?.spans ?? [])
    .filter((span) => !span.detached)
    .sort((a, b) => a.start - b.start)
    .map((span) => ({ id: span.activeAlternateId, text: activeText(span), stars: null })),
  skipped: false,
  added: false,
});
