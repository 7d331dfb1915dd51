import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { DrawingPanel } from '@/components/drawing/DrawingPanel';
import { DrawingSheet } from '@/components/drawing/DrawingSheet';
import { useDrawingBeside } from '@/components/drawing/useDrawingBeside';
import { AddToSetSheet } from '@/components/sets/AddToSetSheet';
import { SpokenNotice } from '@/components/transcripts/SpokenNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/hooks/useServices';
import { useTextScale } from '@/hooks/useTextScale';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';
import { SPACE, useStyles, type Theme } from '@/theme';
import { AlternatesSheet } from './AlternatesSheet';
import { BitButtons, BitMenu } from './BitActions';
import { BitBody } from './BitBody';
import { BitDetailsForm } from './BitDetailsForm';
import { BitSummary } from './BitSummary';
import { CallbackPicker } from './CallbackPicker';
import { CompareSheet } from './CompareSheet';
import { LengthBar } from './LengthBar';
import { placeOfHit, type HiddenPlace } from './placeOfHit';
import { SaveFailureNotice } from './SaveFailureNotice';
import { TitleField } from './TitleField';
import { Toolbar } from './Toolbar';
import { useBodyPage } from './useBodyPage';
import { VersionBar } from './VersionBar';
import { VersionMenu } from './VersionMenu';

/** From this window width, a full line of text fits between the Library's list and the details. */
const DETAILS_BESIDE_FROM_PT = 1_260;
const DETAILS_WIDTH_PT = 304;
const LEAST_HEIGHT_PT = 480;
const WORDS_HEIGHT_PT = 160;

type OpenSheet =
  HiddenPlace | { name: 'menu' | 'versions' | 'compare' | 'callback' | 'addToSet' | 'drawing' };

interface BitEditorProps {
  session: BitSession;
  bit: BitOutline;
  /** The search that opened it, or empty. */
  query: string;
}

export function BitEditor({ session, bit, query }: BitEditorProps) {
  const { t } = useTranslation(['editor', 'common', 'drawing']);
  const styles = useStyles(makeStyles);
  const { newId } = useServices();
  const wide = useIsWide();
  const drawing = useDrawingBeside(session, bit.shown.id);
  const textScale = useTextScale();
  const detailsBeside =
    useWindowDimensions().width / textScale >= DETAILS_BESIDE_FROM_PT && !drawing.isBeside;
  const [sheet, setSheet] = useState<OpenSheet | undefined>(() =>
    placeOfHit(query, bit.details, session.writing(bit.shown.id)),
  );
  const { caret, run, wiring } = useBodyPage(!session.exists());
  const isKeyboardUp = useIsKeyboardUp();
  // Above a phone's keyboard there is room for the words or for the rest, not for both.
  const onlyWords = !wide && isKeyboardUp && caret.focused;

  // The words are what was asked for, so they are drawn before whatever stands beside them.
  const isSideDue = useDeferredValue(true, false);

  const close = useCallback(() => setSheet(undefined), []);
  const showAlternates = useCallback(
    (spanId: string | null) => setSheet({ name: 'alternates', spanId }),
    [],
  );
  function open(next: OpenSheet) {
    run({ name: 'blur' });
    setSheet(next);
  }
  const addToSet = () => void session.settle().then(() => open({ name: 'addToSet' }));

  const details = (
    <BitDetailsForm
      session={session}
      bit={bit}
      onAddToSet={addToSet}
      onChooseSetup={() => open({ name: 'callback' })}
      onLeave={close}
    />
  );

  return (
    <Screen testID="bit-editor" leastHeight={onlyWords ? WORDS_HEIGHT_PT : LEAST_HEIGHT_PT}>
      <View style={styles.columns}>
        <View style={[styles.fill, drawing.isBeside && styles.besideDrawing]}>
          <PushedHeader
            spokenTitle={bit.details.title || t('common:untitledBit')}
            title={onlyWords ? t('versions.spoken', bit.shown) : undefined}
          >
            {wide && (
              <IconButton
                icon="brush-outline"
                label={t('drawing:title')}
                aria-expanded={drawing.isBeside}
                variant={drawing.isBeside ? 'filled' : 'plain'}
                testID="drawing-open"
                onPress={drawing.toggle}
              />
            )}
            {onlyWords ? (
              <Button
                variant="quiet"
                label={t('common:done')}
                onPress={() => run({ name: 'blur' })}
              />
            ) : (
              <BitButtons
                session={session}
                onAddToSet={addToSet}
                onMenu={() => open({ name: 'menu' })}
              />
            )}
          </PushedHeader>
          <SaveFailureNotice bitId={session.bitId} />
          {!onlyWords && <SpokenNotice bitId={session.bitId} />}
          <View style={[styles.heading, onlyWords && styles.hidden]}>
            <TitleField
              title={bit.details.title}
              onChange={(title) => session.editBit({ title })}
              onDone={() => run({ name: 'focus' })}
            />
            {!detailsBeside && (
              <BitSummary
                bitId={session.bitId}
                details={bit.details}
                onPress={() => open({ name: 'details' })}
              />
            )}
            <VersionBar session={session} bit={bit} onMenu={() => open({ name: 'versions' })} />
          </View>
          <View style={styles.paper}>
            <BitBody
              {...wiring}
              session={session}
              pageKey={bit.pageKey}
              query={query}
              onAlternates={showAlternates}
            />
            <LengthBar key={bit.shown.id} session={session} version={bit.shown} />
          </View>
          <Toolbar
            caret={caret}
            run={run}
            onAlternates={() => run({ name: 'alternates', spanId: newId(), alternateId: newId() })}
          />
        </View>
        {drawing.isBeside && (
          <View style={styles.fill}>
            {isSideDue && (
              <DrawingPanel key={bit.shown.id} session={session} versionId={bit.shown.id} />
            )}
          </View>
        )}
        {detailsBeside && (
          <ScrollView
            role="region"
            nestedScrollEnabled
            aria-label={t('details.title')}
            keyboardShouldPersistTaps="handled"
            style={[styles.side, { width: DETAILS_WIDTH_PT * textScale }]}
            contentContainerStyle={styles.sideContent}
          >
            {isSideDue && details}
          </ScrollView>
        )}
      </View>
      <Sheet
        open={sheet?.name === 'details' && !detailsBeside}
        onClose={close}
        title={t('details.title')}
      >
        {details}
      </Sheet>
      <BitMenu
        session={session}
        open={sheet?.name === 'menu'}
        onClose={close}
        onShowDrawing={!wide && drawing.hasInk ? () => open({ name: 'drawing' }) : undefined}
      />
      <VersionMenu
        session={session}
        bit={bit}
        open={sheet?.name === 'versions'}
        onClose={close}
        onCompare={() => open({ name: 'compare' })}
      />
      {sheet?.name === 'alternates' && (
        <AlternatesSheet
          session={session}
          bit={bit}
          spanId={sheet.spanId}
          onChoosePhrase={showAlternates}
          run={run}
          onClose={close}
        />
      )}
      {sheet?.name === 'compare' && <CompareSheet session={session} bit={bit} onClose={close} />}
      {sheet?.name === 'drawing' && (
        <DrawingSheet session={session} versionId={bit.shown.id} onClose={close} />
      )}
      {sheet?.name === 'callback' && <CallbackPicker session={session} onClose={close} />}
      {sheet?.name === 'addToSet' && (
        <AddToSetSheet open bitIds={[session.bitId]} onClose={close} />
      )}
    </Screen>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    // On the narrowest tablet, this keeps both the header and the drawing tools on one line.
    besideDrawing: { minWidth: 366 },
    columns: { flex: 1, flexDirection: 'row' },
    heading: { gap: SPACE.xs, zIndex: 1 },
    hidden: { display: 'none' },
    paper: {
      flex: 1,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.listPage,
    },
    side: {
      flexGrow: 0,
      borderStartWidth: 1,
      borderStartColor: colors.outline,
    },
    sideContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl },
  });
