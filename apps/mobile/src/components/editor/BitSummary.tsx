import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TrackRecordText } from '@/components/common/TrackRecordText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Tag } from '@/components/ui/Tag';
import type { BitDetails } from '@/services/editing/openBit';
import { useBitTrackRecordsQuery } from '@/stores/editorApi';
import { useLabelsQuery } from '@/stores/libraryApi';
import { SPACE, TARGET_PT } from '@/theme';

/** As many as one line of a phone holds. */
const LABELS_SHOWN = 2;

interface BitSummaryProps {
  bitId: string;
  details: BitDetails;
  onPress: () => void;
}

/** One line that stands for the details, and opens them. */
export function BitSummary({ bitId, details, onPress }: BitSummaryProps) {
  const { t } = useTranslation(['editor', 'library']);
  const { data: allLabels } = useLabelsQuery(undefined, { skip: details.labelIds.length === 0 });
  const { data: records } = useBitTrackRecordsQuery(bitId);
  const labels = details.labelIds.flatMap((id) => allLabels?.find((it) => it.id === id) ?? []);
  return (
    <Press testID="bit-details" onPress={onPress} style={styles.line}>
      <Tag tone="neutral" label={t(`library:status.${details.status}`)} />
      {labels.slice(0, LABELS_SHOWN).map(({ id, name, color }) => (
        <Tag key={id} label={name} color={color} />
      ))}
      {labels.length > LABELS_SHOWN && (
        <AppText variant="tag" tone="second">
          {t('details.moreLabels', { count: labels.length - LABELS_SHOWN })}
        </AppText>
      )}
      <TrackRecordText record={records?.[bitId]} hideEmpty />
      <AppText variant="control" tone="accent" style={styles.atEnd}>
        {t(labels.length > 0 ? 'details.title' : 'details.addLabels')}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="accent" />
    </Press>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
    minHeight: TARGET_PT,
    paddingHorizontal: SPACE.gutter,
  },
  atEnd: { marginStart: 'auto' },
});
