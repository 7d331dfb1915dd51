import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ConfirmContext, type ConfirmRequest } from '@/hooks/useConfirm';
import { ToastContext, type ToastRequest } from '@/hooks/useToast';
import { ToastFloorContext } from '@/hooks/useToastsAbove';
import { haptic } from '@/services/device/haptics';
import { ConfirmDialog } from './ConfirmDialog';
import { LayersContext, ShownToastsContext, ToastStack, type Toast } from './ToastStack';

const TOAST_MS = 3_600;
/** Time to read a failure, or to reach Undo. */
const LONG_TOAST_MS = 8_000;

interface Question {
  id: number;
  request: ConfirmRequest;
  resolve: (accepted: boolean) => void;
}

const isLong = (toast: ToastRequest) => !!(toast.onUndo || toast.action || toast.tone === 'bad');

function useToasts() {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const timers = useRef(new Map<number, ReturnType<typeof setTimeout>>());
  const lastId = useRef(0);
  useEffect(() => {
    const running = timers.current;
    return () => running.forEach((timer) => clearTimeout(timer));
  }, []);
  const dismiss = useCallback((id: number) => {
    clearTimeout(timers.current.get(id));
    timers.current.delete(id);
    setToasts((shown) => shown.filter((toast) => toast.id !== id));
  }, []);
  const show = useCallback(
    (request: ToastRequest) => {
      const id = ++lastId.current;
      // A pile would cover the field being typed in, so only a failure outlasts the next toast.
      setToasts((shown) => [
        ...shown.filter((old) => old.tone === 'bad' && old.message !== request.message).slice(-1),
        { ...request, id },
      ]);
      const lifeMs = isLong(request) ? LONG_TOAST_MS : TOAST_MS;
      const end = () => dismiss(id);
      if (request.until) request.until.addEventListener('abort', end);
      else timers.current.set(id, setTimeout(end, lifeMs));
      if (request.tone === 'bad') haptic('error');
      // iOS has no live regions.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(request.message);
    },
    [dismiss],
  );
  return { toasts, show, dismiss };
}

/** Mounts the toasts and the confirm dialog, once, at the root. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { toasts, show, dismiss } = useToasts();
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const [questions, setQuestions] = useState<Question[]>([]);
  const [floorPt, setFloorPt] = useState<number>();
  const lastQuestionId = useRef(0);

  const enterLayer = useCallback((id: string) => {
    setLayerIds((ids) => [...ids, id]);
    return () => setLayerIds((ids) => ids.filter((other) => other !== id));
  }, []);
  const raiseFloor = useCallback((heightPt: number) => {
    setFloorPt(heightPt);
    return () => setFloorPt(undefined);
  }, []);
  const confirm = useCallback((request: ConfirmRequest) => {
    const id = ++lastQuestionId.current;
    return new Promise<boolean>((resolve) =>
      setQuestions((waiting) => [...waiting, { id, request, resolve }]),
    );
  }, []);
  const shown = useMemo(
    () => ({ toasts, dismiss, floorPt, topLayerId: layerIds.at(-1) }),
    [toasts, dismiss, floorPt, layerIds],
  );

  const [question] = questions;
  return (
    <ToastContext value={show}>
      <ConfirmContext value={confirm}>
        <LayersContext value={enterLayer}>
          <ShownToastsContext value={shown}>
            <ToastFloorContext value={raiseFloor}>{children}</ToastFloorContext>
            {question && (
              <ConfirmDialog
                key={question.id}
                request={question.request}
                onAnswer={(accepted) => {
                  setQuestions((waiting) => waiting.filter((other) => other !== question));
                  question.resolve(accepted);
                }}
              />
            )}
            <ToastStack />
          </ShownToastsContext>
        </LayersContext>
      </ConfirmContext>
    </ToastContext>
  );
}
