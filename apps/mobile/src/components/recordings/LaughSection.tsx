import {
  isMarked,
  laughsPerMinute,
  laughsWithin,
  withLaughAt,
} from '@notebook/domain/recordings/markers';
import type { Stretch } from '@notebook/domain/recordings/trim';
import type { Laugh, Recording } from '@notebook/domain/records/recording';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAttempt } from '@/hooks/useAttempt';
import { useHearingStatus } from '@/hooks/useHearing';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { PlayerSection } from './PlayerSection';
import { timeText } from './recordingText';

interface MarkersProps {
  recordingId: string;
  laughs: Laugh[];
  onLaugh: (laugh: Laugh) => void;
}

const Markers = memo(function Markers({ recordingId, laughs, onLaugh }: MarkersProps) {
  const { t } = useTranslation('recordings');
  const styles = useStyles(makeStyles);
  const { notebook } = useServices();
  const undoable = useUndoable();
  const remove = ({ atMs }: Laugh) =>
    void undoable(t('laughs.removed', { clock: timeText(atMs) }), () =>
      notebook.undoable((tx) =>
        tx.patch('recording', [recordingId], (stored) => ({
          laughs: stored.laughs.filter((laugh) => laugh.atMs !== atMs),
        })),
      ),
    );
  return (
    <FlatList
      horizontal
      data={laughs}
      keyExtractor={({ atMs }) => String(atMs)}
      windowSize={5}
      contentContainerStyle={styles.markers}
      renderItem={({ item: laugh }) => {
        const clock = timeText(laugh.atMs);
        return (
          <View style={styles.marker}>
            <Button
              compact
              variant="quiet"
              tone="good"
              icon="play"
              label={clock}
              aria-label={t('laughs.jump', { clock })}
              testID="laugh-marker"
              onPress={() => onLaugh(laugh)}
            />
            <IconButton
              icon="close"
              tone="second"
              label={t('laughs.remove', { clock })}
              testID="laugh-remove"
              onPress={() => remove(laugh)}
            />
          </View>
        );
      }}
    />
  );
});

interface LaughSectionProps {
  recording: Recording;
  part: Stretch;
  positionMs: number;
  hasFile: boolean;
  onLaugh: (laugh: Laugh) => void;
}

export function LaughSection({ recording, part, positionMs, hasFile, onLaugh }: LaughSectionProps) {
  const { t } = useTranslation('recordings');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const laughs = useMemo(() => laughsWithin(recording.laughs, part), [recording.laughs, part]);
  const unreadable = useHearingStatus(recording.id)?.state === 'failed';
  const unanalysed = hasFile && !unreadable ? 'listening' : 'unheard';
  const outside = positionMs < part.startMs || positionMs > part.endMs;
  const add = () =>
    void attempt(() =>
      notebook.write((tx) =>
        tx.patch('recording', [recording.id], (stored) => ({
          laughs: withLaughAt(stored.laughs, positionMs),
        })),
      ),
    );
  return (
    <PlayerSection
      title={t('laughs.title')}
      figures={`${t('laughs.count', { count: laughs.length })} · ${t('laughs.rate', { rate: laughsPerMinute(laughs, part) })}`}
      testID="laugh-rate"
      action={
        <Button
          compact
          variant="neutral"
          icon="add"
          label={t('laughs.add')}
          disabled={outside || isMarked(recording.laughs, positionMs)}
          testID="laugh-add"
          onPress={add}
        />
      }
    >
      {laughs.length > 0 ? (
        <Markers recordingId={recording.id} laughs={laughs} onLaugh={onLaugh} />
      ) : (
        <AppText tone="second">
          {t(`laughs.${recording.peaks === null ? unanalysed : 'none'}`)}
        </AppText>
      )}
    </PlayerSection>
  );
}

const makeStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    markers: { gap: SPACE.sm },
    marker: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: CORNER.field,
      backgroundColor: tones.good.highlight,
    },
  });
