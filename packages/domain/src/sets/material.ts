import type { TrackRecord } from '../ratings/trackRecord';
import type { BitStatus } from '../records/bit';
import type { Length } from '../time/length';

export interface VersionFacts extends Length {
  id: string;
  name: string;
  /** The bit's title, or this version's opening line. */
  title: string;
}

/** What a set needs to know of a bit. It holds no text, so a long set stays small. */
export interface BitFacts {
  id: string;
  cue: string;
  status: BitStatus;
  record: TrackRecord;
  /** The bit that this one calls back to. Its title is null once it has been deleted. */
  setup: { bitId: string; title: string | null } | null;
  active: VersionFacts;
  /** Oldest first, the active one included. */
  versions: VersionFacts[];
}

/** The live bits that a set names, by id. One that is in Trash or has not arrived is absent. */
export type Material = Record<string, BitFacts>;
