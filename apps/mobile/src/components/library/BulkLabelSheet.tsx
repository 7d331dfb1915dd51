import type { Label } from '@notebook/domain/records/label';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { ensureLabels, relabelBits } from '@/services/material/labels';
import { useLabelsQuery, useSharedLabelsQuery } from '@/stores/libraryApi';
import { ChipGroup } from './ChipGroup';
import { LabelFinder, type LabelFinderRef } from './LabelFinder';

interface BulkLabelSheetProps {
  bitIds: string[];
  onClose: () => void;
}

export function BulkLabelSheet({ bitIds, onClose }: BulkLabelSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  const { notebook } = useServices();
  const undoable = useUndoable();
  const { data: labels = [] } = useLabelsQuery();
  const { onAll = [], onSome = [] } = useSharedLabelsQuery(bitIds).data ?? {};
  const finder = useRef<LabelFinderRef>(null);
  const count = bitIds.length;
  const used = labels.filter(({ id }) => onAll.includes(id) || onSome.includes(id));

  const add = ({ name }: { name: string }) =>
    undoable(t('select.labelled', { name, count }), () =>
      notebook.undoable(async (tx) =>
        relabelBits(tx, bitIds, { add: await ensureLabels(tx, [name]), remove: [] }),
      ),
    );
  const remove = ({ id, name }: Label) =>
    undoable(t('select.unlabelled', { name }), () =>
      notebook.undoable((tx) => relabelBits(tx, bitIds, { add: [], remove: [id] })),
    );

  function finish() {
    finder.current?.submit();
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('select.labelTitle', { count })}
      footer={<Button testID="bulk-label-done" label={t('common:done')} onPress={finish} />}
    >
      {used.length > 0 && (
        <ChipGroup>
          {used.map((label) => {
            const name = onAll.includes(label.id)
              ? label.name
              : t('labels.onSome', { name: label.name });
            return (
              <Chip
                key={label.id}
                label={name}
                aria-label={t('labels.remove', { name })}
                color={label.color}
                trailingIcon="close"
                onPress={() => remove(label)}
              />
            );
          })}
        </ChipGroup>
      )}
      <LabelFinder ref={finder} eager exceptIds={onAll} onPick={add} />
    </Sheet>
  );
}
