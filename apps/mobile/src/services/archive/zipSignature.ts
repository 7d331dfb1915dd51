import { ArchiveError } from '@notebook/domain/archive/archiveError';

/** Why a file would not open, from its first two bytes: a zip cut short still starts as one. */
export const unopenedZipError = (start: Uint8Array) =>
  new ArchiveError(String.fromCharCode(...start) === 'PK' ? 'damagedZip' : 'notZip');
