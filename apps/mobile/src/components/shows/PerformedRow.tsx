import type { Performed } from '@notebook/domain/records/show';
import { rated } from '@notebook/domain/shows/log';
import { clockText } from '@notebook/domain/time/clockText';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { useServices } from '@/hooks/useServices';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { useUndoable } from '@/hooks/useUndoable';
import { editPerformed } from '@/services/shows/editShow';
import { CORNER, SPACE, TARGET_PT, useStyles, type Theme } from '@/theme';
import { joined } from './showText';
import { StarInput } from './StarInput';
import { useWrite } from './useWrite';

interface PerformedRowProps {
  showId: string;
  performed: Performed;
}

/** One entry of a show, with its stars. A tap on it opens the words as they were that night. */
export const PerformedRow = memo(function PerformedRow({ showId, performed }: PerformedRowProps) {
  const { t } = useTranslation(['shows', 'common']);
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const write = useWrite();
  const undoable = useUndoable();
  const [expanded, setExpanded] = useState(false);
  const isTextLarge = useIsTextLarge();
  const grows = !isTextLarge && styles.grows;
  const { id, bitId, body, versionName, skipped, added } = performed;
  const title = performed.title || t('common:untitledBit');

  const edit = (change: (stored: Performed) => Performed) =>
    write((tx) => editPerformed(tx, showId, id, change));
  const remove = () =>
    undoable(t('bits.removed', { title }), () =>
      notebook.undoable((tx) => editPerformed(tx, showId, id, () => [])),
    );

  const heading = (
    <>
      <AppText
        variant="rowTitle"
        tone={skipped ? 'quiet' : 'main'}
        numberOfLines={2}
        style={skipped && styles.struck}
      >
        {title}
      </AppText>
      <AppText variant="tag" tone="second">
        {joined(
          clockText(performed.seconds),
          versionName && t('bits.version', { name: versionName }),
          added && t('bits.added'),
        )}
        {bitId !== null && (
          <AppText variant="tag" tone="accent">
            {` · ${t(expanded ? 'bits.hideWords' : 'bits.words')}`}
          </AppText>
        )}
      </AppText>
    </>
  );

  return (
    <View testID="show-bit" style={styles.row}>
      <View style={isTextLarge ? styles.stack : styles.top}>
        {bitId === null ? (
          <View style={[grows, styles.heading]}>{heading}</View>
        ) : (
          <Press
            aria-expanded={expanded}
            testID="show-bit-expand"
            onPress={() => setExpanded(!expanded)}
            outerStyle={grows}
            style={styles.heading}
          >
            {heading}
          </Press>
        )}
        {added ? (
          <IconButton
            icon="trash-outline"
            label={t('bits.remove', { title })}
            testID="show-bit-remove"
            onPress={remove}
          />
        ) : (
          <Chip
            label={t('bits.skipped')}
            aria-label={t('bits.skippedNamed', { title })}
            selected={skipped}
            icon={skipped ? 'checkbox' : 'square-outline'}
            testID="show-bit-skip"
            onPress={() => edit((stored) => ({ ...stored, skipped: !skipped }))}
          />
        )}
      </View>
      {expanded && bitId !== null && (
        <>
          <AppText variant="reading" selectable testID="show-bit-text">
            {body}
          </AppText>
          <Button
            variant="neutral"
            compact
            icon="create-outline"
            label={t('bits.open')}
            onPress={() => navigation.navigate('Bit', { bitId })}
            style={styles.start}
          />
        </>
      )}
      {bitId !== null && !skipped && (
        <>
          <StarInput
            title={title}
            value={performed.stars}
            testID="bit-star"
            onChange={(stars) => edit((stored) => rated(stored, null, stars))}
          />
          {performed.alternates.map((alternate) => {
            const text = alternate.text || t('bits.silence');
            return (
              <View key={alternate.id} testID="show-alternate" style={styles.alternate}>
                <AppText variant="eyebrow" tone="quiet">
                  {t('bits.alternate')}
                </AppText>
                <AppText variant="preview">{text}</AppText>
                <StarInput
                  title={text}
                  value={alternate.stars}
                  testID="alternate-star"
                  onChange={(stars) => edit((stored) => rated(stored, alternate.id, stars))}
                />
              </View>
            );
          })}
        </>
      )}
    </View>
  );
});

const makeStyles = ({ accent }: Theme) =>
  StyleSheet.create({
    row: { gap: SPACE.xs, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
    top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    stack: { alignItems: 'flex-start' },
    grows: { flex: 1 },
    heading: { minHeight: TARGET_PT, justifyContent: 'center', gap: 2, borderRadius: CORNER.cell },
    struck: { textDecorationLine: 'line-through' },
    start: { alignSelf: 'flex-start' },
    alternate: { paddingStart: SPACE.md, borderStartWidth: 2, borderStartColor: accent.line },
  });
