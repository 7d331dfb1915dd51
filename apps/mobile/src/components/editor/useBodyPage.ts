import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useToast } from '@/hooks/useToast';
import type { BodyPageHandle } from './page/BodyPage';
import type { CaretState, PageCommand, PageEvents } from './page/protocol';

const RESTING: CaretState = {
  bold: false,
  italic: false,
  underline: false,
  canUndo: false,
  canRedo: false,
  alternates: 0,
  focused: false,
};

/** The screen's end of the line to the rich text page. Every function in it is stable. */
export function useBodyPage(focusFirst: boolean) {
  const { t, i18n } = useTranslation('editor');
  const toast = useToast();
  const pageRef = useRef<BodyPageHandle>(null);
  const wantsFocus = useRef(focusFirst);
  const [caret, setCaret] = useState(RESTING);
  const reported = useRef(RESTING);
  // A page that opens reports a resting caret, which must not draw the whole editor again.
  const onCaret = useCallback((next: CaretState) => {
    if (!shallowEqual(reported.current, next)) setCaret(next);
    reported.current = next;
  }, []);
  const run = useCallback((command: PageCommand) => pageRef.current?.run?.(command), []);

  // Asked from outside the web view, because iOS raises no keyboard for a page's own script.
  const onShown = useCallback(() => {
    if (wantsFocus.current) run({ name: 'focus' });
    wantsFocus.current = false;
  }, [run]);

  const onRefuse = useCallback<PageEvents['onRefuse']>(
    (reason) => {
      const max = BODY_MAX_CHARS.toLocaleString(i18n.language);
      const message = reason === 'tooLong' ? t('body.tooLong', { max }) : t('alternates.overlap');
      toast({ tone: 'bad', message });
    },
    [i18n, t, toast],
  );

  return { caret, run, wiring: { pageRef, onCaret, onShown, onRefuse } };
}
