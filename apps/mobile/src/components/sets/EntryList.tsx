import { positionOf } from '@notebook/domain/sets/arrange';
import { totalSeconds, type Timeline } from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import { memo, useDeferredValue, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsWide } from '@/hooks/useIsWide';
import { useRowLimit } from '@/hooks/useRowLimit';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { SPACE, useStyles, type Theme } from '@/theme';
import { Block } from './drag/Block';
import type { Drag, DragController } from './drag/dragController';
import { BENCH_HEAD, HEAD, TAIL } from './drag/geometry';
import { EntryRow, rowCommands, TimingContext, type RowHost } from './EntryRow';
import type { AnyEntry } from './setText';
import type { SetActions } from './useSetActions';

interface EntryListProps {
  timeline: Timeline;
  /** The set as it would be after the drag under way. */
  preview: Timeline;
  drag: Drag | null;
  litId: string | null;
  actions: SetActions;
  controller: DragController;
  notices: ReactNode;
  onOpen: (entryId: string) => void;
  onAddSlot: () => void;
}

/**
 * Not virtualised: a set is short, and drags, focus order and screen readers all need its rows in
 * place. Rows are drawn at low priority instead, so the total never waits for them.
 */
export function EntryList(props: EntryListProps) {
  const { controller } = props;
  const deferred = useDeferredValue(props);
  return (
    <View
      ref={(view) => controller.attachViewport(view)}
      collapsable={false}
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => controller.setViewportHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        ref={(view) => controller.attachScroller(view)}
        testID="set-entries"
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => controller.setScroll(nativeEvent.contentOffset.y)}
        onContentSizeChange={controller.setContentHeight}
      >
        <Column {...deferred} />
      </ScrollView>
    </View>
  );
}

const Column = memo(function Column(props: EntryListProps) {
  const { timeline, preview, drag, litId, actions, controller, onOpen } = props;
  const { entries, bench } = timeline;
  const rowLimit = useRowLimit(entries.length + bench.length);
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  const wide = useIsWide();
  const startsAbove = useIsTextLarge() && !wide;
  const drawn = useRef({ timeline, views: new Map<string, View>() });

  useLayoutEffect(() => {
    drawn.current.timeline = timeline;
    const idsOf = (list: AnyEntry[]) => list.map(({ id }) => id);
    controller.setOrder(idsOf(timeline.entries), idsOf(timeline.bench));
  }, [controller, timeline]);

  const host = useMemo(
    (): RowHost => ({
      commands: rowCommands(),
      startsAbove,
      actions,
      controller,
      open: onOpen,
      attach(entryId, view) {
        if (view) drawn.current.views.set(entryId, view);
        else drawn.current.views.delete(entryId);
      },
      passFocus(entryId) {
        const { timeline: shown, views } = drawn.current;
        const { list, index } = positionOf(shown, entryId);
        const neighbour = shown[list][index + 1] ?? shown[list][index - 1];
        if (neighbour) views.get(neighbour.id)?.focus();
      },
    }),
    [actions, controller, onOpen, startsAbove],
  );

  const previewed = useMemo(
    () => new Map(preview.entries.map((entry) => [entry.id, entry])),
    [preview],
  );
  const shiftOf = (id: string) => (drag ? (drag.shifts.get(id) ?? 0) : undefined);
  const block = (id: string) => ({ id, controller, shift: shiftOf(id) });
  const rows = (list: AnyEntry[], label: string) =>
    list.length > 0 && (
      <View role="list" aria-label={label}>
        <TimingContext value={previewed}>
          {list.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              host={host}
              benched={entry.startSec === undefined}
              timeRunsOut={previewed.get(entry.id)?.timeRunsOut ?? false}
              shift={shiftOf(entry.id)}
              lit={entry.id === (drag?.cargo.entry.id ?? litId)}
            />
          ))}
        </TimingContext>
      </View>
    );

  return (
    <View style={styles.column}>
      <Block {...block(HEAD)}>{props.notices}</Block>
      {rows(entries.slice(0, rowLimit), t('editor.runningOrder'))}
      <Block {...block(TAIL)}>
        {entries.length === 0 && (
          <View style={styles.empty}>
            <AppText variant="sheetTitle" style={styles.centred}>
              {t('editor.emptyTitle')}
            </AppText>
            <AppText tone="second" style={styles.centred}>
              {t(wide ? 'editor.emptyWide' : 'editor.emptyPhone')}
            </AppText>
          </View>
        )}
        <Button
          variant="quiet"
          icon="people-outline"
          label={t('editor.addSlot')}
          testID="set-add-slot"
          onPress={props.onAddSlot}
          style={styles.addSlot}
        />
      </Block>
      <Block {...block(BENCH_HEAD)}>
        {entries.length + bench.length > 0 && (
          <View testID="set-bench" style={styles.benchHead}>
            <View style={styles.benchTitle}>
              <AppText role="heading" aria-level={2} variant="eyebrow" tone="second">
                {t('editor.bench')}
              </AppText>
              {bench.length > 0 && (
                <AppText variant="tag" tone="second">
                  {clockText(totalSeconds(bench))}
                </AppText>
              )}
            </View>
            <AppText variant="help" tone="quiet">
              {t('editor.benchHint')}
            </AppText>
          </View>
        )}
      </Block>
      {rows(bench.slice(0, Math.max(0, rowLimit - entries.length)), t('editor.bench'))}
    </View>
  );
});

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Room for the gap that a bit from the picker opens.
    column: { paddingBottom: 72 },
    empty: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl, paddingTop: SPACE.xxl * 2 },
    centred: { maxWidth: 320, textAlign: 'center' },
    addSlot: { alignSelf: 'center', marginVertical: SPACE.md },
    benchHead: {
      gap: 2,
      paddingVertical: SPACE.md,
      paddingHorizontal: SPACE.gutter,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.page,
    },
    benchTitle: { flexDirection: 'row', justifyContent: 'space-between' },
  });
