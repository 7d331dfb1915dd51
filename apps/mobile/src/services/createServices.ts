import type { SqlDriver } from './db/driver';
import { openNotebook } from './db/notebook';
import type { Environment } from './db/transaction';
import { createDraftStore, type DraftStorage } from './drafts/draftStore';
import type { Services } from './services';

export async function createServices(
  driver: SqlDriver,
  environment: Environment,
  draftStorage: DraftStorage,
): Promise<Services> {
  const notebook = await openNotebook(driver, environment);
  const drafts = createDraftStore(draftStorage);
  async function erase() {
    await notebook.erase();
    for (const key of drafts.keys()) drafts.remove(key);
  }
  return { ...environment, drafts, notebook: { ...notebook, erase } };
}
