import { hasOtherActive } from '@notebook/domain/sets/timeline';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { SetVenueContext, SetVenueNotice, useVenueHistory } from '@/components/shows/SetVenue';
import { VenuePicker } from '@/components/shows/VenuePicker';
import { StageButtons } from '@/components/stage/StageButtons';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { failureCause } from '@/hooks/useAttempt';
import { useIsWide } from '@/hooks/useIsWide';
import { useTextScale } from '@/hooks/useTextScale';
import { useToastsAbove } from '@/hooks/useToastsAbove';
import { ALL_BITS } from '@/services/db/bitList';
import type { ShownSet } from '@/stores/setEditing';
import { SPACE, useStyles, type Theme } from '@/theme';
import { BitPicker, PickerSheet } from './BitPicker';
import { createDragController } from './drag/dragController';
import { DragGhost } from './drag/DragGhost';
import { useDrag } from './drag/useDrag';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { FitSheet } from './FitSheet';
import { SetMenu } from './SetMenu';
import { SetSummary } from './SetSummary';
import { SlotSheet } from './SlotSheet';
import { useSetActions } from './useSetActions';
import { useUndoKeys } from './useUndoKeys';

/** How long a row that was added or moved stays lit. */
const LIT_MS = 1_200;
/** Two of the footer's buttons fit across the smallest phone. */
const BUTTON_WIDTH_PT = 130;
const LEAST_HEIGHT_PT = 520;

type OpenSheet =
  | { name: 'picker' | 'fit' | 'menu' | 'venue' }
  | { name: 'entry'; entryId: string }
  | { name: 'slot'; entryId?: string };

interface SetEditorProps {
  shown: ShownSet;
  failure: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

export function SetEditor({ shown, failure, canUndo, canRedo }: SetEditorProps) {
  const { set, timeline } = shown;
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const wide = useIsWide();
  const half = { flexGrow: 1, flexBasis: BUTTON_WIDTH_PT * useTextScale() };
  const onFooterLayout = useToastsAbove();
  const [controller] = useState(createDragController);
  const { drag, preview } = useDrag(controller, shown);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // The menu stays mounted once it has been opened, since its dialogs outlast it.
  const [menuUsed, setMenuUsed] = useState(false);
  if (sheet?.name === 'menu' && !menuUsed) setMenuUsed(true);
  const [filter, setFilter] = useState(ALL_BITS);
  const [litId, setLitId] = useState<string | null>(null);
  const [versionsNoted, setVersionsNoted] = useState(false);

  // The set is what was asked for, so it is drawn before the library beside it.
  const pickerDue = useDeferredValue(true, false);

  const reveal = useCallback(
    (entryId: string) => {
      controller.reveal(entryId);
      setLitId(entryId);
    },
    [controller],
  );
  useEffect(() => {
    if (litId === null) return;
    const timer = setTimeout(() => setLitId(null), LIT_MS);
    return () => clearTimeout(timer);
  }, [litId]);
  useEffect(() => navigation.setOptions({ title: set.name }), [navigation, set.name]);

  const venue = useVenueHistory(set.venueId);
  const actions = useSetActions(set.id, reveal);
  useUndoKeys(actions.retrace);
  const openEntry = useCallback((entryId: string) => setSheet({ name: 'entry', entryId }), []);
  const close = () => setSheet(null);
  const otherActiveCount = timeline.entries.filter(hasOtherActive).length;
  const picker = { timeline, filter, onFilter: setFilter, onAdd: actions.addBit };
  const slot = [...set.entries, ...set.bench]
    .filter((entry) => entry.type === 'slot')
    .find(({ id }) => sheet?.name === 'slot' && id === sheet.entryId);

  return (
    <SetVenueContext value={venue}>
      <Screen ground="list" leastHeight={LEAST_HEIGHT_PT}>
        <View ref={(view) => controller.attachStage(view)} collapsable={false} style={styles.stage}>
          <View style={styles.set}>
            <PushedHeader title={set.name}>
              <IconButton
                icon="arrow-undo"
                label={t('editor.undo')}
                disabled={!canUndo}
                testID="set-undo"
                onPress={() => actions.retrace('undo')}
              />
              <IconButton
                icon="arrow-redo"
                label={t('editor.redo')}
                disabled={!canRedo}
                testID="set-redo"
                onPress={() => actions.retrace('redo')}
              />
              <IconButton
                icon="ellipsis-horizontal"
                variant="chip"
                label={t('editor.options')}
                testID="set-menu"
                onPress={() => setSheet({ name: 'menu' })}
              />
            </PushedHeader>
            <SetSummary
              timeline={preview}
              closerStartBySec={timeline.closerStartBySec}
              onTarget={actions.setTarget}
            />
            {failure !== null && (
              <Notice
                tone="bad"
                message={t('editor.saveFailed', { cause: failureCause(failure) })}
                testID="set-unsaved"
                style={styles.notice}
              />
            )}
            <EntryList
              {...{ timeline, preview, drag, litId, actions, controller }}
              onOpen={openEntry}
              onAddSlot={() => setSheet({ name: 'slot' })}
              notices={
                <>
                  <SetVenueNotice
                    timeline={timeline}
                    onChange={() => setSheet({ name: 'venue' })}
                    style={styles.notice}
                  />
                  {otherActiveCount > 0 && !versionsNoted && (
                    <Notice
                      tone="neutral"
                      message={t('editor.otherActive', { count: otherActiveCount })}
                      action={{
                        label: t('editor.switchAll'),
                        testID: 'set-switch-all',
                        onPress: actions.switchAll,
                      }}
                      onDismiss={() => setVersionsNoted(true)}
                      style={styles.notice}
                    />
                  )}
                </>
              }
            />
            <View style={styles.footer} onLayout={onFooterLayout}>
              <Button
                variant="neutral"
                icon="timer-outline"
                label={t('fit.title')}
                // It works from the stored set, which is behind the screen until a save succeeds.
                disabled={failure !== null}
                testID="set-fit"
                onPress={() => setSheet({ name: 'fit' })}
                style={!wide && half}
              />
              {!wide && (
                <Button
                  icon="add"
                  label={t('editor.add')}
                  testID="set-add"
                  onPress={() => setSheet({ name: 'picker' })}
                  style={half}
                />
              )}
              <StageButtons setId={set.id} unsaved={failure !== null} style={!wide && half} />
            </View>
          </View>
          {wide && (
            <View style={styles.picker}>
              {pickerDue && <BitPicker {...picker} controller={controller} />}
            </View>
          )}
          {drag && <DragGhost label={drag.cargo.label} controller={controller} />}
        </View>

        {sheet?.name === 'picker' && !wide && <PickerSheet {...picker} onClose={close} />}
        {sheet?.name === 'fit' && (
          <FitSheet
            setId={set.id}
            targetSec={set.targetSec}
            filter={filter}
            onApply={actions.applyFit}
            onClose={close}
          />
        )}
        {sheet?.name === 'entry' && (
          <EntrySheet
            entryId={sheet.entryId}
            timeline={timeline}
            actions={actions}
            onEditSlot={() => setSheet({ ...sheet, name: 'slot' })}
            onClose={close}
          />
        )}
        {sheet?.name === 'slot' && (
          <SlotSheet
            slot={slot}
            onSave={(name, seconds) =>
              slot ? actions.editSlot({ ...slot, name, seconds }) : actions.addSlot(name, seconds)
            }
            onClose={close}
          />
        )}
        {sheet?.name === 'venue' && (
          <VenuePicker venueId={set.venueId} onChange={actions.setVenue} onClose={close} />
        )}
        {menuUsed && (
          <SetMenu
            set={set}
            open={sheet?.name === 'menu'}
            onClose={close}
            onRename={actions.rename}
            onChooseVenue={() => setSheet({ name: 'venue' })}
            onDuplicated={(setId) => navigation.navigate('Set', { setId })}
            onDeleted={navigation.goBack}
            onSwitchAll={otherActiveCount > 0 ? actions.switchAll : undefined}
          />
        )}
      </Screen>
    </SetVenueContext>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stage: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    set: { flex: 1 },
    picker: {
      width: '42%',
      maxWidth: 460,
      borderStartWidth: 1,
      borderStartColor: colors.outline,
      backgroundColor: colors.page,
    },
    notice: { marginHorizontal: SPACE.gutter, marginVertical: SPACE.sm },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.gutter,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
    },
  });
