import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ImportBanner } from '@/components/import/ImportBanner';
import { BitBrowser, type BitBrowserRef } from '@/components/library/BitBrowser';
import { BitListRow } from '@/components/library/BitListRow';
import { CaptureBar } from '@/components/library/CaptureBar';
import { isNarrowed } from '@/components/library/filters';
import { KeysSheet } from '@/components/library/KeysSheet';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { SelectionBar } from '@/components/library/SelectionBar';
import { useLibraryKeys } from '@/components/library/useLibraryKeys';
import { useSelection } from '@/components/library/useSelection';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { TranscriptHits } from '@/components/transcripts/TranscriptHits';
import { useTranscriptHits } from '@/components/transcripts/useTranscriptHits';
import { CheckMark } from '@/components/ui/CheckMark';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { ALL_BITS, type BitRow } from '@/services/db/bitList';

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'importing']);
  const navigation = useNavigation();
  const { newId } = useServices();
  const toast = useToast();
  const announce = useAnnounce();
  const browser = useRef<BitBrowserRef>(null);
  const [filter, setFilter] = useState(ALL_BITS);
  const [showingKeys, setShowingKeys] = useState(false);
  const selection = useSelection();
  const { selected, toggle, stop } = selection;
  const selectedIds = useMemo(() => selected && [...selected], [selected]);
  const transcriptHits = useTranscriptHits(filter);
  const openBitId = useOpenDetail('bitId');

  const newBit = useCallback(
    () => navigation.navigate('Bit', { bitId: newId(), isNew: true }),
    [navigation, newId],
  );
  const openImport = () => navigation.navigate('Import');
  const showKeys = () => setShowingKeys(true);
  useLibraryKeys({
    newBit,
    help: showKeys,
    search: () => browser.current?.focusSearch(),
    stopSelecting: selected ? stop : undefined,
    // Not `openBitId`, which lags on purpose: a key can come straight after a bit opens.
    opensRows: () => navigation.getState()?.routes[1]?.name === 'Bit' && !selected,
  });

  const newestFirst =
    !isNarrowed(filter) && (filter.sort === 'edited' || filter.sort === 'created');
  const onCaptured = useCallback(
    (bitId: string) => {
      if (newestFirst) {
        browser.current?.scrollToTop();
        return announce(t('capture.saved'));
      }
      // The new row may be filtered out or far down the list.
      const onPress = () => navigation.navigate('Bit', { bitId });
      toast({ message: t('capture.saved'), action: { label: t('capture.open'), onPress } });
    },
    [announce, navigation, newestFirst, t, toast],
  );

  const renderRow = useCallback(
    (row: BitRow) => {
      const { id, hit } = row;
      if (selected) {
        const checked = selected.has(id);
        return (
          <BitListRow
            testID="bit-row"
            row={row}
            role="checkbox"
            aria-checked={checked}
            selected={checked}
            leading={<CheckMark checked={checked} />}
            onPress={() => toggle(id)}
          />
        );
      }
      const found = hit && {
        query: hit.query,
        ...('versionId' in hit.place && { versionId: hit.place.versionId }),
      };
      return (
        <BitListRow
          testID="bit-row"
          row={row}
          selected={id === openBitId}
          aria-current={id === openBitId}
          onPress={() => navigation.navigate('Bit', { bitId: id, ...found })}
          onLongPress={() => toggle(id)}
        />
      );
    },
    [navigation, openBitId, selected, toggle],
  );

  return (
    <Screen ground="list">
      <BitBrowser
        ref={browser}
        testIDPrefix="library"
        filter={filter}
        onFilterChange={setFilter}
        renderRow={renderRow}
        otherHits={transcriptHits && !selected && <TranscriptHits hits={transcriptHits} />}
        renderHeader={(count) => (
          <>
            <LibraryHeader
              count={count}
              filter={filter}
              selection={selection}
              onNew={newBit}
              onImport={openImport}
              onShowKeys={showKeys}
            />
            <ImportBanner />
          </>
        )}
        empty={
          <EmptyState
            icon="create-outline"
            title={t('empty.title')}
            body={t('empty.body')}
            action={{ label: t('newBit'), icon: 'add', testID: 'empty-new', onPress: newBit }}
            secondAction={{
              label: t('importing:title'),
              testID: 'empty-import',
              onPress: openImport,
            }}
          />
        }
      />
      <SyncNotices />
      {selectedIds && <SelectionBar bitIds={selectedIds} onDeleted={stop} />}
      <CaptureBar onSaved={onCaptured} hidden={selected !== null} />
      {showingKeys && <KeysSheet onClose={() => setShowingKeys(false)} />}
    </Screen>
  );
}
