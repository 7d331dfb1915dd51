import {
  cleanLabelName,
  findLabel,
  LABEL_MAX_CHARS,
  suggestLabels,
} from '@notebook/domain/labels/labelName';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/SearchBox';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { ensureLabels } from '@/services/material/labels';
import { useLabelsQuery } from '@/stores/libraryApi';
import { ChipGroup } from './ChipGroup';
import { LabelForm } from './LabelForm';

/** All labels, and the form for the one that is picked. */
export function LabelsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('library');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const { data: labels = [] } = useLabelsQuery();
  const [typed, setTyped] = useState('');
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = labels.find(({ id }) => id === editedId);
  const name = cleanLabelName(typed);
  const isNew = name !== '' && !findLabel(labels, name);
  const byName = [...labels].sort((a, b) => a.name.localeCompare(b.name));

  async function create() {
    if (!isNew) return;
    const { ok } = await attempt(() => notebook.write((tx) => ensureLabels(tx, [name])));
    if (ok) setTyped((now) => (now === typed ? '' : now));
  }

  return (
    <Sheet open onClose={onClose} title={t(edited ? 'labels.edit' : 'labels.title')}>
      {edited ? (
        <LabelForm
          label={edited}
          others={byName.filter((label) => label !== edited)}
          onDone={() => setEditedId(null)}
        />
      ) : (
        <>
          <SearchBox
            label={t('labels.find')}
            value={typed}
            maxLength={LABEL_MAX_CHARS}
            enterKeyHint="done"
            onChangeText={setTyped}
            onSubmitEditing={create}
          />
          {labels.length === 0 && !isNew && <AppText tone="second">{t('labels.none')}</AppText>}
          <ChipGroup>
            {isNew && <Chip icon="add" label={t('labels.create', { name })} onPress={create} />}
            {suggestLabels(byName, name).map((label) => (
              <Chip
                key={label.id}
                testID="label-edit"
                label={label.name}
                color={label.color}
                count={label.count}
                trailingIcon="chevron-forward"
                onPress={() => setEditedId(label.id)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </Sheet>
  );
}
