import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TvButton } from '@/components/tv/TvButton';
import { TvLibrary } from '@/components/tv/TvLibrary';
import type { Place } from '@/components/tv/TvList';
import { TvRecordings } from '@/components/tv/TvRecordings';
import { TvSets } from '@/components/tv/TvSets';
import { TvSync } from '@/components/tv/TvSync';
import { useTvUnit } from '@/components/tv/TvText';
import { useArrowKeys, useBackKey } from '@/components/tv/useRemote';
import { SPACE, ThemeProvider, useTheme } from '@/theme';

const ROOT_ID = 'tv';
const TABS = { library: TvLibrary, sets: TvSets, recordings: TvRecordings, sync: TvSync };
type TabName = keyof typeof TABS;
/** A TV may crop a twentieth of the picture at each edge. */
const MARGIN_PT = { side: 48, top: 27 };

function Tv() {
  const { t } = useTranslation('tv');
  const { colors } = useTheme();
  const unit = useTvUnit();
  const [tab, setTab] = useState<TabName>('library');
  const [place, setPlace] = useState<Place>({ page: 0 });
  useArrowKeys(ROOT_ID);
  useBackKey(!!place.isOpen, () => setPlace({ ...place, isOpen: false }));

  function choose(name: TabName) {
    setTab(name);
    setPlace({ page: 0 });
  }

  const Tab = TABS[tab];
  const page = {
    gap: SPACE.md * unit,
    paddingHorizontal: MARGIN_PT.side * unit,
    paddingVertical: MARGIN_PT.top * unit,
    backgroundColor: colors.page,
  };
  return (
    <View id={ROOT_ID} style={[styles.fill, page]}>
      {!place.isOpen && (
        <View role="navigation" style={styles.tabs}>
          {(Object.keys(TABS) as TabName[]).map((name) => (
            <TvButton
              key={name}
              label={t(`tabs.${name}`)}
              current={name === tab}
              first={name === tab && place.rowId === undefined}
              onPress={() => choose(name)}
            />
          ))}
        </View>
      )}
      <Tab place={place} onMove={setPlace} />
    </View>
  );
}

/** The ten-foot layout: for reading and watching, by arrow keys, OK and Back. */
export function TvScreen() {
  return (
    <ThemeProvider scheme="dark">
      <Tv />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
