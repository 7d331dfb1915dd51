import type { ReactNode } from 'react';

/** Something touching the sheet. Its place is in points from the sheet's corner. */
export interface Contact {
  id: number;
  by: 'pen' | 'mouse' | 'finger';
  x: number;
  y: number;
  /** From 0 to 1. Only a pen has one. */
  pressure?: number;
  /** The pen is held with its eraser end down. */
  reversed?: boolean;
}

export interface Contacts {
  down(contact: Contact): void;
  move(contact: Contact): void;
  up(id: number): void;
  /** The system took the contact back, as it does when it sees a palm. */
  cancel(id: number): void;
}

export interface PenSurfaceProps {
  contacts: Contacts;
  children: ReactNode;
}
