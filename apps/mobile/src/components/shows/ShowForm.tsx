import { hasRatedSetBits } from '@notebook/domain/shows/log';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LengthField } from '@/components/common/LengthField';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { RecordingList } from '@/components/recordings/RecordingList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useRowLimit } from '@/hooks/useRowLimit';
import { useSaveFields } from '@/hooks/useSaveFields';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { changeSetOfShow } from '@/services/shows/editShow';
import type { OpenShow } from '@/stores/showsApi';
import { SPACE } from '@/theme';
import { AddBitSheet } from './AddBitSheet';
import { DayInput } from './DayInput';
import { NotesField } from './NotesField';
import { PerformedRow } from './PerformedRow';
import { RecordPage } from './RecordPage';
import { SetChoiceSheet } from './SetChoiceSheet';
import { dayText, joined, showName } from './showText';
import { VenuePicker } from './VenuePicker';

interface ShowFormProps extends OpenShow {
  isNew: boolean;
}

/** Logging a show and looking back at it are the same form. Every change is saved as it is made. */
export function ShowForm({ show, venueName, isNew }: ShowFormProps) {
  const { t } = useTranslation(['shows', 'common']);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const confirm = useConfirm();
  const undoable = useUndoable();
  const [sheet, setSheet] = useState<'venue' | 'set' | 'bits' | null>(null);
  const close = () => setSheet(null);
  const change = useSaveFields('show', show.id);
  const rows = show.snapshot.slice(0, useRowLimit(show.snapshot.length));

  async function chooseSet(setId: string | null) {
    if (setId === show.setId) return;
    const question = {
      title: t('show.replaceTitle'),
      message: t('show.replaceBody'),
      confirmLabel: t('show.replace'),
      destructive: true,
    };
    if (hasRatedSetBits(show.snapshot) && !(await confirm(question))) return;
    await undoable(t('show.replaced'), () =>
      notebook.undoable((tx) => changeSetOfShow(tx, show.id, setId)),
    );
  }

  return (
    <RecordPage
      kind="show"
      id={show.id}
      name={joined(showName({ ...show, venueName }), dayText(show.date))}
      heading={isNew ? t('show.newTitle') : undefined}
    >
      <SettingsGroup>
        <SettingsRow
          icon="location-outline"
          label={t('venue.title')}
          value={venueName ?? t('venue.choose')}
          testID="show-venue"
          onPress={() => setSheet('venue')}
        />
        <SettingsRow
          icon="list"
          label={t('show.set')}
          value={show.setName || t('show.noSet')}
          testID="show-set"
          onPress={() => setSheet('set')}
        />
      </SettingsGroup>

      <View style={styles.pair}>
        <View style={styles.half}>
          <AppText variant="eyebrow" tone="second">
            {t('show.date')}
          </AppText>
          <DayInput
            label={t('show.date')}
            value={show.date}
            testID="show-date"
            onChange={(date) => change({ date })}
          />
        </View>
        <LengthField
          optional
          label={t('show.stageTime')}
          hint={t('show.stageTimeHint')}
          bareUnit="minutes"
          value={show.stageSec}
          testID="show-stage-time"
          onCommit={(stageSec) => change({ stageSec })}
          outerStyle={styles.half}
        />
      </View>

      <RecordingList ids={show.recordingIds} />

      <NotesField
        owner={{ kind: 'show', id: show.id }}
        stored={show.notes}
        placeholder={t('show.notesPlaceholder')}
      />

      <SettingsGroup
        title={t('bits.title')}
        footnote={t(show.snapshot.length > 0 ? 'bits.explained' : 'bits.none')}
      >
        {rows.map((performed) => (
          <PerformedRow key={performed.id} showId={show.id} performed={performed} />
        ))}
        <SettingsRow
          icon="add"
          label={t('bits.add')}
          trailing={null}
          testID="show-add-bit"
          onPress={() => setSheet('bits')}
        />
      </SettingsGroup>

      {isNew && <Button label={t('common:done')} testID="show-done" onPress={navigation.goBack} />}

      {sheet === 'venue' && (
        <VenuePicker
          venueId={show.venueId}
          onChange={(venueId) => change({ venueId })}
          onClose={close}
        />
      )}
      {sheet === 'set' && (
        <SetChoiceSheet chosenId={show.setId} onChoose={chooseSet} onClose={close} />
      )}
      {sheet === 'bits' && <AddBitSheet show={show} onClose={close} />}
    </RecordPage>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 6 },
});
