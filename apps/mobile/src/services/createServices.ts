import type { SqlDriver } from './db/driver';
import { openNotebook } from './db/notebook';
import type { Environment } from './db/transaction';
import { startAutosave } from './drafts/autosave';
import { createDraftStore, type DraftStorage } from './drafts/draftStore';
import type { Services } from './services';

export async function createServices(
  driver: SqlDriver,
  environment: Environment,
  draftStorage: DraftStorage,
): Promise<Services> {
  const notebook = await openNotebook(driver, environment);
  const drafts = createDraftStore(draftStorage);
  const autosave = await startAutosave(notebook, drafts);
  async function erase() {
    void autosave.flush();
    await notebook.erase();
    autosave.stop();
    for (const key of drafts.keys()) drafts.remove(key);
  }
  async function close() {
    await autosave.flush();
    autosave.stop();
    await notebook.close();
  }
  return { ...environment, drafts, autosave, notebook: { ...notebook, erase, close } };
}
