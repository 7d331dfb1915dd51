import type { SqlDriver } from './db/driver';
import { openNotebook } from './db/notebook';
import type { Environment } from './db/transaction';
import { startAutosave } from './drafts/autosave';
import { createDraftStore, type DraftStorage } from './drafts/draftStore';
import { recoverDrafts } from './drafts/recordDrafts';
import { createHearingRunner } from './hearing/runner';
import { dropUnclaimedMedia } from './media/expectedMedia';
import type { MediaStore } from './media/mediaStore';
import { createRecorder } from './recording/recorder';
import type { Services } from './services';
import { createSharingRunner } from './sharing/runner';
import { readClocks } from './stage/readClocks';
import { createStage } from './stage/stage';
import { createSyncRunner } from './sync/runner';

const loadEquipment = async () => (await import('./recording/equipment')).equipment;

export async function createServices(
  driver: SqlDriver,
  environment: Environment & Pick<Services, 'loadCloud' | 'loadHearing'>,
  draftStorage: DraftStorage,
  media: MediaStore,
): Promise<Services> {
  const notebook = await openNotebook(driver, environment, media.remove);
  const drafts = createDraftStore(draftStorage);
  const autosave = await startAutosave(notebook, drafts);
  await recoverDrafts({ notebook, drafts });
  // Tidying up never keeps the notebook shut. The next launch tries again.
  await dropUnclaimedMedia({ notebook, media }).catch(() => undefined);
  const stage = createStage(drafts, () => readClocks(environment.now));
  const recorder = createRecorder({ ...environment, notebook, drafts, media }, loadEquipment);
  async function erase() {
    void autosave.flush();
    await notebook.erase();
    autosave.stop();
    for (const key of drafts.keys()) drafts.remove(key);
    await media.clear();
  }
  async function close() {
    await recorder.close();
    await autosave.flush();
    autosave.stop();
    await notebook.close();
  }
  const services = {
    ...environment,
    media,
    drafts,
    autosave,
    stage,
    recorder,
    notebook: { ...notebook, erase, close },
  };
  return {
    ...services,
    hearing: createHearingRunner(services),
    sync: createSyncRunner(services),
    sharing: createSharingRunner(services),
  };
}
