import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useDraft } from '@/hooks/useDraft';

interface LineFieldProps extends FieldProps {
  value: string;
  required?: boolean;
  onCommit: (text: string) => unknown;
}

/** One line of a record, saved on Enter, on blur and on leaving. */
export function LineField({ value, required, onCommit, ...field }: LineFieldProps) {
  const { t } = useTranslation();
  const { error, inputProps } = useDraft(value, (typed) => {
    const text = typed.trim();
    if (required && text === '') return { refused: t('nameRequired') };
    onCommit(text);
    return { accepted: text };
  });
  return (
    <Field
      maxLength={TITLE_MAX_CHARS}
      enterKeyHint="done"
      {...field}
      {...inputProps}
      error={error}
    />
  );
}
