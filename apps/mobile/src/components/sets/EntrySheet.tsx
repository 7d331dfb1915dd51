import { positionOf } from '@notebook/domain/sets/arrange';
import {
  hasOtherActive,
  isBit,
  type ResolvedBit,
  type Timeline,
} from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { StyledWords } from '@/components/common/StyledWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { failureCause } from '@/hooks/useAttempt';
import { useEntryWritingQuery } from '@/stores/setsApi';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { EntryFacts } from './EntryFacts';
import { bitName, type AnyEntry } from './setText';
import type { SetActions } from './useSetActions';

interface EntrySheetProps {
  entryId: string;
  timeline: Timeline;
  actions: SetActions;
  onEditSlot: () => void;
  onClose: () => void;
}

/** An entry's words, and a button for everything that a gesture can do to it. */
export function EntrySheet({ entryId, timeline, actions, onEditSlot, onClose }: EntrySheetProps) {
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const { list, index, count } = positionOf(timeline, entryId);
  const entry: AnyEntry | undefined = timeline[list][index];
  if (!entry) return null;
  const benched = list === 'bench';
  const closeAnd = (action: (entry: AnyEntry) => void) => () => {
    onClose();
    action(entry);
  };
  const edit = isBit(entry)
    ? closeAnd(() =>
        navigation.navigate('Bit', { bitId: entry.bitId, versionId: entry.version.id }),
      )
    : onEditSlot;

  const footer = (
    <>
      <View style={styles.line}>
        {(['opener', 'closer'] as const).map((role) => (
          <Chip
            key={role}
            label={t(`entry.${role}`)}
            selected={!!entry[role]}
            testID={`entry-${role}`}
            onPress={() => actions.giveRole(entry, entry[role] ? null : role)}
          />
        ))}
        <View style={styles.grows} />
        {/* Never disabled: a button that reached the end would drop the keyboard's focus. */}
        <IconButton
          icon="arrow-up"
          variant="chip"
          tone={index === 0 ? 'quiet' : 'main'}
          label={t('entry.moveUp')}
          testID="entry-up"
          onPress={() => actions.step(entry, -1)}
        />
        <IconButton
          icon="arrow-down"
          variant="chip"
          tone={index === count - 1 ? 'quiet' : 'main'}
          label={t('entry.moveDown')}
          testID="entry-down"
          onPress={() => actions.step(entry, 1)}
        />
      </View>
      <View style={styles.line}>
        <Button
          variant="neutral"
          tone="bad"
          label={t('entry.remove')}
          testID="entry-remove"
          onPress={closeAnd(actions.remove)}
          style={styles.grows}
        />
        <Button
          variant="neutral"
          label={t(benched ? 'entry.fromBench' : 'entry.toBench')}
          testID="entry-bench-or-back"
          onPress={closeAnd(benched ? actions.putBack : actions.bench)}
          style={styles.grows}
        />
        <Button
          label={t(isBit(entry) ? 'entry.edit' : 'entry.editSlot')}
          testID="entry-edit"
          onPress={edit}
          style={styles.grows}
        />
      </View>
    </>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={bitName(entry.title)}
      subtitle={
        entry.startSec === undefined
          ? t('entry.onBench')
          : t('entry.startsAt', { clock: clockText(entry.startSec), position: index + 1, count })
      }
      header={<EntryFacts entry={entry} />}
      footer={footer}
    >
      {isBit(entry) && <Words entry={entry} onSwitch={(id) => actions.switchVersion(entry, id)} />}
    </Sheet>
  );
}

function Words({ entry, onSwitch }: { entry: ResolvedBit; onSwitch: (versionId: string) => void }) {
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  const { data: writing, error } = useEntryWritingQuery(entry.version.id);
  const { active, versions } = entry.bit;
  const names = { own: entry.version.name, name: active.name };
  const toActive = { testID: 'entry-switch', onPress: () => onSwitch(active.id) };
  return (
    <>
      {versions.length > 1 && (
        <View role="radiogroup" aria-label={t('entry.versions')} style={styles.line}>
          {versions.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={id === active.id ? t('entry.activeVersion', { name }) : name}
              selected={id === entry.version.id}
              testID="entry-version"
              onPress={() => onSwitch(id)}
            />
          ))}
        </View>
      )}
      {entry.versionGone && (
        <Notice
          tone="caution"
          message={t('entry.versionGoneLong', names)}
          action={{ label: t('entry.keep'), ...toActive }}
        />
      )}
      {hasOtherActive(entry) && (
        <Notice
          tone="neutral"
          message={t('entry.otherActiveLong', names)}
          action={{ label: t('entry.switch'), ...toActive }}
        />
      )}
      {!!error && <Notice tone="bad" message={failureCause(error)} />}
      <View role="group" aria-label={bitName(entry.title)} style={styles.words} tabIndex={0}>
        <AppText variant="reading" selectable testID="entry-words">
          {writing && (writing.body ? <StyledWords writing={writing} /> : t('entry.noWords'))}
        </AppText>
      </View>
    </>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
    grows: { flexGrow: 1 },
    words: {
      minHeight: 96,
      padding: SPACE.lg,
      borderRadius: CORNER.card,
      backgroundColor: colors.inset,
    },
  });
