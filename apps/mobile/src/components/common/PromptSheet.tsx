import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useAttempt } from '@/hooks/useAttempt';
import { Sheet } from './Sheet';

interface PromptSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  label: string;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  maxLength?: number;
  /** Returns what is wrong with the name, to show under the field. */
  validate?: (name: string) => string | null | undefined;
  /** Gets the trimmed name. The sheet closes after it, or stays and shows why it rejected. */
  onSubmit: (name: string) => unknown;
}

export function PromptSheet({ open, ...rest }: PromptSheetProps) {
  return open ? <OpenPrompt {...rest} /> : null;
}

function OpenPrompt({
  initialValue = '',
  maxLength = TITLE_MAX_CHARS,
  ...prompt
}: Omit<PromptSheetProps, 'open'>) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>();
  const [busy, setBusy] = useState(false);

  async function submit() {
    if (busy) return;
    const name = text.trim();
    const problem = name === '' ? t('nameRequired') : prompt.validate?.(name);
    if (problem) return setError(problem);
    setBusy(true);
    const { ok } = await attempt(() => prompt.onSubmit(name));
    setBusy(false);
    if (ok) prompt.onClose();
  }

  return (
    <Sheet
      open
      onClose={prompt.onClose}
      title={prompt.title}
      unsaved={!busy && ![initialValue, ''].includes(text.trim())}
      maxWidth={460}
      footer={
        <Button
          label={prompt.submitLabel ?? t('save')}
          busy={busy}
          testID="prompt-save"
          onPress={submit}
        />
      }
    >
      <Field
        label={prompt.label}
        placeholder={prompt.placeholder}
        value={text}
        error={error}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        blurOnSubmit={false}
        enterKeyHint="done"
        testID="prompt-input"
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
