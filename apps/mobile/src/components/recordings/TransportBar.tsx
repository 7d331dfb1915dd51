import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { READING_WIDTH_PT, SPACE } from '@/theme';
import type { Engine } from './playback';
import { timeText } from './recordingText';

const SKIP_SEC = 10;

interface TransportBarProps extends Pick<Engine, 'playing' | 'positionMs'> {
  durationMs: number;
  onToggle: () => void;
  onSeek: (toMs: number) => void;
}

export function TransportBar({
  playing,
  positionMs,
  durationMs,
  onToggle,
  onSeek,
}: TransportBarProps) {
  const { t } = useTranslation('recordings');
  const isTextLarge = useIsTextLarge();
  const skip = (direction: 'back' | 'forward') => (
    <IconButton
      icon={`play-${direction}`}
      label={t(`player.${direction}`, { seconds: SKIP_SEC })}
      testID={`player-${direction}`}
      onPress={() => onSeek(positionMs + (direction === 'back' ? -SKIP_SEC : SKIP_SEC) * 1_000)}
    />
  );
  return (
    <View style={styles.bar}>
      <AppText
        variant="time"
        testID="player-position"
        style={isTextLarge ? styles.ownLine : styles.position}
      >
        {t('player.of', { position: timeText(positionMs), length: timeText(durationMs) })}
      </AppText>
      {skip('back')}
      <Button
        variant="main"
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'player.pause' : 'player.play')}
        testID="player-toggle"
        onPress={onToggle}
        style={styles.toggle}
      />
      {skip('forward')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH_PT - 2 * SPACE.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  position: { flex: 1 },
  ownLine: { width: '100%', textAlign: 'center' },
  toggle: { minWidth: 128 },
});
