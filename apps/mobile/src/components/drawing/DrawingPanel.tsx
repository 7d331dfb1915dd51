import { SHEET } from '@notebook/domain/drawing/strokes';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useStrokes } from '@/hooks/useBitSession';
import type { BitSession } from '@/services/editing/bitSession';
import { SPACE, useStyles, type Theme } from '@/theme';
import { Ink, InkLayer } from './Ink';
import { createPen, type Pen } from './pen';
import { PenSurface } from './PenSurface';
import { strokePath } from './strokePath';

const TOOLS = ['pen', 'eraser'] as const;

interface DrawingPanelProps {
  session: BitSession;
  /** Give it as the `key` too: undo belongs to one version. */
  versionId: string;
}

/** A layer of its own, so that a moving pen redraws one path and not the whole sheet. */
function WetLine({ pen }: { pen: Pen }) {
  const line = useSyncExternalStore(pen.subscribe, pen.line);
  return <InkLayer>{line.length > 0 && <Path d={strokePath(line)} />}</InkLayer>;
}

export function DrawingPanel({ session, versionId }: DrawingPanelProps) {
  const { t } = useTranslation('drawing');
  const styles = useStyles(makeStyles);
  const strokes = useStrokes(session, versionId);
  const [pen] = useState(() =>
    createPen({
      strokes: () => session.strokes(versionId),
      draw: (ink) => session.draw(versionId, ink),
    }),
  );
  const state = useSyncExternalStore(pen.subscribe, pen.state);
  const [scale, setScale] = useState(0);
  const contacts = useMemo(() => pen.contacts(scale), [pen, scale]);

  return (
    <View role="complementary" aria-label={t('title')} style={styles.panel}>
      {/* Above the sheet, out from under the hand that writes. */}
      <View role="toolbar" aria-label={t('tools')} style={styles.tools}>
        <View role="radiogroup" aria-label={t('tool')} style={styles.choices}>
          {TOOLS.map((tool) => (
            <Chip
              key={tool}
              role="radio"
              label={t(tool)}
              selected={state.tool === tool}
              testID={`drawing-${tool}`}
              onPress={() => pen.choose({ tool })}
            />
          ))}
        </View>
        <IconButton
          icon="hand-left-outline"
          role="switch"
          aria-checked={state.fingerDraws}
          variant={state.fingerDraws ? 'filled' : 'plain'}
          label={t('finger')}
          testID="drawing-finger"
          onPress={() => pen.choose({ fingerDraws: !state.fingerDraws })}
        />
        <IconButton
          icon="arrow-undo-outline"
          label={t('undo')}
          disabled={!state.canUndo}
          testID="drawing-undo"
          onPress={pen.undo}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('redo')}
          disabled={!state.canRedo}
          testID="drawing-redo"
          onPress={pen.redo}
        />
      </View>
      {state.isFull && <Notice tone="caution" message={t('full')} />}
      <View
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(Math.min(layout.width / SHEET.width, layout.height / SHEET.height))
        }
      >
        <View style={[styles.sheet, { width: SHEET.width * scale }]}>
          <PenSurface contacts={contacts}>
            <Ink strokes={strokes}>
              <WetLine pen={pen} />
            </Ink>
          </PenSurface>
        </View>
      </View>
      <AppText variant="help" tone="quiet" style={styles.hint}>
        {t(state.fingerDraws ? 'hint.finger' : 'hint.pen')}
      </AppText>
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderStartWidth: 1,
      borderStartColor: colors.outline,
    },
    tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    choices: { flexGrow: 1, flexDirection: 'row', gap: SPACE.xs },
    room: { flex: 1, alignItems: 'center' },
    sheet: { position: 'absolute' },
    hint: { textAlign: 'center' },
  });
