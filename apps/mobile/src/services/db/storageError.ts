export class OpenElsewhereError extends Error {}
export class NewerDatabaseError extends Error {}

export type StorageFailure = 'openElsewhere' | 'newerDatabase' | 'full' | 'refused';

/** The last is how SQLite's file pool words a write that a browser cut short for lack of room. */
const OUT_OF_SPACE = /disk is full|quota|no space|Unknown write\(\) failure/i;

/** The cause of a failed open or write, in the terms that the user is told. */
export function storageFailureOf(error: unknown): StorageFailure {
  if (error instanceof OpenElsewhereError) return 'openElsewhere';
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  return OUT_OF_SPACE.test(String(error)) ? 'full' : 'refused';
}
