import { decodeStroke, SHEET } from '@notebook/domain/drawing/strokes';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useRowLimit } from '@/hooks/useRowLimit';
import { useStyles, useTheme, type Theme } from '@/theme';
import { strokePath } from './strokePath';

/** Outlining a full sheet at once would hold back the bit's text. */
const STROKES_AT_A_TIME = 60;

interface InkProps {
  strokes: string[];
  /** Lies over the finished strokes. */
  children?: ReactNode;
}

const Stroke = memo(function Stroke({ stroke }: { stroke: string }) {
  return <Path testID="drawing-stroke" d={strokePath(decodeStroke(stroke))} />;
});

/** Paths in the sheet's units and the theme's ink, filling their parent. */
export function InkLayer({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={layer.cover}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}>
        <G fill={colors.text}>{children}</G>
      </Svg>
    </View>
  );
}

/** A drawing on its sheet, as wide as its parent. */
export function Ink({ strokes, children }: InkProps) {
  const { t } = useTranslation('drawing');
  const styles = useStyles(makeStyles);
  const drawn = strokes.slice(0, useRowLimit(strokes.length, STROKES_AT_A_TIME));
  return (
    <View
      accessible
      role="img"
      aria-label={t('sheet', { count: strokes.length })}
      testID="drawing-sheet"
      style={styles.sheet}
    >
      <InkLayer>
        {drawn.map((stroke) => (
          <Stroke key={stroke} stroke={stroke} />
        ))}
      </InkLayer>
      {children}
    </View>
  );
}

const layer = StyleSheet.create({ cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      aspectRatio: SHEET.width / SHEET.height,
      backgroundColor: colors.card,
      boxShadow: `0 0 0 1px ${colors.outline}`,
    },
  });
