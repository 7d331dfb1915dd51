import type { Recording } from '@notebook/domain/records/recording';
import { freeStartAt, lineIndexAt } from '@notebook/domain/transcripts/lines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerSection } from '@/components/recordings/PlayerSection';
import { Button } from '@/components/ui/Button';
import { LineSheet } from './LineSheet';
import { TranscriptLines } from './TranscriptLines';
import { TranscriptState } from './TranscriptState';

interface TranscriptPanelProps {
  recording: Recording;
  positionMs: number;
  hasFile: boolean;
  /** Keep its identity: every line redraws when it changes. */
  onPlayFrom: (atMs: number) => void;
}

export function TranscriptPanel(props: TranscriptPanelProps) {
  const { recording, positionMs, hasFile, onPlayFrom } = props;
  const { t } = useTranslation('transcripts');
  const [editingMs, setEditingMs] = useState<number | null>(null);
  const lines = recording.transcript;
  return (
    <PlayerSection
      title={t('title')}
      figures={t('lines', { count: lines.length })}
      testID="transcript-count"
      action={
        <Button
          compact
          variant="neutral"
          icon="add"
          label={t('line.add')}
          testID="transcript-add"
          onPress={() => setEditingMs(freeStartAt(lines, positionMs))}
        />
      }
    >
      <TranscriptState recording={recording} hasFile={hasFile} />
      <TranscriptLines
        lines={lines}
        current={lineIndexAt(lines, positionMs)}
        onPlayFrom={onPlayFrom}
        onEdit={setEditingMs}
      />
      {editingMs !== null && (
        <LineSheet recording={recording} startMs={editingMs} onClose={() => setEditingMs(null)} />
      )}
    </PlayerSection>
  );
}
