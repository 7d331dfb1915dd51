import { useCallback, useState } from 'react';

/** The ids of the selected bits in the order picked, or null when not selecting. */
export function useSelection() {
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback((id: string) => {
    setSelected((old) => {
      const next = new Set(old);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  const select = useCallback((ids: string[]) => setSelected(new Set(ids)), []);
  const stop = useCallback(() => setSelected(null), []);
  return { selected, toggle, select, stop };
}
