import {
  DEFAULT_WORDS_PER_MINUTE,
  WORDS_PER_MINUTE_MAX,
  WORDS_PER_MINUTE_MIN,
} from '@notebook/domain/limits';
import { PACE_ID } from '@notebook/domain/records/pace';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SettingsRow } from '@/components/common/SettingsRow';
import { AppText } from '@/components/ui/AppText';
import { Input } from '@/components/ui/Input';
import { failureCause, useAttempt } from '@/hooks/useAttempt';
import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { usePaceQuery } from '@/stores/notebookApi';
import { FONTS } from '@/theme';
import { parsePace } from './parsePace';

export function PaceRow() {
  const { t } = useTranslation('settings');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const { data: pace, error: readError } = usePaceQuery();
  const { error, inputProps } = useDraft(String(pace ?? ''), (text) => {
    const wordsPerMinute = parsePace(text);
    if (wordsPerMinute === null) {
      const range = { min: WORDS_PER_MINUTE_MIN, max: WORDS_PER_MINUTE_MAX };
      return { refused: t('pace.invalid', { ...range, kept: pace }) };
    }
    void attempt(() => notebook.write((tx) => tx.put('pace', { id: PACE_ID, wordsPerMinute })));
    return { accepted: String(wordsPerMinute) };
  });
  const problem = error ?? (readError ? failureCause(readError) : null);
  return (
    <SettingsRow
      icon="speedometer-outline"
      label={t('pace.label')}
      detail={t('pace.unit')}
      trailing={
        <Input
          {...inputProps}
          aria-label={`${t('pace.label')}, ${t('pace.unit')}`}
          invalid={!!error}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          testID="pace-input"
          boxStyle={styles.box}
          style={styles.input}
        />
      }
    >
      <AppText variant="help" tone={problem ? 'bad' : 'quiet'} role={problem ? 'alert' : undefined}>
        {problem ?? t('pace.hint', { usual: DEFAULT_WORDS_PER_MINUTE })}
      </AppText>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  box: { width: 88 },
  input: { fontFamily: FONTS.mono, fontWeight: '700', textAlign: 'center' },
});
