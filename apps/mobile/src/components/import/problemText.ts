import { i18n } from '@/i18n';
import { ImportProblem } from '@/services/importing/importProblem';
import { IMPORT_MAX_MB } from '@/services/importing/material';

export function problemText(error: unknown): string {
  const t = i18n.getFixedT(null, 'importing');
  return error instanceof ImportProblem
    ? t(`problem.${error.problem}`, { name: error.fileName, limit: IMPORT_MAX_MB })
    : t('problem.other', { detail: error instanceof Error ? error.message : String(error) });
}
