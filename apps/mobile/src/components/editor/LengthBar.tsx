import { countSpokenWords } from '@notebook/domain/text/words';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LengthField } from '@/components/common/LengthField';
import { useTextScale } from '@/hooks/useTextScale';
import type { BitSession } from '@/services/editing/bitSession';
import type { VersionDetails } from '@/services/editing/openBit';
import { SPACE, TARGET_PT } from '@/theme';
import { LengthFigures } from './LengthFigures';

/** Soon enough to read as live, and never inside the frame that draws a key. */
const RECOUNT_DELAY_MS = 80;
const BOX_WIDTH_PT = 84;
/** Wider than this, it would push the figures off a small phone. */
const BOX_MAX_SCALE = 1.4;

interface LengthBarProps {
  session: BitSession;
  version: VersionDetails;
}

function useSpokenWords(session: BitSession, versionId: string): number {
  const [words, setWords] = useState(() => countSpokenWords(session.writing(versionId).body));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = session.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setWords(countSpokenWords(session.writing(versionId).body));
      }, RECOUNT_DELAY_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [session, versionId]);
  return words;
}

function Figures({ session, version }: LengthBarProps) {
  const words = useSpokenWords(session, version.id);
  return (
    <View testID="bit-figures" style={styles.figures}>
      <LengthFigures version={version} words={words} />
    </View>
  );
}

/** Give it the version's id as its `key`. */
export function LengthBar({ session, version }: LengthBarProps) {
  const { t } = useTranslation('editor');
  const [focused, setFocused] = useState(false);
  const textScale = Math.min(useTextScale(), BOX_MAX_SCALE);
  // The field keeps its own `onBlur`; in the browser and on phones alike, focus events bubble.
  return (
    <View style={styles.bar} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)}>
      <Figures session={session} version={version} />
      <LengthField
        optional
        testID="bit-length"
        label={t('length.label')}
        placeholder={t('length.placeholder')}
        bareUnit="seconds"
        value={version.targetSec}
        hint={focused ? undefined : ''}
        onCommit={(targetSec) => session.editVersion(version.id, { targetSec })}
        outerStyle={styles.field}
        boxStyle={{ width: BOX_WIDTH_PT * textScale }}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
  },
  figures: { justifyContent: 'center', minHeight: TARGET_PT + 2, maxWidth: '55%' },
  field: {
    flex: 1,
    // Too narrow for the hint to stand beside the box, which would then jump under the pointer.
    maxWidth: 220,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  input: { minHeight: TARGET_PT, textAlign: 'center', paddingHorizontal: SPACE.xs },
});
