import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GROWS_WITH_TEXT } from '@/components/editor/growsWithText';
import { Field } from '@/components/ui/Field';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { openNotesDraft, type NotesOwner } from '@/services/drafts/recordDrafts';

/** Counted from the first unsaved key, so steady typing cannot put a save off. */
const SAVE_DELAY_MS = 600;

interface NotesFieldProps {
  owner: NotesOwner;
  stored: string;
  placeholder: string;
}

/** Saves itself. Give it a `key` if the record under it can change. */
export function NotesField({ owner, stored, placeholder }: NotesFieldProps) {
  const { t } = useTranslation('shows');
  const services = useServices();
  const attempt = useAttempt();
  const [draft] = useState(() => openNotesDraft(services, owner));
  const [typed, setTyped] = useState(draft.unsaved);
  const [isSaved, setIsSaved] = useState(typed === undefined);
  const [failed, setFailed] = useState(false);
  if (isSaved && typed === stored) setTyped(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const save = useCallback(async () => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const outcome = await attempt(draft.save);
    setFailed(!outcome.ok);
    if (!outcome.ok || outcome.value === undefined || draft.unsaved() !== undefined) return;
    setTyped(outcome.value);
    setIsSaved(true);
  }, [attempt, draft]);
  useEffect(() => () => void save(), [save]);

  const value = typed ?? stored;
  return (
    <Field
      label={t('notes')}
      placeholder={placeholder}
      multiline
      maxLength={BODY_MAX_CHARS}
      value={value}
      error={failed ? t('notesUnsaved') : null}
      testID={`${owner.kind}-notes`}
      style={GROWS_WITH_TEXT}
      onBlur={save}
      onChangeText={(text) => {
        draft.change(text, value);
        setTyped(text);
        setIsSaved(false);
        timer.current ??= setTimeout(save, SAVE_DELAY_MS);
      }}
    />
  );
}
