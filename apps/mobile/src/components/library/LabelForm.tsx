import { cleanLabelName, findLabel, LABEL_MAX_CHARS } from '@notebook/domain/labels/labelName';
import { LABEL_COLORS, type Label } from '@notebook/domain/records/label';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useAttempt } from '@/hooks/useAttempt';
import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { removeLabel, renameLabel } from '@/services/material/labels';
import { SPACE } from '@/theme';
import { ChipGroup } from './ChipGroup';

interface LabelFormProps {
  label: Label;
  others: Label[];
  onDone: () => void;
}

export function LabelForm({ label, others, onDone }: LabelFormProps) {
  const { t } = useTranslation(['library', 'common']);
  const { notebook } = useServices();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const name = useDraft(label.name, (text) => {
    const accepted = cleanLabelName(text);
    const namesake = findLabel(others, accepted);
    if (accepted === '') return { refused: t('common:nameRequired') };
    if (namesake) return { refused: t('labels.taken', { name: namesake.name }) };
    void attempt(() => notebook.write((tx) => renameLabel(tx, label.id, accepted)));
    return { accepted };
  });

  async function remove(into?: Label) {
    const message = into
      ? t('labels.merged', { from: label.name, into: into.name })
      : t('labels.deleted', { name: label.name });
    if (await undoable(message, () => removeLabel(notebook, label.id, into?.id))) onDone();
  }

  return (
    <>
      <Field
        label={t('labels.name')}
        maxLength={LABEL_MAX_CHARS}
        autoCapitalize="none"
        error={name.error}
        {...name.inputProps}
      />
      <ChipGroup title={t('labels.color')} role="radiogroup">
        {LABEL_COLORS.map((color) => (
          <Chip
            key={color}
            role="radio"
            label={t(`color.${color}`)}
            color={color}
            selected={color === label.color}
            onPress={() =>
              attempt(() => notebook.write((tx) => tx.patch('label', [label.id], { color })))
            }
          />
        ))}
      </ChipGroup>
      {others.length > 0 && (
        <ChipGroup title={t('labels.merge')}>
          {others.map((other) => (
            <Chip
              key={other.id}
              label={other.name}
              aria-label={t('labels.mergeInto', { name: other.name })}
              color={other.color}
              onPress={() => remove(other)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={styles.actions}>
        <Button
          variant="quiet"
          tone="bad"
          icon="trash-outline"
          label={t('labels.delete')}
          onPress={() => remove()}
        />
        <Button label={t('common:done')} onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
