import { canBeHashtag, completeTag, tagAtCaret } from '@notebook/domain/capture/hashtags';
import { suggestLabels } from '@notebook/domain/labels/labelName';
import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { failureCause } from '@/hooks/useAttempt';
import { useCaptureQueue } from '@/hooks/useCaptureQueue';
import { useAppDispatch, useServices } from '@/hooks/useServices';
import { useIsNarrow } from '@/hooks/useIsWide';
import { TYPED_DRAFT_KEY } from '@/services/material/capture';
import { captureFocused, selectCaptureFocusWanted } from '@/stores/captureSlice';
import { useLabelsQuery } from '@/stores/libraryApi';
import { CONTROL_HEIGHT_PT, SPACE, textSize, useStyles, type Theme } from '@/theme';
import { GROWING_PROPS, useGrowth } from './growingInput';

const SUGGESTIONS_MAX = 8;
/** About six lines, which leaves some of the list in sight above a keyboard. */
const FIELD_MAX_PT = 156;

interface CaptureBarProps {
  onSaved: (bitId: string) => void;
  /** It stays mounted, so that it keeps its text and goes on retrying. */
  hidden: boolean;
}

export const CaptureBar = memo(function CaptureBar({ onSaved, hidden }: CaptureBarProps) {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles(makeStyles);
  const isNarrow = useIsNarrow();
  const { drafts } = useServices();
  const dispatch = useAppDispatch();
  const { data: labels = [] } = useLabelsQuery();
  const { save, retry, failure } = useCaptureQueue();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(() => drafts.get(TYPED_DRAFT_KEY) ?? '');
  // Counted from the end, where typing leaves it unchanged: selection events can come late.
  const [afterCaret, setAfterCaret] = useState(0);
  const latestText = useRef(text);
  useGrowth(input, text);

  const focusWanted = useSelector(selectCaptureFocusWanted);
  const showing = useIsFocused();
  useEffect(() => {
    if (!focusWanted || !showing) return;
    input.current?.focus();
    dispatch(captureFocused());
  }, [dispatch, focusWanted, showing]);

  function type(next: string) {
    latestText.current = next;
    setText(next);
    if (next === '') drafts.remove(TYPED_DRAFT_KEY);
    else drafts.set(TYPED_DRAFT_KEY, next);
  }

  function submit() {
    const idea = latestText.current;
    input.current?.focus();
    if (idea.trim() === '' || idea.length > BODY_MAX_CHARS) return;
    // Emptied now, not when the write returns, which would wipe the next idea's first keys.
    void save(idea).then((bitId) => bitId && onSaved(bitId));
    type('');
    setAfterCaret(0);
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, ctrlKey, metaKey } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    submit();
  }

  const caret = Math.max(0, text.length - afterCaret);
  const tag = tagAtCaret(text, caret);
  const suggestions =
    tag === null ? [] : suggestLabels(labels, tag).filter(({ name }) => canBeHashtag(name));
  const tooLong = text.length > BODY_MAX_CHARS;

  function complete(name: string) {
    type(completeTag(text, caret, name));
    setAfterCaret(0);
    input.current?.focus();
  }

  return (
    <View style={[styles.bar, hidden && styles.hidden]}>
      {failure && (
        <>
          <Notice
            testID="capture-failure"
            tone="bad"
            message={t('capture.unsaved', {
              count: failure.captures.length,
              cause: failureCause(failure.error),
            })}
            action={{ label: t('common:retry'), onPress: retry }}
          />
          <ScrollView style={styles.unsaved}>
            <AppText selectable variant="preview">
              {failure.captures.map((capture) => capture.text).join('\n\n')}
            </AppText>
          </ScrollView>
        </>
      )}
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.slice(0, SUGGESTIONS_MAX).map(({ id, name, color }) => (
            <Chip
              key={id}
              testID="capture-suggestion"
              label={name}
              aria-label={t('labels.pick', { name })}
              color={color}
              onPress={() => complete(name)}
            />
          ))}
        </ScrollView>
      )}
      <Input
        ref={input}
        id="capture-input"
        testID="capture-input"
        multiline
        {...GROWING_PROPS}
        aria-label={t('capture.label')}
        placeholder={t(isNarrow ? 'capture.label' : 'capture.placeholder')}
        value={text}
        invalid={tooLong}
        onChangeText={type}
        onKeyPress={onKeyPress}
        onSelectionChange={({ nativeEvent }) =>
          setAfterCaret(Math.max(0, latestText.current.length - nativeEvent.selection.end))
        }
        style={styles.input}
        trailing={
          <IconButton
            testID="capture-save"
            icon="arrow-up"
            variant={text.trim() === '' ? 'chip' : 'filled'}
            label={t('capture.save')}
            onPress={submit}
            outerStyle={styles.save}
          />
        }
      />
      {tooLong && (
        <AppText role="alert" variant="help" tone="bad">
          {t('capture.tooLong', { max: BODY_MAX_CHARS })}
        </AppText>
      )}
    </View>
  );
});

const makeStyles = ({ colors, type }: Theme) =>
  StyleSheet.create({
    bar: {
      gap: SPACE.xs,
      paddingVertical: SPACE.sm + 2,
      paddingHorizontal: SPACE.gutter,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.page,
    },
    hidden: { display: 'none' },
    unsaved: { maxHeight: 80 },
    suggestions: { gap: 6 },
    input: {
      minHeight: CONTROL_HEIGHT_PT,
      maxHeight: FIELD_MAX_PT,
      paddingVertical: 13,
      fontFamily: type.reading.fontFamily,
      ...textSize(17, 22),
    },
    save: { alignSelf: 'flex-end', margin: 2 },
  });
