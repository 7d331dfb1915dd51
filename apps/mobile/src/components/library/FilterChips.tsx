import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ALL_BITS, type BitFilter } from '@/services/db/bitList';
import type { CountedLabel } from '@/services/db/labelList';
import { SPACE } from '@/theme';
import { labelsForChips, toggled } from './filters';

interface FilterChipsProps extends Omit<BitFilter, 'query'> {
  labels: CountedLabel[];
  onChange: (changes: Partial<BitFilter>) => void;
  onShowAll: () => void;
  testIDPrefix: string;
}

/** What is in force, and the labels to narrow by, in one line. */
export const FilterChips = memo(function FilterChips(props: FilterChipsProps) {
  const { labels, labelIds, status, sort, onChange, onShowAll, testIDPrefix } = props;
  const { t } = useTranslation('library');
  const shown = labelsForChips(labels, labelIds);
  if (shown.length === 0 && !status && sort === ALL_BITS.sort) return null;

  const removable = (name: string, changes: Partial<BitFilter>) => (
    <Chip
      label={name}
      aria-label={t('filter.remove', { name })}
      trailingIcon="close"
      onPress={() => onChange(changes)}
    />
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {status && removable(t(`status.${status}`), { status: null })}
      {sort !== ALL_BITS.sort && removable(t(`sort.${sort}`), { sort: ALL_BITS.sort })}
      {shown.map((label) => (
        <Chip
          key={label.id}
          testID={`${testIDPrefix}-label`}
          label={label.name}
          color={label.color}
          count={label.count}
          selected={labelIds.includes(label.id)}
          onPress={() => onChange({ labelIds: toggled(labelIds, label.id) })}
        />
      ))}
      {labels.some((label) => label.count > 0 && !shown.includes(label)) && (
        <Chip label={t('filter.allLabels')} trailingIcon="chevron-down" onPress={onShowAll} />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACE.gutter },
});
