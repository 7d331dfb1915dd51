import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHADOW } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchBoxProps extends InputProps {
  /** Its name, and its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchBox = memo(function SearchBox({ label, boxStyle, ...rest }: SearchBoxProps) {
  const { t } = useTranslation();
  const { onChangeText } = rest;
  const clear = useCallback(() => onChangeText(''), [onChangeText]);
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...rest}
      boxStyle={[styles.box, boxStyle]}
      leading={<Icon name="search" size={18} tone="quiet" />}
      trailing={
        rest.value !== '' && (
          <IconButton icon="close-circle" label={t('clearSearch')} onPress={clear} />
        )
      }
    />
  );
});

const styles = StyleSheet.create({ box: { boxShadow: SHADOW.field } });
