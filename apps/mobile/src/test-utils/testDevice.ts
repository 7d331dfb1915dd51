import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createServices } from '@/services/createServices';
import type { SqlDriver } from '@/services/db/driver';
import { wasmDriver } from '@/services/db/wasmDriver';
import type { DraftStorage } from '@/services/drafts/draftStore';
import type { Services } from '@/services/services';
import { memoryCloud, type MemoryCloud } from './memoryCloud';
import { memoryMedia } from './memoryMedia';
import { testHearing } from './testHearing';

export interface TestDevice extends Services {
  driver: SqlDriver;
  cloud: MemoryCloud;
  /** The wall clock, for a test to move. Each reading adds a millisecond. */
  clock: { now: number };
  /** The same storage, opened as at a new launch. */
  relaunch(): Promise<TestDevice>;
}

export function memoryDriver(): SqlDriver {
  const { sqlite3 } = globalThis as unknown as { sqlite3: Sqlite3Static };
  return wasmDriver(new sqlite3.oo1.DB(':memory:'), sqlite3);
}

function memoryDrafts(): DraftStorage {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    keys: () => [...values.keys()],
  };
}

let idsGiven = 0;
/** Counted, so that a seeded run repeats exactly. */
const newId = () => `id-${String(++idsGiven).padStart(12, '0')}`;

/** The real services on real, in-memory SQLite. */
export async function testDevice(
  driver = memoryDriver(),
  clock = { now: Date.UTC(2027, 0, 6, 12) },
  drafts = memoryDrafts(),
  cloud = memoryCloud(),
  media = memoryMedia(),
  hearing = testHearing(media),
): Promise<TestDevice> {
  const services = await createServices(
    driver,
    {
      now: () => clock.now++,
      newId,
      loadCloud: async () => cloud,
      loadHearing: async () => hearing,
    },
    drafts,
    media,
  );
  return {
    ...services,
    driver,
    clock,
    cloud,
    relaunch: () => testDevice(driver, clock, drafts, cloud, media, hearing),
  };
}
