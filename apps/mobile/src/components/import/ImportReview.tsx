import { isTooLong } from '@notebook/domain/importing/review';
import type { Piece, SplitRules } from '@notebook/domain/importing/split';
import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PromptSheet } from '@/components/common/PromptSheet';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { ChipGroup } from '@/components/library/ChipGroup';
import { LabelFinder } from '@/components/library/LabelFinder';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { failureCause, useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import type { Proposal } from '@/services/importing/proposal';
import { saveImport } from '@/services/importing/saveImport';
import { READING_WIDTH_PT, SPACE } from '@/theme';
import { PagePhotos } from './PagePhotos';
import { PieceRow } from './PieceRow';
import { problemText } from './problemText';
import { RulesSheet } from './RulesSheet';
import { SplitSheet } from './SplitSheet';
import { useLongWork } from './useLongWork';
import { useKnownPieces, useReview } from './useReview';
import { WorkProgress } from './WorkProgress';

interface ImportReviewProps extends Proposal {
  onBack: () => void;
  onSaved: () => void;
}

const keyOf = ({ key }: Piece) => key;

export function ImportReview({ material, firstPieces, onBack, onSaved }: ImportReviewProps) {
  const { t } = useTranslation('importing');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { share, run, cancel } = useLongWork();
  const resplitting = useLongWork();
  const { pieces, rules, edits, splitAgain, isEdited } = useReview(material.texts, firstPieces);
  const { known, error } = useKnownPieces(pieces);
  const [labelNames, setLabelNames] = useState<string[]>([]);
  const [sheet, setSheet] = useState<'rules' | 'label' | null>(null);
  const [splitting, setSplitting] = useState<Piece>();
  const [retitling, setRetitling] = useState<Piece>();
  const count = pieces.length;
  const tooLongNumber = pieces.findIndex(isTooLong) + 1;
  const isSaving = share !== null;

  async function changeRules(next: SplitRules) {
    const question = {
      title: t('rules.resetTitle'),
      message: t('rules.resetMessage'),
      confirmLabel: t('rules.reset'),
    };
    if (isEdited && !(await confirm(question))) return;
    await resplitting.run((progress) => splitAgain(next, progress));
  }

  async function save() {
    const reviewed = { ...material, pieces, labelNames };
    const outcome = await attempt(() =>
      run((progress) => notebook.write((tx) => saveImport(tx, reviewed, progress))),
    );
    if (outcome.ok && outcome.value) onSaved();
  }

  const tools = (
    <View style={styles.tools}>
      <PagePhotos uris={material.photoUris ?? []} />
      {material.skipped?.map((problem, index) => (
        <Notice key={index} tone="bad" message={problemText(problem)} />
      ))}
      {error !== undefined && <Notice tone="bad" message={failureCause(error)} />}
      <ChipGroup>
        <Chip testID="import-rules" label={t('review.breaks')} onPress={() => setSheet('rules')} />
        <Chip
          testID="import-titles"
          label={t('review.acceptAll')}
          onPress={edits.acceptAllTitles}
        />
        <Chip testID="import-label" label={t('review.label')} onPress={() => setSheet('label')} />
        {labelNames.map((name) => (
          <Chip
            key={name}
            icon="pricetag-outline"
            trailingIcon="close"
            label={name}
            aria-label={t('review.removeLabel', { name })}
            onPress={() => setLabelNames(labelNames.filter((other) => other !== name))}
          />
        ))}
      </ChipGroup>
      {known.size > 0 && (
        <Notice
          tone="caution"
          message={t('review.known', { count: known.size })}
          action={{ label: t('review.removeKnown'), onPress: () => edits.removeAll(known) }}
        />
      )}
      {count === 0 && <Notice tone="neutral" message={t('review.none')} />}
    </View>
  );

  return (
    <Screen ground="list">
      <View style={styles.column}>
        <PushedHeader title={t('review.title')} onBack={onBack}>
          <IconButton
            icon="arrow-undo"
            variant="chip"
            testID="review-undo"
            label={t('review.undo')}
            disabled={!isEdited || isSaving}
            onPress={edits.undo}
          />
        </PushedHeader>
        <View style={[styles.list, isSaving && styles.saving]}>
          <FlashList
            data={pieces}
            keyExtractor={keyOf}
            ListHeaderComponent={tools}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item, index }) => (
              <PieceRow
                piece={item}
                number={index + 1}
                known={known.has(item)}
                edits={edits}
                onSplit={setSplitting}
                onRetitle={setRetitling}
              />
            )}
          />
        </View>
        <View style={styles.footer}>
          {tooLongNumber > 0 && (
            <Notice
              tone="bad"
              message={t('review.tooLong', {
                number: tooLongNumber,
                limit: BODY_MAX_CHARS.toLocaleString(),
              })}
            />
          )}
          {isSaving ? (
            <WorkProgress label={t('review.saving')} share={share} onCancel={cancel} />
          ) : (
            <Button
              variant="main"
              testID="import-save"
              label={t('review.save', { count })}
              disabled={count === 0 || tooLongNumber > 0}
              onPress={save}
            />
          )}
        </View>
      </View>
      {sheet === 'rules' && (
        <RulesSheet
          rules={rules}
          count={count}
          share={resplitting.share}
          onChange={changeRules}
          onCancel={resplitting.cancel}
          onClose={() => {
            resplitting.cancel();
            setSheet(null);
          }}
        />
      )}
      <Sheet open={sheet === 'label'} title={t('review.label')} onClose={() => setSheet(null)}>
        <LabelFinder
          eager
          exceptIds={[]}
          onPick={({ name }) => {
            setLabelNames([...new Set([...labelNames, name])]);
            setSheet(null);
          }}
        />
      </Sheet>
      {splitting && (
        <SplitSheet
          body={splitting.body}
          onSplit={(at) => edits.split(splitting.key, at)}
          onClose={() => setSplitting(undefined)}
        />
      )}
      {retitling && (
        <PromptSheet
          open
          title={t('piece.titleLabel')}
          label={t('piece.titleLabel')}
          initialValue={retitling.title}
          onSubmit={(title) => edits.retitle(retitling.key, title)}
          onClose={() => setRetitling(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH_PT, alignSelf: 'center' },
  list: { flex: 1 },
  saving: { opacity: 0.5, pointerEvents: 'none' },
  tools: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
