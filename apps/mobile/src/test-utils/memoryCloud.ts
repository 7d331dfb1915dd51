import {
  CloudError,
  type Bytes,
  type Cloud,
  type CloudFailure,
  type CloudPlace,
} from '@/services/cloud/place';

export function memoryPlace(files = new Map<string, Bytes>(), check = () => {}): CloudPlace {
  const checked =
    <Args extends unknown[], Result>(call: (...args: Args) => Result) =>
    async (...args: Args) => {
      check();
      return call(...args);
    };
  return {
    list: checked(() => [...files.keys()]),
    read: checked((name: string) => files.get(name) ?? null),
    write: checked((name: string, bytes: Bytes) => void files.set(name, bytes)),
    remove: checked((name: string) => void files.delete(name)),
  };
}

export interface MemoryCloud extends Cloud {
  /** The files of each area. Give two devices the same map to put them in one cloud. */
  areas: Map<string, Map<string, Bytes>>;
  /** While it is set, this device's calls are refused. */
  failure: CloudFailure | null;
}

export function memoryCloud(areas: MemoryCloud['areas'] = new Map()): MemoryCloud {
  const cloud: MemoryCloud = {
    areas,
    failure: null,
    providers: ['folder'],
    choose: async (provider) => ({ provider, label: 'Cloud drive', address: 'memory' }),
    renewAccess: () => Promise.resolve(),
    open(_location, area) {
      if (!cloud.areas.has(area)) cloud.areas.set(area, new Map());
      return memoryPlace(cloud.areas.get(area), () => {
        if (cloud.failure) throw new CloudError(cloud.failure);
      });
    },
  };
  return cloud;
}
