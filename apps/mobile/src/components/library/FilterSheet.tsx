import { BIT_STATUSES } from '@notebook/domain/records/bit';
import { isSearch } from '@notebook/domain/search/query';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ALL_BITS, BIT_SORTS, type BitFilter } from '@/services/db/bitList';
import type { CountedLabel } from '@/services/db/labelList';
import { ChipGroup } from './ChipGroup';
import { toggled } from './filters';

interface FilterSheetProps {
  filter: BitFilter;
  labels: CountedLabel[];
  onChange: (changes: Partial<BitFilter>) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, labels, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('filter.title')}
      footer={
        <>
          <Button testID="filter-done" label={t('common:done')} onPress={onClose} />
          <Button
            variant="quiet"
            label={t('filter.reset')}
            onPress={() => onChange({ ...ALL_BITS, query: filter.query })}
          />
        </>
      }
    >
      <ChipGroup title={t('filter.status')} role="radiogroup">
        {[null, ...BIT_STATUSES].map((status) => (
          <Chip
            key={status}
            role="radio"
            label={status ? t(`status.${status}`) : t('filter.anyStatus')}
            selected={filter.status === status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('filter.sort')} role="radiogroup">
        {BIT_SORTS.map((sort) => (
          <Chip
            key={sort}
            role="radio"
            label={
              sort === ALL_BITS.sort && isSearch(filter.query)
                ? t('filter.bestMatch')
                : t(`sort.${sort}`)
            }
            selected={filter.sort === sort}
            onPress={() => onChange({ sort })}
          />
        ))}
      </ChipGroup>
      {labels.length > 0 && (
        <ChipGroup title={t('filter.labels')}>
          {labels.map((label) => (
            <Chip
              key={label.id}
              label={label.name}
              color={label.color}
              count={label.count}
              selected={filter.labelIds.includes(label.id)}
              onPress={() => onChange({ labelIds: toggled(filter.labelIds, label.id) })}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}
