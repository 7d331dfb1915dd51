import type { TranscriptSegment } from '@notebook/domain/records/recording';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { timeText } from '@/components/recordings/recordingText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ReadingRow } from '@/components/ui/ReadingRow';
import { CORNER, useStyles, type Theme } from '@/theme';

/** Any more scroll in a box of their own. */
const UNSCROLLED_MAX_LINES = 4;
const BOX_HEIGHT_PT = 340;
/** Leaves the line before in sight. */
const CURRENT_LINE_PLACE = 0.3;

interface TranscriptLinesProps {
  lines: TranscriptSegment[];
  /** The index of the line being spoken, or -1. */
  current: number;
  onPlayFrom: (atMs: number) => void;
  onEdit: (startMs: number) => void;
}

export const TranscriptLines = memo(function TranscriptLines(props: TranscriptLinesProps) {
  const { lines, current, onPlayFrom, onEdit } = props;
  const { t } = useTranslation('transcripts');
  const styles = useStyles(makeStyles);
  const list = useRef<FlashListRef<TranscriptSegment>>(null);
  const [laidOut, setLaidOut] = useState(false);
  useEffect(() => {
    if (!laidOut || current < 0) return;
    void list.current?.scrollToIndex({ index: current, viewPosition: CURRENT_LINE_PLACE });
  }, [current, laidOut]);

  const row = ({ startMs, text }: TranscriptSegment, index: number) => (
    <ReadingRow
      testID="transcript-line"
      selected={index === current}
      aria-current={index === current}
      onPress={() => onPlayFrom(startMs)}
      trailing={
        <IconButton
          icon="pencil-outline"
          label={t('line.edit', { time: timeText(startMs) })}
          testID="transcript-edit"
          onPress={() => onEdit(startMs)}
        />
      }
    >
      <AppText variant="figures" tone="second">
        {timeText(startMs)}
      </AppText>
      <AppText variant="reading">{text}</AppText>
    </ReadingRow>
  );

  if (lines.length === 0) return null;
  if (lines.length <= UNSCROLLED_MAX_LINES) {
    return (
      <View style={styles.box}>
        {lines.map((line, index) => (
          <View key={index}>{row(line, index)}</View>
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.box, styles.scrolled]}>
      <FlashList
        ref={list}
        nestedScrollEnabled
        data={lines}
        extraData={current}
        renderItem={({ item, index }) => row(item, index)}
        onLoad={() => setLaidOut(true)}
      />
    </View>
  );
});

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    box: {
      overflow: 'hidden',
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.listPage,
    },
    scrolled: { height: BOX_HEIGHT_PT },
  });
