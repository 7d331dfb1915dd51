export class OpenElsewhereError extends Error {}
export class NewerDatabaseError extends Error {}

export type StorageFailure = 'openElsewhere' | 'newerDatabase' | 'full' | 'refused';

/** The cause of a failed open or write, in the terms that the user is told. */
export function storageFailureOf(error: unknown): StorageFailure {
  if (error instanceof OpenElsewhereError) return 'openElsewhere';
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  return /disk is full|quota|no space/i.test(String(error)) ? 'full' : 'refused';
}
