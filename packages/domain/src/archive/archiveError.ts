type ArchiveProblem =
  | 'notZip'
  | 'notArchive'
  | 'severalArchives'
  | 'encrypted'
  | 'unsafePath'
  | 'tooLarge'
  | 'damagedZip'
  | 'notUtf8'
  | 'damagedData'
  | 'badRecord'
  | 'missingMedia'
  | 'newerVersion';

/** Why an archive is refused. `detail` is the path, record or version at fault. */
export class ArchiveError extends Error {
  constructor(
    readonly problem: ArchiveProblem,
    readonly detail = '',
  ) {
    super(`${problem} ${detail}`.trim());
  }
}
