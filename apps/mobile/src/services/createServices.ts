import type { SqlDriver } from './db/driver';
import { openNotebook } from './db/notebook';
import type { Environment } from './db/transaction';
import type { Services } from './services';

export async function createServices(
  driver: SqlDriver,
  environment: Environment,
): Promise<Services> {
  return { ...environment, notebook: await openNotebook(driver, environment) };
}
