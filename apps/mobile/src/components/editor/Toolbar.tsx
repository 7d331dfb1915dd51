import { TEXT_STYLES } from '@notebook/domain/records/version';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { useIsNarrow } from '@/hooks/useIsWide';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { CORNER, FONTS, SPACE, TARGET_PT, textSize, useStyles, type Theme } from '@/theme';
import type { CaretState, PageCommand } from './page/protocol';

interface ToolbarProps {
  caret: CaretState;
  run: (command: PageCommand) => void;
  onAlternates: () => void;
}

/** In a browser, a press would take the focus, and with it the selection and the keyboard. */
const KEEPS_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

export function Toolbar({ caret, run, onAlternates }: ToolbarProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles(makeStyles);
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrow();
  return (
    <View
      role="toolbar"
      aria-label={t('toolbar.label')}
      style={[styles.bar, !isNarrow && styles.margins, isTextLarge && styles.wraps]}
      {...KEEPS_FOCUS}
    >
      {TEXT_STYLES.map((style) => (
        <Press
          key={style}
          role="checkbox"
          aria-checked={caret[style]}
          aria-label={t(`toolbar.${style}`)}
          testID={`format-${style}`}
          onPress={() => run({ name: 'toggle', style })}
          outerStyle={styles.target}
          style={[styles.key, caret[style] && styles.keyOn]}
        >
          <AppText
            aria-hidden
            tone={caret[style] ? 'onAccent' : 'main'}
            maxFontSizeMultiplier={1.4}
            style={[styles.letter, styles[style]]}
          >
            {t(`toolbar.letter.${style}`)}
          </AppText>
        </Press>
      ))}
      <Chip
        label={t('alternates.title')}
        count={(!isNarrow && caret.alternates) || undefined}
        tight={isNarrow}
        testID="alternates-open"
        onPress={onAlternates}
        outerStyle={styles.alternates}
      />
      <IconButton
        icon="arrow-undo-outline"
        label={t('toolbar.undo')}
        testID="body-undo"
        disabled={!caret.canUndo}
        onPress={() => run({ name: 'undo' })}
        outerStyle={styles.atEnd}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('toolbar.redo')}
        testID="body-redo"
        disabled={!caret.canRedo}
        onPress={() => run({ name: 'redo' })}
      />
    </View>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACE.xs,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
    },
    wraps: { flexWrap: 'wrap' },
    margins: { paddingHorizontal: SPACE.sm, columnGap: 2 },
    target: { width: TARGET_PT, minHeight: TARGET_PT, padding: SPACE.xs },
    key: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.cell },
    keyOn: { backgroundColor: accent.fill },
    letter: { fontFamily: FONTS.serif, ...textSize(19, 24) },
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    underline: { textDecorationLine: 'underline' },
    alternates: { flexShrink: 1 },
    atEnd: { marginStart: 'auto' },
  });
