import { useLayoutEffect, useRef, useState, type KeyboardEvent } from 'react';
import { createPortal } from 'react-dom';
import { makeLiveRegion } from '@/services/device/liveRegion.web';
import type { TopWindowProps } from './TopWindow';

const COVER = {
  display: 'flex',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  margin: 0,
  padding: 0,
  border: 0,
  outline: 0,
  overflow: 'clip',
  background: 'none',
} as const;

/** The browser's modal dialog makes the page behind inert, and hands focus back when it closes. */
export function TopWindow({ label, onDismiss, children }: TopWindowProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => {
    const element = dialog.current!;
    const opener = document.activeElement;
    element.showModal();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- autoFocus needs an open dialog
    setShown(true);
    return () => {
      element.close();
      // React restores the selection after this commit, which undoes the dialog's own return.
      queueMicrotask(() => {
        if (document.activeElement === document.body && opener instanceof HTMLElement) {
          opener.focus();
        }
      });
    };
  }, []);

  // Caught on the way down, since a text input keeps its keys to itself.
  function closeOnEscape(event: KeyboardEvent) {
    const isOwn = (event.target as Element).closest('dialog') === dialog.current;
    if (event.key !== 'Escape' || !isOwn || event.nativeEvent.isComposing) return;
    event.preventDefault();
    event.stopPropagation();
    onDismiss();
  }

  return createPortal(
    <dialog
      ref={dialog}
      aria-label={label}
      aria-modal
      tabIndex={-1}
      style={COVER}
      onKeyDownCapture={closeOnEscape}
      onCancel={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onDismiss();
      }}
    >
      {shown && children}
      <div ref={makeLiveRegion} />
    </dialog>,
    document.body,
  );
}
