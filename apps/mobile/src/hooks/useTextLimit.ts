import { useContext } from 'react';
import type { TextInputProps } from 'react-native';
import { i18n } from '@/i18n';
import { ToastContext } from './useToast';

/** Props that refuse text past `maxLength` whole, and say so. An input would cut it in silence. */
export function useTextLimit({ maxLength: max, value = '', onChangeText }: TextInputProps) {
  const toast = useContext(ToastContext);
  if (max === undefined) return undefined;
  return {
    maxLength: undefined,
    onChangeText(text: string) {
      // Text that came from elsewhere may be over the limit already, and can still be shortened.
      if (text.length <= Math.max(max, value.length)) onChangeText?.(text);
      else toast?.({ tone: 'bad', message: i18n.t('fieldFull', { max }) });
    },
  } satisfies TextInputProps;
}
