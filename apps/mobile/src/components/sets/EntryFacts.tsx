import { lengthText } from '@notebook/domain/sets/paper';
import { isBit } from '@notebook/domain/sets/timeline';
import { StyleSheet, View } from 'react-native';
import { TrackRecordText } from '@/components/common/TrackRecordText';
import { DoneThereTag } from '@/components/shows/SetVenue';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/theme';
import { notesOf, versionText, type AnyEntry } from './setText';

/** An entry's length, version and track record, then whatever deserves a second look. */
export function EntryFacts({ entry }: { entry: AnyEntry }) {
  return (
    <View style={styles.facts}>
      <AppText variant="tag" tone="second" numberOfLines={1} style={styles.figures}>
        {[lengthText(entry), versionText(entry)].filter(Boolean).join(' · ')}
      </AppText>
      {isBit(entry) && <TrackRecordText record={entry.bit.record} />}
      {isBit(entry) && <DoneThereTag bitId={entry.bitId} />}
      {notesOf(entry).map((note) => (
        <Tag key={note.label} {...note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    minHeight: 20,
  },
  figures: { flexShrink: 1 },
});
