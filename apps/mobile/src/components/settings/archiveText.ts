import { ArchiveError } from '@notebook/domain/archive/archiveError';
import { shorten } from '@notebook/domain/text/openingLine';
import { failureCause } from '@/hooks/useAttempt';
import { i18n } from '@/i18n';
import type { CheckedArchive, NamedRecord } from '@/services/archive/checkArchive';
import type { Restored } from '@/services/archive/restoreArchive';

const DETAIL_MAX_CHARS = 160;
const NAME_MAX_CHARS = 60;

const t = i18n.getFixedT(null, 'archive');

export function importFailureText(error: unknown): string {
  const cause =
    error instanceof ArchiveError
      ? t(`problem.${error.problem}`, { detail: shorten(error.detail, DETAIL_MAX_CHARS) })
      : failureCause(error);
  return t('import.failed', { cause });
}

function recordLine({ kind, name, partOf }: NamedRecord): string {
  const kinds: Record<string, string> = t('kind', { returnObjects: true });
  const parts = {
    kind: kinds[kind] ?? t('kind.other'),
    name: shorten(name, NAME_MAX_CHARS),
    whole: shorten(partOf ?? '', NAME_MAX_CHARS),
  };
  return t(partOf ? 'newer.part' : name ? 'newer.named' : 'newer.unnamed', parts);
}

export function newerText({ newer, newerNamed }: CheckedArchive): string {
  const unnamed = newer.size - newerNamed.length;
  const lines = newerNamed.map(recordLine);
  if (unnamed > 0) lines.push(t('newer.more', { count: unnamed }));
  return `${t('newer.message', { count: newer.size })}\n\n${lines.join('\n')}`;
}

export function restoredText({ changes, bits }: Restored): string {
  if (changes === 0) return t('import.nothingNew');
  return bits > 0 ? t('import.doneBits', { count: bits }) : t('import.done');
}
