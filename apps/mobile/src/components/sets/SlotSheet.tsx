import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { clockText } from '@notebook/domain/time/clockText';
import { parseLength } from '@notebook/domain/time/parseLength';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FONTS, SPACE } from '@/theme';

const USUAL_NAMES = ['slot.crowdWork', 'slot.intro'] as const;
const USUAL_SEC = 60;

interface SlotSheetProps {
  /** Left out for a new one. */
  slot?: { name: string; seconds: number };
  onSave: (name: string, seconds: number) => void;
  onClose: () => void;
}

/** Its length is read when Save is pressed, since on a phone that press blurs no field. */
export function SlotSheet({ slot, onSave, onClose }: SlotSheetProps) {
  const { t } = useTranslation(['sets', 'common']);
  const firstName = slot?.name ?? t('slot.crowdWork');
  const firstLength = clockText(slot?.seconds ?? USUAL_SEC);
  const [name, setName] = useState(firstName);
  const [length, setLength] = useState(firstLength);
  const [tried, setTried] = useState(false);
  const parsed = parseLength(length, 'seconds');
  const named = name.trim() !== '';

  function save() {
    if (!named || parsed.status !== 'ok') return setTried(true);
    onClose();
    onSave(name.trim(), parsed.seconds);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('slot.title')}
      subtitle={t('slot.subtitle')}
      unsaved={name !== firstName || length !== firstLength}
      maxWidth={460}
      footer={
        <Button label={t(slot ? 'common:save' : 'slot.add')} testID="slot-save" onPress={save} />
      }
    >
      <Field
        label={t('slot.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        maxLength={TITLE_MAX_CHARS}
        selectTextOnFocus
        error={tried && !named ? t('common:nameRequired') : null}
        testID="slot-name"
      />
      <View style={styles.names}>
        {USUAL_NAMES.map((key) => (
          <Chip key={key} label={t(key)} onPress={() => setName(t(key))} />
        ))}
      </View>
      <Field
        label={t('slot.length')}
        value={length}
        onChangeText={setLength}
        onSubmitEditing={save}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        hint={
          parsed.status === 'ok' && clockText(parsed.seconds) !== length
            ? t('common:length.understood', { clock: clockText(parsed.seconds) })
            : t('common:length.hint.seconds')
        }
        error={tried && parsed.status !== 'ok' ? t(`common:length.${parsed.status}`) : null}
        testID="slot-length"
        style={styles.length}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginVertical: -SPACE.sm },
  length: { fontFamily: FONTS.mono },
});
