import { lengthText } from '@notebook/domain/sets/paper';
import { isBit } from '@notebook/domain/sets/timeline';
import { StyleSheet } from 'react-native';
import { FactsLine } from '@/components/common/FactsLine';
import { TrackRecordText } from '@/components/common/TrackRecordText';
import { DoneThereTag } from '@/components/shows/SetVenue';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { notesOf, versionText, type AnyEntry } from './setText';

/** An entry's length, version and track record, then whatever deserves a second look. */
export function EntryFacts({ entry }: { entry: AnyEntry }) {
  return (
    <FactsLine>
      <AppText variant="tag" tone="second" style={styles.figures}>
        {[lengthText(entry), versionText(entry)].filter(Boolean).join(' · ')}
      </AppText>
      {isBit(entry) && <TrackRecordText record={entry.bit.record} hideEmpty />}
      {isBit(entry) && <DoneThereTag bitId={entry.bitId} />}
      {notesOf(entry).map((note) => (
        <Tag key={note.label} {...note} />
      ))}
    </FactsLine>
  );
}

const styles = StyleSheet.create({ figures: { flexShrink: 1 } });
