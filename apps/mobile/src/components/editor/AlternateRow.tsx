import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import type { TrackRecord } from '@notebook/domain/ratings/trackRecord';
import type { Alternate } from '@notebook/domain/records/version';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TrackRecordText } from '@/components/common/TrackRecordText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Press } from '@/components/ui/Press';
import { CORNER, SPACE, TARGET_PT, textSize, useStyles, type Theme } from '@/theme';
import { GROWS_WITH_TEXT } from './growsWithText';

interface AlternateRowProps {
  alternate: Alternate;
  /** Counted from 1. */
  number: number;
  isActive: boolean;
  record: TrackRecord | undefined;
  autoFocus: boolean;
  onChoose: () => void;
  onReword: (text: string) => void;
  /** Left out for the last one. */
  onRemove?: () => void;
}

export function AlternateRow({ alternate, number, isActive, ...row }: AlternateRowProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles(makeStyles);
  // On phones each key returns from the web view a moment later, too late to drive a field.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <View testID="alternate-row" style={styles.row}>
      <Press
        role="radio"
        aria-checked={isActive}
        aria-label={t('alternates.choose', { number })}
        testID="alternate-choose"
        onPress={row.onChoose}
        style={styles.radio}
      >
        <Icon
          name={isActive ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isActive ? 'accent' : 'quiet'}
        />
      </Press>
      <View style={styles.wording}>
        <Input
          multiline
          blurOnSubmit
          enterKeyHint="done"
          autoCapitalize="none"
          autoFocus={row.autoFocus}
          maxLength={BODY_MAX_CHARS}
          aria-label={t('alternates.wording', { number })}
          placeholder={t('alternates.empty')}
          testID="alternate-text"
          value={typed ?? alternate.text}
          onChangeText={(text) => {
            setTyped(text);
            row.onReword(text);
          }}
          onBlur={() => setTyped(null)}
          boxStyle={isActive && styles.activeBox}
          style={[styles.input, GROWS_WITH_TEXT]}
        />
        <View style={styles.figures}>
          <TrackRecordText record={row.record} testID="alternate-record" />
          {isActive && (
            <AppText variant="tag" tone="accent">
              {t('alternates.active')}
            </AppText>
          )}
        </View>
      </View>
      <IconButton
        icon="trash-outline"
        label={t('alternates.remove', { number })}
        testID="alternate-remove"
        disabled={!row.onRemove}
        onPress={row.onRemove}
      />
    </View>
  );
}

const makeStyles = ({ accent, type }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: -SPACE.sm },
    radio: {
      width: TARGET_PT,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.field,
    },
    wording: { flex: 1, gap: SPACE.xs },
    input: { fontFamily: type.reading.fontFamily, ...textSize(17, 22), minHeight: 46 },
    activeBox: { backgroundColor: accent.highlight, borderColor: accent.line },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACE.sm,
      justifyContent: 'space-between',
      paddingHorizontal: SPACE.xs,
    },
  });
