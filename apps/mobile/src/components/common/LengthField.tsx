import { clockText } from '@notebook/domain/time/clockText';
import { parseLength, type BareUnit } from '@notebook/domain/time/parseLength';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useDraft } from '@/hooks/useDraft';
import { FONTS } from '@/theme';

type LengthFieldProps = Omit<FieldProps, 'value' | 'onChange' | 'onChangeText' | 'error'> & {
  /** Seconds. */
  value: number | null;
  bareUnit: BareUnit;
} & (
    | { optional: true; onCommit: (seconds: number | null) => void }
    | { optional?: false; onCommit: (seconds: number) => void }
  );

/** Commits on Enter, on blur and on unmount. Give it a `key` if the record under it can change. */
export function LengthField(props: LengthFieldProps) {
  const { value, bareUnit, optional, onCommit, hint, style, ...rest } = props;
  const { t } = useTranslation();
  const { draft, error, inputProps } = useDraft(value === null ? '' : clockText(value), (text) => {
    const parsed = parseLength(text, bareUnit);
    if (parsed.status === 'ok') {
      if (parsed.seconds !== value) onCommit(parsed.seconds);
      return { accepted: clockText(parsed.seconds) };
    }
    if (parsed.status === 'empty' && optional) {
      if (value !== null) onCommit(null);
      return { accepted: '' };
    }
    const problem = t(`length.${parsed.status}`);
    return {
      refused: value === null ? problem : t('length.kept', { problem, clock: clockText(value) }),
    };
  });
  const typed = parseLength(draft ?? '', bareUnit);
  return (
    <Field
      autoCapitalize="none"
      autoCorrect={false}
      // Digits and the colon first on iOS; Android has no such keypad and shows its usual one.
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      selectTextOnFocus
      {...rest}
      {...inputProps}
      error={error}
      hint={
        typed.status === 'ok'
          ? t('length.understood', { clock: clockText(typed.seconds) })
          : (hint ?? t(`length.hint.${bareUnit}`))
      }
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONTS.mono } });
