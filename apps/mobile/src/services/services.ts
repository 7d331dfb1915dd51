import type { Cloud } from './cloud/place';
import type { Notebook } from './db/notebook';
import type { Environment } from './db/transaction';
import type { Autosave } from './drafts/autosave';
import type { DraftStore } from './drafts/draftStore';
import type { Hearing } from './hearing/hearing';
import type { HearingRunner } from './hearing/runner';
import type { MediaStore } from './media/mediaStore';
import type { Recorder } from './recording/recorder';
import type { SharingRunner } from './sharing/runner';
import type { Stage } from './stage/stage';
import type { SyncRunner } from './sync/runner';

/** All that the store is given. A test makes a second device by making a second one of these. */
export interface Services extends Environment {
  notebook: Notebook;
  media: MediaStore;
  recorder: Recorder;
  drafts: DraftStore;
  autosave: Autosave;
  stage: Stage;
  /** The platform's cloud adapters, which stay off the launch path. */
  loadCloud(): Promise<Cloud>;
  /** The platform's decoder and transcriber, likewise. */
  loadHearing(): Promise<Hearing>;
  hearing: HearingRunner;
  sync: SyncRunner;
  sharing: SharingRunner;
}

/** What sync and sharing are built on. */
export type BaseServices = Omit<Services, 'sync' | 'sharing' | 'hearing'>;
