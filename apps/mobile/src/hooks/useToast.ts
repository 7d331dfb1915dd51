import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastRequest {
  message: string;
  tone?: 'good' | 'neutral' | 'bad';
  /** Adds an Undo button. If it rejects, the failure is shown. */
  onUndo?: () => unknown;
  action?: { label: string; onPress: () => unknown };
  /** It stays until this is aborted, in place of a few seconds. */
  until?: AbortSignal;
}

export const ToastContext = createContext<((toast: ToastRequest) => void) | null>(null);

export const useToast = () => useRequiredContext(ToastContext, 'FeedbackProvider');
