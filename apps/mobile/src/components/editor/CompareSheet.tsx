import { countSpokenWords } from '@notebook/domain/text/words';
import { compareTexts, type ComparedPart } from '@notebook/domain/versions/compare';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useIsWide } from '@/hooks/useIsWide';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';
import type { VersionDetails } from '@/services/editing/openBit';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { LengthFigures } from './LengthFigures';

const WIDTH_PT = 1_040;

interface CompareSheetProps {
  session: BitSession;
  bit: BitOutline;
  onClose: () => void;
}

export function CompareSheet({ session, bit, onClose }: CompareSheetProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles(makeStyles);
  const wide = useIsWide();
  const { versions, shown } = bit;
  // It opens on the shown version and its neighbour, the older one first.
  const later = Math.max(1, versions.indexOf(shown));
  const [from, setFrom] = useState(versions[later - 1] ?? shown);
  const [to, setTo] = useState(versions[later] ?? shown);
  const before = session.writing(from.id).body;
  const after = session.writing(to.id).body;
  const parts = useMemo(() => compareTexts(before, after), [before, after]);

  function side(name: 'from' | 'to', chosen: VersionDetails, choose: typeof setFrom) {
    const words = countSpokenWords(session.writing(chosen.id).body);
    return (
      <View style={styles.side}>
        <AppText variant="eyebrow" tone="second">
          {t(`compare.${name}`)}
        </AppText>
        <View role="radiogroup" aria-label={t(`compare.${name}`)} style={styles.choices}>
          {versions.map((version) => (
            <Chip
              key={version.id}
              role="radio"
              label={version.name}
              selected={version.id === chosen.id}
              onPress={() => choose(version)}
              outerStyle={styles.choice}
            />
          ))}
        </View>
        <LengthFigures version={chosen} words={words} testID={`compare-${name}-length`} />
      </View>
    );
  }

  const text = (hidden?: ComparedPart['change']) => (
    <View style={[styles.side, styles.paper]}>
      <AppText variant="reading" selectable testID="compare-text">
        {parts.map(({ change, text: words }, index) => {
          if (change === hidden) return null;
          if (change === 'same') return words;
          // In one column, new words would otherwise run on from those that they replace.
          const gap = !hidden && parts[index - 1]?.change === 'removed' ? ' ' : '';
          return (
            <Fragment key={index}>
              {gap}
              <Text testID={`compare-${change}`} style={styles[change]}>
                {words}
              </Text>
            </Fragment>
          );
        })}
      </AppText>
    </View>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('compare.title')}
      subtitle={t('compare.legend')}
      maxWidth={WIDTH_PT}
    >
      <View style={styles.columns}>
        {side('from', from, setFrom)}
        {side('to', to, setTo)}
      </View>
      {before === after && <Notice tone="neutral" message={t('compare.same')} />}
      <View style={styles.columns}>
        {wide && text('added')}
        {text(wide ? 'removed' : undefined)}
      </View>
    </Sheet>
  );
}

const makeStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    columns: { flexDirection: 'row', gap: SPACE.lg },
    side: { flex: 1, gap: 2 },
    choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    choice: { maxWidth: '100%' },
    paper: {
      padding: SPACE.lg,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.inset,
    },
    removed: {
      color: tones.bad.text,
      backgroundColor: tones.bad.highlight,
      textDecorationLine: 'line-through',
    },
    added: {
      color: tones.good.text,
      backgroundColor: tones.good.highlight,
      textDecorationLine: 'underline',
    },
  });
