import type { Envelope } from '../records/envelope';
import { parseFields } from '../records/kinds';

export type RestoreStep =
  /** Nothing to do. */
  | 'same'
  /** Stored under the archive's own stamp. */
  | 'add'
  /** The archive's is the later edit, and merges as it would in a sync. */
  | 'update'
  /** Deleted since the export. It comes back under a fresh stamp, which outranks the deletion. */
  | 'revive'
  /** Edited here since the export: the user chooses. */
  | 'newer';

/** Parsed again, so that a field which one side leaves to its default is no difference. */
const sameContent = (archived: Envelope, own: Envelope) =>
  JSON.stringify(archived.data) === JSON.stringify(parseFields(own.kind, own.data));

/** What importing does with one record, given this device's record of the same id. */
export function restoreStep(archived: Envelope, own: Envelope | undefined): RestoreStep {
  // An archive never destroys anything.
  if (archived.data === null) return 'same';
  if (!own) return 'add';
  const isLater = archived.stamp > own.stamp;
  if (own.data === null) return isLater ? 'update' : 'revive';
  if (!sameContent(archived, own)) return isLater ? 'update' : 'newer';
  if (archived.deleted === own.deleted) return 'same';
  if (isLater) return 'update';
  return own.deleted ? 'revive' : 'same';
}
