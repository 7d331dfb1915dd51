import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** For what cannot be undone: this word must be typed first. */
  typeToConfirm?: string;
  /** A third button. Choosing it answers no. */
  alternative?: { label: string; onChosen: () => void };
}

export const ConfirmContext = createContext<((request: ConfirmRequest) => Promise<boolean>) | null>(
  null,
);

export const useConfirm = () => useRequiredContext(ConfirmContext, 'FeedbackProvider');
