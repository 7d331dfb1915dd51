import type { Recording } from '@notebook/domain/records/recording';
import { withLineText } from '@notebook/domain/transcripts/lines';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { timeText } from '@/components/recordings/recordingText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import type { Transaction } from '@/services/db/transaction';

const SAVE_AFTER_MS = 800;

interface LineSheetProps {
  recording: Recording;
  /** Of the line to correct, or of a new one. */
  startMs: number;
  onClose: () => void;
}

/** Saves at each pause in the typing and as it closes. */
export function LineSheet({ recording, startMs, onClose }: LineSheetProps) {
  const { t } = useTranslation(['transcripts', 'common']);
  const { notebook } = useServices();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const saved = recording.transcript.find((line) => line.startMs === startMs)?.text;
  const [text, setText] = useState(saved ?? '');
  const [isTyped, setIsTyped] = useState(false);

  const store = (typed: string) => (tx: Transaction) =>
    tx.patch('recording', [recording.id], ({ transcript }) => ({
      transcript: withLineText(transcript, startMs, typed),
    }));
  const save = () => attempt(() => notebook.write(store(text)));
  const saveTyped = useEffectEvent(() => void (isTyped && text.trim() !== '' && save()));
  useEffect(() => {
    const timer = setTimeout(saveTyped, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveTyped(), []);

  async function finish() {
    const removes = text.trim() === '' && saved !== undefined;
    if (removes) await undoable(t('line.removed'), () => notebook.undoable(store('')));
    else if (isTyped && !(await save()).ok) return;
    onClose();
  }

  return (
    <Sheet
      open
      onClose={() => void finish().then(onClose)}
      title={t('line.title', { time: timeText(startMs) })}
    >
      <Field
        autoFocus
        multiline
        label={t('line.label')}
        hint={t('line.hint')}
        testID="transcript-input"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setIsTyped(true);
        }}
      />
      <Button variant="filled" label={t('common:done')} testID="transcript-done" onPress={finish} />
    </Sheet>
  );
}
