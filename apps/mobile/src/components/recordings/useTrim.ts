import { keptPart, trimTo, type TrimEdge, type Trimmed } from '@notebook/domain/recordings/trim';
import type { Recording } from '@notebook/domain/records/recording';
import { useMemo, useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

const same = (a: Trimmed, b: Trimmed) =>
  a.trimStartMs === b.trimStartMs && a.trimEndMs === b.trimEndMs;

/** The trim as the user has it, which runs ahead of the stored one during a drag or a held key. */
export function useTrim(recording: Recording) {
  const { notebook } = useServices();
  const attempt = useAttempt();
  const [draft, setDraft] = useState<{ trim: Trimmed; stored: boolean } | null>(null);
  if (draft?.stored && same(draft.trim, recording)) setDraft(null);
  const { durationMs, trimStartMs, trimEndMs } = draft?.trim ?? recording;
  const trim = useMemo(
    () => ({ durationMs, trimStartMs, trimEndMs }),
    [durationMs, trimStartMs, trimEndMs],
  );
  const part = useMemo(() => keptPart(trim), [trim]);

  async function change(next: Trimmed, settled: boolean) {
    setDraft({ trim: next, stored: false });
    if (!settled) return;
    const { ok } = await attempt(() =>
      notebook.write((tx) => tx.patch('recording', [recording.id], next)),
    );
    setDraft((now) => (now?.trim !== next ? now : ok ? { trim: next, stored: true } : null));
  }

  return {
    trim,
    part,
    move: (edge: TrimEdge, toMs: number, settled = true) =>
      void change(trimTo(trim, edge, toMs), settled),
    reset: () => void change({ durationMs, trimStartMs: 0, trimEndMs: null }, true),
  };
}
