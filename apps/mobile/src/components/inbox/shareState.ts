import type { Share } from '@notebook/domain/records/share';

/** The key of the words for where a share stands. Nothing queued is called sent. */
export function shareState({ direction, pitch, queued, stopped }: Share) {
  if (direction === 'in') {
    if (pitch) return `in.${pitch}` as const;
    return stopped ? 'in.stopped' : 'in.shared';
  }
  if (stopped) return queued ? 'out.stopping' : 'out.stopped';
  if (queued) return 'out.queued';
  return `out.${pitch ?? 'shared'}` as const;
}
