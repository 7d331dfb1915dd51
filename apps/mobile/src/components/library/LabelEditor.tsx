import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { ensureLabels } from '@/services/material/labels';
import { useLabelsQuery } from '@/stores/libraryApi';
import { SPACE } from '@/theme';
import { ChipGroup } from './ChipGroup';
import { LabelFinder, type LabelFinderRef } from './LabelFinder';

interface LabelEditorProps {
  labelIds: string[];
  onChange: (labelIds: string[]) => void;
}

/** The labels of one bit. It makes new labels itself; saving the bit is the caller's. */
export function LabelEditor({ labelIds, onChange }: LabelEditorProps) {
  const { t } = useTranslation('library');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const { data: labels = [] } = useLabelsQuery();
  // A second label can be picked before the first has come back through `labelIds`.
  const latest = useRef(labelIds);
  useEffect(() => {
    latest.current = labelIds;
  }, [labelIds]);

  const finder = useRef<LabelFinderRef>(null);
  // Leaving adds what is typed. A layout effect ends while the field is still there to ask.
  useLayoutEffect(() => () => finder.current?.submit(), []);

  function change(ids: string[]) {
    latest.current = [...new Set(ids)];
    onChange(latest.current);
  }

  async function add({ id, name }: { id?: string; name: string }) {
    if (id) return change([...latest.current, id]);
    const made = await attempt(() => notebook.write((tx) => ensureLabels(tx, [name])));
    if (made.ok) change([...latest.current, ...made.value]);
  }

  return (
    <View style={{ gap: SPACE.xs }}>
      <ChipGroup>
        {labelIds
          .flatMap((id) => labels.find((label) => label.id === id) ?? [])
          .map(({ id, name, color }) => (
            <Chip
              key={id}
              testID="bit-label"
              label={name}
              aria-label={t('labels.remove', { name })}
              color={color}
              trailingIcon="close"
              onPress={() => change(latest.current.filter((other) => other !== id))}
            />
          ))}
      </ChipGroup>
      <LabelFinder ref={finder} exceptIds={labelIds} onPick={add} />
    </View>
  );
}
