import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useIsTextLarge } from '@/hooks/useTextScale';
import type { RecordingRow } from '@/services/db/recordingRows';
import { CORNER, useStyles, type Theme } from '@/theme';
import { recordingFigures, recordingName } from './recordingText';
import { VideoFrame } from './VideoFrame';

/** A camera's first frames are dark. */
const THUMBNAIL_AT_MS = 1_000;

function Thumbnail({ file, trimStartMs, durationMs }: RecordingRow) {
  const uri = useMediaUri(file);
  const atMs = Math.max(trimStartMs, Math.min(THUMBNAIL_AT_MS, Math.round(durationMs / 2)));
  return uri ? <VideoFrame key={uri} uri={uri} atMs={atMs} /> : null;
}

export function RecordingCard({ row }: { row: RecordingRow }) {
  const { t } = useTranslation('recordings');
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const laughs = row.laughCount > 0 && t('laughs.count', { count: row.laughCount });
  return (
    <ListCard
      title={recordingName(row)}
      figures={recordingFigures(row)}
      preview={[t(`kind.${row.kind}`), laughs].filter(Boolean).join(' · ')}
      leading={
        !isTextLarge && (
          <View aria-hidden style={styles.picture}>
            <Icon name={row.kind === 'video' ? 'videocam' : 'play'} tone="accent" />
            {row.kind === 'video' && <Thumbnail {...row} />}
          </View>
        )
      }
      testID="recording-row"
      onPress={() => navigation.navigate('Recording', { recordingId: row.id })}
    />
  );
}

const makeStyles = ({ accent }: Theme) =>
  StyleSheet.create({
    picture: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.cell,
      overflow: 'hidden',
      backgroundColor: accent.highlight,
    },
  });
