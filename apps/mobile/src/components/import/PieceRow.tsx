import { isTooLong, suggestTitle } from '@notebook/domain/importing/review';
import type { Piece } from '@notebook/domain/importing/split';
import { shorten } from '@notebook/domain/text/openingLine';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { Tag } from '@/components/ui/Tag';
import { SPACE, TARGET_PT, textSize, useStyles, type Theme } from '@/theme';
import type { PieceEdits } from './useReview';

const SHOWN_MAX_CHARS = 600;

interface PieceRowProps {
  piece: Piece;
  /** Counted from 1. */
  number: number;
  known: boolean;
  edits: PieceEdits;
  onSplit: (piece: Piece) => void;
  onRetitle: (piece: Piece) => void;
}

export const PieceRow = memo(function PieceRow(props: PieceRowProps) {
  const { piece, number, known, edits, onSplit, onRetitle } = props;
  const { key, title, body } = piece;
  const { t } = useTranslation('importing');
  const styles = useStyles(makeStyles);
  const suggestion = title ? '' : suggestTitle(body);
  return (
    <View testID="import-piece" style={styles.row}>
      {!!(title || suggestion) && (
        <Press
          testID={title ? 'piece-title' : 'piece-suggestion'}
          aria-label={title ? t('piece.editTitle', { title }) : undefined}
          onPress={() => (title ? onRetitle(piece) : edits.retitle(key, suggestion))}
          style={styles.title}
        >
          <AppText
            variant={title ? 'rowTitle' : 'control'}
            tone={title ? 'main' : 'accent'}
            style={styles.shrinks}
          >
            {title || t('piece.suggestion', { title: suggestion })}
          </AppText>
          {!!title && <Icon name="pencil" size={14} tone="quiet" />}
        </Press>
      )}
      <AppText variant="reading" numberOfLines={8} style={styles.body}>
        {shorten(body, SHOWN_MAX_CHARS)}
      </AppText>
      <View style={styles.tags}>
        {known && <Tag tone="caution" icon="copy-outline" label={t('piece.known')} />}
        {isTooLong(piece) && <Tag tone="bad" icon="alert-circle" label={t('piece.tooLong')} />}
      </View>
      <View style={styles.actions}>
        <AppText variant="figures" tone="quiet" style={styles.number}>
          {number}
        </AppText>
        {number > 1 && (
          <Button
            variant="quiet"
            tone="second"
            icon="arrow-up"
            testID="piece-merge"
            label={t('piece.merge')}
            aria-label={t('piece.mergeNamed', { number })}
            onPress={() => edits.mergeUp(key)}
          />
        )}
        <Button
          variant="quiet"
          tone="second"
          icon="cut-outline"
          testID="piece-split"
          label={t('piece.split')}
          aria-label={t('piece.splitNamed', { number })}
          onPress={() => onSplit(piece)}
        />
        <IconButton
          icon="trash-outline"
          testID="piece-remove"
          label={t('piece.remove', { number })}
          onPress={() => edits.remove(key)}
        />
      </View>
    </View>
  );
});

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: SPACE.gutter,
      paddingVertical: SPACE.xs,
      borderTopWidth: 1,
      borderColor: colors.separator,
    },
    title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: TARGET_PT },
    shrinks: { flexShrink: 1 },
    body: textSize(16, 23),
    tags: { flexDirection: 'row', gap: SPACE.xs, paddingTop: SPACE.xs },
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginEnd: -SPACE.sm },
    number: { flexGrow: 1 },
  });
