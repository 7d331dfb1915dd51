import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common/MenuSheet';
import { figuresOf } from '@/components/sets/setRows';
import { failureCause } from '@/hooks/useAttempt';
import { useSetRowsQuery } from '@/stores/setsApi';

interface SetChoiceSheetProps {
  /** Left out while nothing has been chosen yet. */
  chosenId?: string | null;
  onChoose: (setId: string | null) => void;
  onClose: () => void;
}

export function SetChoiceSheet({ chosenId, onChoose, onClose }: SetChoiceSheetProps) {
  const { t } = useTranslation('shows');
  const { data: sets, error } = useSetRowsQuery();
  const choice = (id: string | null) => ({
    selected: chosenId === undefined ? undefined : id === chosenId,
    onPress: () => onChoose(id),
  });
  return (
    <MenuSheet
      open={!!sets || !!error}
      onClose={onClose}
      title={t('show.whichSet')}
      subtitle={error ? failureCause(error) : t('show.setCopied')}
      items={[
        ...(sets ?? []).map((set) => ({
          label: set.name,
          detail: figuresOf(set),
          testID: 'show-set-option',
          ...choice(set.id),
        })),
        { label: t('show.noSet'), testID: 'show-set-none', ...choice(null) },
      ]}
    />
  );
}
