import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryError } from '@/components/common/QueryError';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsLow } from '@/hooks/useIsWide';
import { ALL_BITS, type BitFilter, type BitRow } from '@/services/db/bitList';
import { useLabelsQuery } from '@/stores/libraryApi';
import { SPACE, useStyles, type Theme } from '@/theme';
import { BitCount } from './BitCount';
import { BitList, type BitListRef } from './BitList';
import { LabelsContext } from './BitListRow';
import { FilterChips } from './FilterChips';
import { isNarrowed } from './filters';
import { FilterSheet } from './FilterSheet';
import { useBitList } from './useBitList';

/** Room for a pasted line of a joke. */
const QUERY_MAX_CHARS = 500;

export interface BitBrowserRef {
  focusSearch(): void;
  scrollToTop(): void;
}

interface BitBrowserProps {
  /** Start from `ALL_BITS`. */
  filter: BitFilter;
  onFilterChange: (filter: BitFilter) => void;
  /** Usually a `BitListRow`. Rows are redrawn when this function changes, so memoise it. */
  renderRow: (row: BitRow) => ReactElement;
  /** Gives `<prefix>-search`, `-count`, `-filter`, `-label` and `-list`. */
  testIDPrefix: string;
  /** Stands above the search box, and takes the line with the count and total time. */
  renderHeader?: (count: ReactNode) => ReactNode;
  /** Shown when there are no bits at all. */
  empty?: ReactNode;
  /** What else the search found. It stands under the bits, or in their place if none match. */
  otherHits?: ReactNode;
  ref?: Ref<BitBrowserRef>;
}

/** Search, filters and the list of bits. It fills its parent, and brings its own side gutter. */
export function BitBrowser(props: BitBrowserProps) {
  const { filter, onFilterChange, renderRow, testIDPrefix, renderHeader, empty, ref } = props;
  const { t } = useTranslation('library');
  const styles = useStyles(makeStyles);
  const { filterKey, page, slots, atRest, showFrom, error, refetch } = useBitList(filter);
  const { data: labels } = useLabelsQuery();
  const labelsById = useMemo(() => new Map(labels?.map((label) => [label.id, label])), [labels]);
  const [filtering, setFiltering] = useState(false);
  const openFilters = useCallback(() => setFiltering(true), []);
  // The filter button offers all that the chips do.
  const low = useIsLow();
  const search = useRef<TextInput>(null);
  const list = useRef<BitListRef>(null);

  const scrollToTop = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  useEffect(() => scrollToTop(), [filterKey, scrollToTop]);
  useImperativeHandle(ref, () => ({ focusSearch: () => search.current?.focus(), scrollToTop }));

  // Stable, so that typing does not redraw the chips.
  const latest = useRef({ filter, onFilterChange });
  useLayoutEffect(() => {
    latest.current = { filter, onFilterChange };
  });
  const change = useCallback((changes: Partial<BitFilter>) => {
    latest.current.onFilterChange({ ...latest.current.filter, ...changes });
  }, []);
  const changeQuery = useCallback((query: string) => change({ query }), [change]);

  // A label that is deleted or merged away has no chip left to switch it off.
  useEffect(() => {
    const labelIds = filter.labelIds.filter((id) => labelsById.has(id));
    if (labels && labelIds.length < filter.labelIds.length) change({ labelIds });
  }, [change, filter.labelIds, labels, labelsById]);

  function body() {
    if (error) return <QueryError error={error} onRetry={refetch} />;
    if (!page) return <Skeleton />;
    if (page.count > 0) {
      return (
        <BitList
          id={`${testIDPrefix}-list`}
          listRef={list}
          slots={slots}
          atRest={atRest}
          renderRow={renderRow}
          onShowFrom={showFrom}
        />
      );
    }
    if (props.otherHits) return props.otherHits;
    if (!isNarrowed(page.filter)) {
      return (
        empty ?? (
          <EmptyState icon="book-outline" title={t('empty.noBits')} body={t('empty.noBitsBody')} />
        )
      );
    }
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('noMatch.title')}
        body={t('noMatch.body')}
        secondAction={{
          label: t('noMatch.clear'),
          onPress: () => change({ ...ALL_BITS, sort: filter.sort }),
        }}
      />
    );
  }

  const count = <BitCount page={page} testID={`${testIDPrefix}-count`} />;
  const filtered = filter.status !== null || filter.labelIds.length > 0;
  return (
    <View style={styles.fill}>
      {renderHeader?.(count)}
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchBox
            ref={search}
            id={`${testIDPrefix}-search`}
            testID={`${testIDPrefix}-search`}
            label={t('search')}
            value={filter.query}
            maxLength={QUERY_MAX_CHARS}
            onChangeText={changeQuery}
            boxStyle={styles.fill}
          />
          <IconButton
            testID={`${testIDPrefix}-filter`}
            icon="options-outline"
            variant={filtered ? 'filled' : 'chip'}
            label={t('filter.title')}
            onPress={openFilters}
          />
        </View>
        {labels && !low && (
          <FilterChips
            labels={labels}
            labelIds={filter.labelIds}
            status={filter.status}
            sort={filter.sort}
            onChange={change}
            onShowAll={openFilters}
            testIDPrefix={testIDPrefix}
          />
        )}
        {!renderHeader && <View style={styles.count}>{count}</View>}
      </View>
      <LabelsContext value={labelsById}>
        <View style={styles.fill}>{body()}</View>
      </LabelsContext>
      {!!page?.count && props.otherHits && <View style={styles.otherHits}>{props.otherHits}</View>}
      {filtering && (
        <FilterSheet
          filter={filter}
          labels={labels ?? []}
          onChange={change}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    controls: {
      gap: 6,
      paddingTop: 2,
      paddingBottom: SPACE.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    searchRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      paddingStart: SPACE.gutter,
      paddingEnd: SPACE.gutter - SPACE.xs,
    },
    otherHits: { maxHeight: '35%', borderTopWidth: 1, borderTopColor: colors.outline },
    count: { paddingHorizontal: SPACE.gutter },
  });
