import type * as native from './heightProps';

/** react-native-web's `onLayout` also works out the view's place, at a millisecond a row. */
export const heightProps: typeof native.heightProps = (onHeight) => {
  const observer = new ResizeObserver(([entry]) => onHeight(entry!.borderBoxSize[0]!.blockSize));
  return {
    ref(view) {
      if (view) observer.observe(view as unknown as Element);
      else observer.disconnect();
    },
  };
};
