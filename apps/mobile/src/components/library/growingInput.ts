import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** What makes a multiline field start as one line and grow. A phone's field does so by itself. */
export const GROWING_PROPS: TextInputProps = {};

export function useGrowth(_inputRef: RefObject<TextInput | null>, _text: string): void {}
