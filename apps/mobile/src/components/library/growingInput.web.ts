import { useLayoutEffect } from 'react';
import type * as native from './growingInput';

export const GROWING_PROPS: typeof native.GROWING_PROPS = { numberOfLines: 1 };

/** A textarea keeps its height unless it is told another. */
export const useGrowth: typeof native.useGrowth = (inputRef, text) => {
  useLayoutEffect(() => {
    const area = inputRef.current as unknown as HTMLTextAreaElement | null;
    if (!area) return;
    area.style.height = 'auto';
    if (text !== '') area.style.height = `${area.scrollHeight}px`;
  }, [inputRef, text]);
};
