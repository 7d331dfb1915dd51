import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTextLimit } from '@/hooks/useTextLimit';
import { SPACE, TARGET_PT, textSize, useStyles, useTheme, type Theme } from '@/theme';
import { GROWS_WITH_TEXT } from './growsWithText';

/** The count appears only when the limit is near enough to matter. */
const COUNT_FROM_CHARS = TITLE_MAX_CHARS - 20;
/** A longer title is set smaller, to leave the screen to the text. */
const LARGE_UP_TO_CHARS = 40;

interface TitleFieldProps {
  title: string;
  onChange: (title: string) => void;
  onDone: () => void;
}

export function TitleField({ title, onChange, onDone }: TitleFieldProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles(makeStyles);
  const { colors, accent, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const limit = useTextLimit({
    value: title,
    maxLength: TITLE_MAX_CHARS,
    onChangeText: (text) => onChange(text.replace(/[\r\n]+/g, ' ')),
  });
  return (
    <View style={styles.field}>
      <TextInput
        testID="bit-title"
        aria-label={t('titleField.label')}
        placeholder={t('titleField.label')}
        placeholderTextColor={colors.textQuiet}
        selectionColor={accent.fill}
        keyboardAppearance={scheme}
        value={title}
        {...limit}
        multiline
        blurOnSubmit
        enterKeyHint="next"
        onSubmitEditing={onDone}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, title.length > LARGE_UP_TO_CHARS && styles.long, GROWS_WITH_TEXT]}
      />
      {focused && title.length >= COUNT_FROM_CHARS && (
        <AppText variant="help" tone="quiet" role="status">
          {t('titleField.count', { used: title.length, max: TITLE_MAX_CHARS })}
        </AppText>
      )}
    </View>
  );
}

const makeStyles = ({ colors, type }: Theme) =>
  StyleSheet.create({
    field: { paddingHorizontal: SPACE.gutter },
    input: {
      ...type.detailTitle,
      minHeight: TARGET_PT,
      maxHeight: 112,
      paddingHorizontal: 0,
      paddingVertical: 5,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    long: { ...textSize(19, 24), letterSpacing: -0.2 },
  });
