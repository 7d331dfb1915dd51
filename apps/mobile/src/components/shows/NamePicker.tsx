import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { holdsWords } from '@notebook/domain/search/holdsWords';
import { isSameName } from '@notebook/domain/shows/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { SearchBox } from '@/components/ui/SearchBox';
import { SPACE } from '@/theme';
import { joined } from './showText';

export interface NameOption {
  id: string;
  name: string;
  detail: string;
  chosen: boolean;
}

interface NamePickerProps {
  kind: 'venue' | 'booker';
  options: NameOption[];
  /** Several can be chosen, so the sheet stays open. */
  many?: boolean;
  onPick: (option: NameOption) => void;
  /** Makes one with this name, and chooses it. */
  onAdd: (name: string) => Promise<{ ok: boolean }>;
  onClear?: () => void;
  onClose: () => void;
}

/** Picks venues or bookers, or adds one on the spot. */
export function NamePicker({ kind, options, many, onClose, ...on }: NamePickerProps) {
  const { t } = useTranslation(['shows', 'common']);
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const name = typed.trim();
  const matching = options.filter((it) => holdsWords(joined(it.name, it.detail), name));

  function finish() {
    setTyped('');
    if (!many) onClose();
  }
  function pick(option: NameOption) {
    on.onPick(option);
    finish();
  }
  async function add() {
    if (adding) return;
    setAdding(true);
    const { ok } = await on.onAdd(name);
    setAdding(false);
    if (ok) finish();
  }
  function submit() {
    if (name === '') return;
    const same = options.find((it) => isSameName(it.name, name));
    if (!same) void add();
    else if (same.chosen) finish();
    else pick(same);
  }

  return (
    <Sheet
      open
      flush
      maxWidth={460}
      onClose={onClose}
      title={t(many ? `${kind}.plural` : `${kind}.title`)}
      header={
        <SearchBox
          label={t(`${kind}.find`)}
          value={typed}
          maxLength={TITLE_MAX_CHARS}
          autoCapitalize="words"
          autoFocus={options.length === 0}
          enterKeyHint="done"
          testID="name-search"
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      }
      footer={many && <Button label={t('common:done')} testID="name-done" onPress={onClose} />}
    >
      {matching.map((option) => (
        <SettingsRow
          key={option.id}
          role={many ? 'checkbox' : 'radio'}
          aria-checked={option.chosen}
          label={option.name}
          detail={option.detail}
          trailing={
            many ? (
              <CheckMark checked={option.chosen} />
            ) : (
              option.chosen && <Icon name="checkmark" tone="accent" />
            )
          }
          testID="name-option"
          onPress={() => pick(option)}
        />
      ))}
      {name !== '' && (
        <SettingsRow
          icon="add"
          label={t('addNamed', { name })}
          trailing={null}
          testID="name-add"
          onPress={add}
        />
      )}
      {name === '' && options.length === 0 && (
        <AppText tone="second" style={styles.empty}>
          {t('pickerEmpty')}
        </AppText>
      )}
      {name === '' && on.onClear && (
        <SettingsRow
          icon="close"
          label={t('venue.none')}
          trailing={null}
          testID="name-clear"
          onPress={() => {
            on.onClear?.();
            finish();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});
