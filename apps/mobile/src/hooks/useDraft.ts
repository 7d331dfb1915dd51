import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** How long accepted text stands in for the saved value. If the save fails, the old one returns. */
const SETTLE_MS = 1_500;

type Verdict = { accepted: string } | { refused: string };

/**
 * Text typed over a saved value. `submit` judges and saves it, once, on Enter, blur or unmount,
 * or when the app is hidden or its page closes. Refused text stays in the field with its error.
 */
export function useDraft(saved: string, submit: (text: string) => Verdict) {
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [saving, setSaving] = useState<{ text: string; over: string } | null>(null);
  if (saving && saving.over !== saved) setSaving(null);
  const unsent = useRef<string | null>(null);
  const latestSubmit = useRef(submit);

  useEffect(() => {
    latestSubmit.current = submit;
  });
  useEffect(
    () => () => {
      if (unsent.current !== null) latestSubmit.current(unsent.current);
    },
    [],
  );
  useEffect(() => {
    if (!saving) return;
    const timer = setTimeout(() => setSaving(null), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [saving]);

  function commit() {
    if (unsent.current === null) return;
    const verdict = submit(unsent.current);
    unsent.current = null;
    if ('refused' in verdict) return setError(verdict.refused);
    setDraft(null);
    setSaving({ text: verdict.accepted, over: saved });
  }

  const onHidden = useEffectEvent(commit);
  const isTyped = draft !== null;
  useEffect(() => {
    if (!isTyped) return;
    const appState = AppState.addEventListener('change', (now) => now !== 'active' && onHidden());
    return () => appState.remove();
  }, [isTyped]);

  function onChangeText(text: string) {
    unsent.current = text;
    setDraft(text);
    setError(null);
  }

  const value = draft ?? saving?.text ?? saved;
  return {
    draft,
    error,
    inputProps: { value, onChangeText, onBlur: commit, onSubmitEditing: commit },
  };
}
