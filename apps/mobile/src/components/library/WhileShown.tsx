import type { ReactNode } from 'react';

/** A phone keeps the layout of a covered screen, so a list on it may stay mounted. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return children;
}
