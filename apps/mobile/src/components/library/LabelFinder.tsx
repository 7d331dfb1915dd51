import {
  cleanLabelName,
  findLabel,
  LABEL_MAX_CHARS,
  suggestLabels,
} from '@notebook/domain/labels/labelName';
import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { SPACE } from '@/theme';
import { useLabelsQuery } from '@/stores/libraryApi';
import { ChipGroup } from './ChipGroup';

const SUGGESTIONS_MAX = 8;

export interface LabelFinderRef {
  /** Picks what is typed, as Enter does. */
  submit(): void;
}

interface LabelFinderProps {
  ref?: Ref<LabelFinderRef>;
  /** Labels that are not worth suggesting. */
  exceptIds: string[];
  /** `id` is missing for a label that has yet to be made. */
  onPick: (label: { id?: string; name: string }) => void;
  /** Suggests before the field has been touched. */
  eager?: boolean;
}

/** A field that finds a label by name, or names a new one. */
export function LabelFinder({ ref, exceptIds, onPick, eager = false }: LabelFinderProps) {
  const { t } = useTranslation('library');
  const { data: labels = [] } = useLabelsQuery();
  const [typed, setTyped] = useState('');
  // Not undone on blur: pressing a suggestion blurs the field first.
  const [suggesting, setSuggesting] = useState(eager);
  const name = cleanLabelName(typed);
  const namesake = findLabel(labels, name);
  const unused = labels.filter(({ id }) => !exceptIds.includes(id));

  function pick(label: { id?: string; name: string }) {
    setTyped('');
    onPick(label);
  }
  function submit() {
    if (name !== '') pick(namesake ?? { name });
  }
  useImperativeHandle(ref, () => ({ submit }));

  return (
    <View style={{ gap: SPACE.xs }}>
      <Input
        testID="label-input"
        aria-label={t('labels.add')}
        placeholder={t('labels.add')}
        leading={<Icon name="pricetag-outline" size={18} tone="quiet" />}
        value={typed}
        maxLength={LABEL_MAX_CHARS}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        // react-native-web knows only this older name for the line above.
        blurOnSubmit={false}
        onChangeText={setTyped}
        onFocus={() => setSuggesting(true)}
        onSubmitEditing={submit}
      />
      <ChipGroup>
        {(suggesting || name !== '') &&
          suggestLabels(unused, name)
            .slice(0, SUGGESTIONS_MAX)
            .map((label) => (
              <Chip
                key={label.id}
                testID="label-suggestion"
                label={label.name}
                aria-label={t('labels.pick', { name: label.name })}
                color={label.color}
                trailingIcon="add"
                onPress={() => pick(label)}
              />
            ))}
        {name !== '' && !namesake && (
          <Chip
            testID="label-create"
            icon="add"
            label={t('labels.create', { name })}
            onPress={() => pick({ name })}
          />
        )}
      </ChipGroup>
    </View>
  );
}
