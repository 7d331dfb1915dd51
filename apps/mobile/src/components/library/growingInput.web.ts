import { useLayoutEffect } from 'react';
import { PAGE_TEXT_SCALE } from '@/theme';
import type * as native from './growingInput';

export const GROWING_PROPS: typeof native.GROWING_PROPS = { numberOfLines: 1 };

/** A textarea keeps its height unless it is told another. */
export const useGrowth: typeof native.useGrowth = (inputRef, text) => {
  useLayoutEffect(() => {
    const area = inputRef.current as unknown as HTMLTextAreaElement | null;
    if (!area) return;
    area.style.height = 'auto';
    // Also when empty, since with large text the placeholder takes two lines.
    if (text !== '' || PAGE_TEXT_SCALE > 1) area.style.height = `${area.scrollHeight}px`;
  }, [inputRef, text]);
};
