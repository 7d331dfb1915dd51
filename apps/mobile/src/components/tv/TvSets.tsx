import { isBit, timelineOf } from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryError } from '@/components/common/QueryError';
import { figuresOf } from '@/components/sets/setRows';
import { bitName, stateText } from '@/components/sets/setText';
import type { SetRow } from '@/services/sets/readSetRows';
import { useSetRowsQuery, useSetSourceQuery } from '@/stores/setsApi';
import { SPACE } from '@/theme';
import { TvButton } from './TvButton';
import { pageOf, TvList, type Place, type TvTabProps } from './TvList';
import { TvReader } from './TvReader';
import { TvText } from './TvText';
import { useBackKey } from './useRemote';

function RunningOrder({ set }: { set: SetRow }) {
  const { t } = useTranslation('tv');
  const { currentData: source, error, refetch } = useSetSourceQuery(set.id);
  const [{ rowId, isOpen }, move] = useState<Omit<Place, 'page'>>({});
  const entries = source ? timelineOf(source.set, source.material).entries : [];
  const open = isOpen && entries.filter(isBit).find(({ id }) => id === rowId);
  useBackKey(!!open, () => move({ rowId }));
  if (error) return <QueryError error={error} onRetry={refetch} />;
  if (open) return <TvReader title={bitName(open.version.title)} versionId={open.version.id} />;
  return (
    <>
      <TvText role="heading" variant="detailTitle" numberOfLines={1}>
        {set.name}
      </TvText>
      <TvText variant="time" tone="accent" testID="tv-set-total">
        {figuresOf(set)} · {stateText(set)}
      </TvText>
      <ScrollView contentContainerStyle={styles.entries}>
        {source && entries.length === 0 && <TvText tone="second">{t('emptySet')}</TvText>}
        {entries.map((entry) => (
          <TvButton
            key={entry.id}
            first={entry.id === (rowId ?? entries[0]?.id)}
            testID="tv-entry"
            onPress={() => move({ rowId: entry.id, isOpen: true })}
          >
            <TvText variant="time" tone="second">
              {clockText(entry.startSec)}
            </TvText>
            <TvText variant="rowTitle" numberOfLines={1} style={styles.grows}>
              {isBit(entry) ? bitName(entry.version.title) : entry.name}
            </TvText>
            <TvText variant="time">{clockText(entry.seconds)}</TvText>
          </TvButton>
        ))}
      </ScrollView>
    </>
  );
}

export function TvSets(props: TvTabProps) {
  const { place } = props;
  const query = useSetRowsQuery();
  const open = place.isOpen && query.data?.find(({ id }) => id === place.rowId);
  if (open) return <RunningOrder set={open} />;
  const rows = pageOf(query.data, place)?.map((set) => ({
    id: set.id,
    title: set.name,
    figures: figuresOf(set),
  }));
  return <TvList {...props} query={query} count={query.data?.length} rows={rows} />;
}

const styles = StyleSheet.create({ entries: { gap: SPACE.sm }, grows: { flex: 1 } });
