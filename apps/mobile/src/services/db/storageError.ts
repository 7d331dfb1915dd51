export class OpenElsewhereError extends Error {}
export class NewerDatabaseError extends Error {}

export type StorageFailure = 'openElsewhere' | 'newerDatabase' | 'full' | 'refused';

/** SQLite in a browser reports a write that the quota refused as a plain SQLITE_IOERR. */
const OUT_OF_SPACE = /disk is full|quota|no space|SQLITE_IOERR(_WRITE)?\b/i;

/** The cause of a failed open or write, in the terms that the user is told. */
export function storageFailureOf(error: unknown): StorageFailure {
  if (error instanceof OpenElsewhereError) return 'openElsewhere';
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  return OUT_OF_SPACE.test(String(error)) ? 'full' : 'refused';
}
