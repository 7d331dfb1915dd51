import { laughsWithin, nearestLaugh } from '@notebook/domain/recordings/markers';
import { resamplePeaks, unpackPeaks } from '@notebook/domain/recordings/peaks';
import { clamp, type Stretch, type TrimEdge } from '@notebook/domain/recordings/trim';
import type { Laugh, Recording } from '@notebook/domain/records/recording';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { CORNER, TARGET_PT, useStyles, useTheme, type Theme } from '@/theme';
import { TimeSlider } from './TimeSlider';

/** One handle takes the upper half and one the lower, so that they never cover each other. */
const HEIGHT_PT = 2 * TARGET_PT;
const BAR_STEP_PT = 4;
const PIN_PT = 12;

interface WaveformProps {
  recording: Pick<Recording, 'peaks' | 'laughs' | 'durationMs'>;
  part: Stretch;
  positionMs: number;
  onSeek: (toMs: number) => void;
  onLaugh: (laugh: Laugh) => void;
  onTrim: (edge: TrimEdge, toMs: number, settled: boolean) => void;
}

export function Waveform({ recording, part, positionMs, onSeek, onLaugh, onTrim }: WaveformProps) {
  const { t } = useTranslation('recordings');
  const { colors, accent } = useTheme();
  const styles = useStyles(makeStyles);
  const [width, setWidth] = useState(0);
  const { peaks, durationMs } = recording;
  const msPerPt = Math.max(durationMs, 1) / Math.max(width, 1);
  const xOf = (ms: number) => clamp(ms / msPerPt, 0, width);
  const laughs = laughsWithin(recording.laughs, part);

  const bars = useMemo(
    () =>
      resamplePeaks(unpackPeaks(peaks || '0'), Math.floor(width / BAR_STEP_PT)).map(
        (level, index) => {
          const height = Math.max(1, Math.round(level * (HEIGHT_PT - 8)));
          return `M${(index + 0.5) * BAR_STEP_PT} ${(HEIGHT_PT - height) / 2}v${height}`;
        },
      ),
    [peaks, width],
  );
  const between = (fromMs: number, toMs: number) =>
    bars.slice(Math.round(xOf(fromMs) / BAR_STEP_PT), Math.round(xOf(toMs) / BAR_STEP_PT)).join('');
  const playedMs = clamp(positionMs, part.startMs, part.endMs);
  const strokes = [
    { d: between(0, part.startMs) + between(part.endMs, durationMs), stroke: colors.outline },
    { d: between(part.startMs, playedMs), stroke: accent.fill },
    { d: between(playedMs, part.endMs), stroke: colors.textQuiet },
  ];
  const pins = laughs.map(
    ({ atMs }) =>
      `M${xOf(atMs) + (TARGET_PT - PIN_PT) / 2} ${TARGET_PT - PIN_PT - 4}h${PIN_PT}l${-PIN_PT / 2} ${PIN_PT}z`,
  );

  return (
    <View style={styles.card}>
      {/* For fingers. Keyboards and screen readers get the same laughs as a list. */}
      <View
        aria-hidden
        testID="laugh-pins"
        style={styles.pins}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent: { locationX } }) => {
          const reach = TARGET_PT / 2;
          const laugh = nearestLaugh(laughs, (locationX - reach) * msPerPt, reach * msPerPt);
          if (laugh) onLaugh(laugh);
        }}
      >
        <Svg width="100%" height={TARGET_PT} style={styles.inert}>
          <Path d={pins.join('')} fill={colors.good} />
        </Svg>
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - TARGET_PT)}>
        <TimeSlider
          isTrack
          label={t('player.position')}
          valueMs={positionMs}
          maxMs={durationMs}
          msPerPt={msPerPt}
          onChange={onSeek}
          style={styles.track}
          testID="player-waveform"
        >
          <Svg width="100%" height={HEIGHT_PT}>
            {strokes.map((stroke, index) => (
              <Path key={index} {...stroke} strokeWidth={2.5} strokeLinecap="round" />
            ))}
            {[part.startMs, part.endMs].map((ms, index) => (
              <Rect key={index} x={xOf(ms) - 1} width={2} height={HEIGHT_PT} fill={accent.fill} />
            ))}
            <Rect x={xOf(positionMs) - 1} width={2} height={HEIGHT_PT} fill={colors.text} />
          </Svg>
        </TimeSlider>
        {(['start', 'end'] as const).map((edge) => (
          <TimeSlider
            key={edge}
            label={t(`trim.${edge}`)}
            valueMs={part[`${edge}Ms`]}
            maxMs={durationMs}
            msPerPt={msPerPt}
            onChange={(toMs, settled) => onTrim(edge, toMs, settled)}
            style={[
              styles.handle,
              { left: xOf(part[`${edge}Ms`]), top: edge === 'start' ? 0 : TARGET_PT },
            ]}
            testID={`trim-${edge}`}
          >
            <View style={styles.grip}>
              <Icon
                name={edge === 'start' ? 'chevron-forward' : 'chevron-back'}
                size={14}
                tone="onAccent"
              />
            </View>
          </TimeSlider>
        ))}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    card: {
      direction: 'ltr',
      paddingBottom: TARGET_PT / 2,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    pins: { height: TARGET_PT },
    inert: { pointerEvents: 'none' },
    track: { height: HEIGHT_PT, marginHorizontal: TARGET_PT / 2 },
    handle: { position: 'absolute', width: TARGET_PT, height: TARGET_PT },
    grip: {
      flex: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      width: 16,
      marginVertical: 4,
      borderRadius: 6,
      backgroundColor: accent.fill,
    },
  });
