import type { AltSpan } from '@notebook/domain/records/version';
import { activeText, withAlternate, withoutAlternate } from '@notebook/domain/writing/alternates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ReadingRow } from '@/components/ui/ReadingRow';
import { useWriting } from '@/hooks/useBitSession';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';
import { useBitTrackRecordsQuery } from '@/stores/editorApi';
import { SPACE } from '@/theme';
import { AlternateRow } from './AlternateRow';
import type { PageCommand } from './page/protocol';

interface AlternatesSheetProps {
  session: BitSession;
  bit: BitOutline;
  /** Null lists the version's phrases, to choose one. */
  spanId: string | null;
  onChoosePhrase: (spanId: string) => void;
  run: (command: PageCommand) => void;
  onClose: () => void;
}

export function AlternatesSheet(props: AlternatesSheetProps) {
  const { session, bit, spanId, onChoosePhrase, run, onClose } = props;
  const { t } = useTranslation('editor');
  const { newId } = useServices();
  const toast = useToast();
  const { data: records } = useBitTrackRecordsQuery(session.bitId);
  const { spans } = useWriting(session, bit.shown.id);
  const [addedId, setAddedId] = useState<string>();
  const { pageKey } = bit;
  const span = spans.find(({ id }) => id === spanId);
  const put = (changed: AltSpan) => run({ name: 'putSpan', pageKey, span: changed });

  if (!span) {
    return (
      <Sheet
        open
        flush
        onClose={onClose}
        title={t('alternates.title')}
        subtitle={t('alternates.how')}
      >
        {spans.map((phrase) => (
          <ReadingRow key={phrase.id} testID="phrase-row" onPress={() => onChoosePhrase(phrase.id)}>
            <View style={styles.phrase}>
              <View style={styles.fill}>
                <AppText variant="rowTitle" numberOfLines={2}>
                  {activeText(phrase) || t('alternates.empty')}
                </AppText>
                <AppText variant="figures" tone={phrase.detached ? 'caution' : 'quiet'}>
                  {t(phrase.detached ? 'alternates.countDetached' : 'alternates.count', {
                    count: phrase.alternates.length,
                  })}
                </AppText>
              </View>
              <Icon name="chevron-forward" size={18} tone="quiet" />
            </View>
          </ReadingRow>
        ))}
      </Sheet>
    );
  }

  const add = () => {
    const id = newId();
    setAddedId(id);
    put(withAlternate(span, { id, text: '' }));
  };

  const remove = (index: number) => {
    const removed = span.alternates[index];
    if (!removed) return;
    put(withoutAlternate(span, removed.id));
    function restore() {
      const now = session.writing(bit.shown.id).spans.find(({ id }) => id === spanId);
      if (!now || !removed || now.alternates.some(({ id }) => id === removed.id)) return;
      const alternates = [...now.alternates];
      alternates.splice(index, 0, removed);
      const wasActive = span?.activeAlternateId === removed.id;
      put({ ...now, alternates, ...(wasActive && { activeAlternateId: removed.id }) });
    }
    toast({ message: t('alternates.removed'), onUndo: restore });
  };

  const unmark = () => {
    run({ name: 'unmark', pageKey, spanId: span.id });
    onClose();
    toast({ message: t('alternates.unmarked'), onUndo: () => put(span) });
  };

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('alternates.title')}
      subtitle={t('alternates.explained')}
      testID="alternates-sheet"
      footer={
        <View style={styles.actions}>
          <Button
            variant="quiet"
            tone="bad"
            label={t('alternates.unmark')}
            testID="phrase-unmark"
            onPress={unmark}
          />
          <Button icon="add" label={t('alternates.add')} testID="alternate-add" onPress={add} />
        </View>
      }
    >
      {span.detached && (
        <Notice
          tone="caution"
          message={t('alternates.detached')}
          action={{
            label: t('alternates.putBack'),
            testID: 'phrase-put-back',
            onPress: () => put({ ...span, detached: false }),
          }}
        />
      )}
      <View role="radiogroup" aria-label={t('alternates.title')} style={styles.rows}>
        {span.alternates.map((alternate, index) => (
          <AlternateRow
            key={alternate.id}
            alternate={alternate}
            number={index + 1}
            isActive={alternate.id === span.activeAlternateId}
            record={records?.[alternate.id]}
            autoFocus={alternate.id === addedId}
            onChoose={() => put({ ...span, activeAlternateId: alternate.id })}
            onReword={(text) => put(withAlternate(span, { id: alternate.id, text }))}
            onRemove={span.alternates.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: 2 },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rows: { gap: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
