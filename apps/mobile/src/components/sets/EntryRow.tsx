import type { TimedEntry } from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import { createContext, memo, useContext, type KeyboardEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '@/components/ui/AppText';
import { FLAT } from '@/components/ui/flat';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { i18n } from '@/i18n';
import { SPACE, useStyles, type Theme } from '@/theme';
import { Block } from './drag/Block';
import type { DragController } from './drag/dragController';
import { Draggable } from './drag/Draggable';
import { EntryFacts } from './EntryFacts';
import { bitName, type AnyEntry } from './setText';
import type { SetActions } from './useSetActions';

const t = i18n.getFixedT(null, 'sets');

export const rowCommands = () =>
  (['moveUp', 'moveDown', 'remove'] as const).map((name) => ({ name, label: t(`entry.${name}`) }));

export interface RowHost {
  /** For screen readers. */
  commands: ReturnType<typeof rowCommands>;
  /** With large text on a phone, a start time takes a line of its own. */
  startsAbove: boolean;
  actions: SetActions;
  controller: DragController;
  open(entryId: string): void;
  /** Keeps each row's view, for handing on the keyboard's focus. */
  attach(entryId: string, view: View | null): void;
  /** Call it just before an entry leaves its list. */
  passFocus(entryId: string): void;
}

interface EntryRowProps {
  entry: AnyEntry;
  host: RowHost;
  benched: boolean;
  /** This follows a drag, while `entry` waits for the drop. */
  timeRunsOut: boolean;
  shift: number | undefined;
  /** Being dragged, or just added. */
  lit: boolean;
}

function Row({ entry, host, benched, timeRunsOut, shift, lit }: EntryRowProps) {
  const styles = useStyles(makeStyles);
  const { actions, controller, startsAbove } = host;
  const title = bitName(entry.label);
  const commands = {
    moveUp: () => actions.step(entry, -1),
    moveDown: () => actions.step(entry, 1),
    remove: () => actions.remove(entry),
  };

  function onKeyDown(event: KeyboardEvent) {
    if (event.altKey && event.key === 'ArrowUp') commands.moveUp();
    else if (event.altKey && event.key === 'ArrowDown') commands.moveDown();
    else if ((event.key === 'Delete' || event.key === 'Backspace') && !event.repeat) {
      host.passFocus(entry.id);
      commands.remove();
    } else return;
    event.preventDefault();
  }

  return (
    <Block id={entry.id} controller={controller} shift={shift} role="listitem">
      <Draggable
        controller={controller}
        cargo={{ entry, label: title, onDrop: (place) => actions.move(entry, place) }}
        onSwipedAway={commands.remove}
      >
        <View
          {...FLAT}
          testID={benched ? 'bench-entry' : 'set-entry'}
          style={[styles.row, timeRunsOut && styles.late, lit && styles.lit]}
        >
          <Press
            ref={(view) => host.attach(entry.id, view)}
            onPress={() => host.open(entry.id)}
            accessibilityActions={host.commands}
            onAccessibilityAction={({ nativeEvent }) =>
              commands[nativeEvent.actionName as keyof typeof commands]()
            }
            {...{ onKeyDown, 'aria-keyshortcuts': 'Alt+ArrowUp Alt+ArrowDown Delete' }}
            outerStyle={styles.grows}
            style={[styles.content, !startsAbove && styles.beside]}
          >
            <View style={styles.start}>
              <StartTime entryId={entry.id} />
              {timeRunsOut && (
                <AppText variant="tabLabel" tone="bad">
                  {t('entry.timeRunsOut')}
                </AppText>
              )}
            </View>
            <View style={styles.text}>
              <AppText variant="rowTitle" tone={benched ? 'second' : 'main'} numberOfLines={2}>
                {title}
              </AppText>
              <EntryFacts entry={entry} />
            </View>
          </Press>
          <IconButton
            icon={benched ? 'arrow-up-circle-outline' : 'cut-outline'}
            label={t(benched ? 'entry.fromBenchNamed' : 'entry.toBenchNamed', { title })}
            testID={benched ? 'entry-put-back' : 'entry-bench'}
            onPress={() => {
              host.passFocus(entry.id);
              (benched ? actions.putBack : actions.bench)(entry);
            }}
          />
        </View>
      </Draggable>
    </Block>
  );
}

/** The running order by id, as it would be after the drag under way. */
export const TimingContext = createContext<ReadonlyMap<string, TimedEntry>>(new Map());

/** One edit can move every start time, so they are redrawn without their rows. */
function StartTime({ entryId }: { entryId: string }) {
  const timed = useContext(TimingContext).get(entryId);
  return (
    timed && (
      <AppText variant="time" tone={timed.timeRunsOut ? 'bad' : 'accent'}>
        {clockText(timed.startSec)}
      </AppText>
    )
  );
}

const UNTIMED = { startSec: 0, timeRunsOut: false };

/** Every edit makes all entries anew, so they are compared by their fields. */
export const EntryRow = memo(
  Row,
  ({ entry: before, ...was }, { entry: after, ...is }) =>
    shallowEqual(was, is) && shallowEqual({ ...before, ...UNTIMED }, { ...after, ...UNTIMED }),
);

const makeStyles = ({ colors, accent, tones }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingEnd: SPACE.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    late: { backgroundColor: tones.bad.highlight },
    lit: { backgroundColor: accent.highlight },
    grows: { flex: 1 },
    content: {
      paddingVertical: 10,
      paddingStart: SPACE.gutter,
    },
    beside: { flexDirection: 'row', gap: SPACE.sm },
    start: { minWidth: 52, gap: 6, paddingTop: 2 },
    text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  });
