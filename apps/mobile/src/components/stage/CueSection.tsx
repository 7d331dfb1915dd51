import { parseCue } from '@notebook/domain/stage/parseCue';
import { CUES_MAX, orderedCueSec } from '@notebook/domain/stage/showPlan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useSettings } from '@/hooks/useSettings';
import { SPACE } from '@/theme';
import { cueText } from './stageText';

export function CueSection() {
  const { t } = useTranslation(['stage', 'common']);
  const [{ cueSec }, change] = useSettings();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function add() {
    const parsed = parseCue(text);
    if (parsed.status !== 'ok') return setError(t(`common:length.${parsed.status}`));
    if (cueSec.includes(parsed.seconds)) return setError(t('settings.repeated'));
    if (cueSec.length >= CUES_MAX) return setError(t('settings.tooMany', { count: CUES_MAX }));
    change({ cueSec: orderedCueSec([...cueSec, parsed.seconds]) });
    setText('');
  }

  return (
    <SettingsGroup title={t('settings.title')} footnote={t('settings.footnote')}>
      <View style={styles.card}>
        <View style={styles.cues}>
          {cueSec.map((seconds) => (
            <Chip
              key={seconds}
              label={cueText(seconds)}
              aria-label={t('settings.remove', { cue: cueText(seconds) })}
              trailingIcon="close"
              testID="cue-chip"
              onPress={() => change({ cueSec: cueSec.filter((other) => other !== seconds) })}
            />
          ))}
        </View>
        <Field
          label={t('settings.label')}
          hint={t('settings.hint')}
          value={text}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          testID="cue-input"
          onChangeText={(typed) => {
            setText(typed);
            setError(null);
          }}
          onSubmitEditing={add}
        />
        <Button
          variant="neutral"
          icon="add"
          label={t('settings.add')}
          testID="cue-add"
          onPress={add}
        />
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
  cues: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
