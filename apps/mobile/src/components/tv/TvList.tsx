import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryError } from '@/components/common/QueryError';
import { SPACE } from '@/theme';
import { TvButton } from './TvButton';
import { TvText, useTvUnit } from './TvText';

/** As many as a screen holds, so that a remote turns pages instead of scrolling for minutes. */
export const ROWS_PER_PAGE = 6;

/** Where the viewer is in a tab. It outlives what is opened, so that Back returns to the row. */
export interface Place {
  page: number;
  /** Left out until the viewer has moved on from the tabs. */
  rowId?: string | null;
  isOpen?: boolean;
}

export interface TvTabProps {
  place: Place;
  onMove: (place: Place) => void;
}

interface TvListProps extends TvTabProps {
  /** Those of this page. Undefined while they load. */
  rows: { id: string; title: string; figures: string }[] | undefined;
  count: number | undefined;
  query: { error?: unknown; refetch: () => unknown };
}

export const pageOf = <Row,>(rows: Row[] | undefined, { page }: Place) =>
  rows?.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE);

export function TvList({ rows, count = 0, query, place, onMove }: TvListProps) {
  const { t } = useTranslation('tv');
  const gap = SPACE.xs * useTvUnit();
  if (query.error) return <QueryError error={query.error} onRetry={query.refetch} />;
  if (!rows) return null;
  if (count === 0)
    return (
      <TvText variant="reading" tone="second">
        {t('empty')}
      </TvText>
    );
  const pages = Math.ceil(count / ROWS_PER_PAGE);
  // With no row named, the remote stays on the button that turned the page.
  const turn = (by: number) => onMove({ page: (place.page + by + pages) % pages, rowId: null });
  return (
    <>
      <ScrollView contentContainerStyle={{ gap }}>
        {rows.map(({ id, title, figures }) => (
          <TvButton
            key={id}
            first={id === place.rowId}
            testID="tv-row"
            onPress={() => onMove({ ...place, rowId: id, isOpen: true })}
          >
            <TvText variant="rowTitle" numberOfLines={1} style={styles.grows}>
              {title}
            </TvText>
            <TvText variant="time" tone="second">
              {figures}
            </TvText>
          </TvButton>
        ))}
      </ScrollView>
      {(pages > 1 || place.page > 0) && (
        <View style={styles.pager}>
          <TvButton label={t('previous')} onPress={() => turn(-1)} />
          <TvText variant="time" tone="second">
            {t('page', { page: place.page + 1, pages })}
          </TvText>
          <TvButton label={t('next')} testID="tv-next" onPress={() => turn(1)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xl },
});
