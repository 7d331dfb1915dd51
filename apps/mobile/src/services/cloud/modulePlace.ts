import { requireNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import {
  CLOUD_FAILURES,
  CloudError,
  withFailures,
  type Bytes,
  type Cloud,
  type CloudLocation,
  type CloudPlace,
} from './place';

type Where = Pick<CloudLocation, 'provider' | 'address'> & { area: string };

/** `modules/cloud-blobs`: a picked folder on both phones, and CloudKit on Apple's. */
interface CloudBlobs {
  rememberFolder(uri: string): Promise<Pick<CloudLocation, 'label' | 'address'>>;
  invite(area: string, email: string): Promise<string>;
  accept(invitation: string): Promise<Pick<CloudLocation, 'label' | 'address'>>;
  list(where: Where): Promise<string[]>;
  read(where: Where, name: string): Promise<Bytes | null>;
  write(where: Where, name: string, bytes: Bytes): Promise<void>;
  remove(where: Where, name: string): Promise<void>;
}

const blobs = () => requireNativeModule<CloudBlobs>('CloudBlobs');

/** The module words a failure as `cloud:<failure>:<seconds to wait>`. */
function errorOf(cause: unknown): CloudError {
  const [, failure, seconds] = /cloud:(\w+):(\d+)/.exec(String(cause)) ?? [];
  const known = CLOUD_FAILURES.find((name) => name === failure);
  return new CloudError(known ?? 'unreachable', Number(seconds ?? 0) * 1000);
}

export function modulePlace({ provider, address }: CloudLocation, area: string): CloudPlace {
  const where = { provider, address, area };
  return withFailures(
    {
      list: () => blobs().list(where),
      read: async (name) => (await blobs().read(where, name)) ?? null,
      write: (name, bytes) => blobs().write(where, name, bytes),
      remove: (name) => blobs().remove(where, name),
    },
    errorOf,
  );
}

const fail = (cause: unknown) => Promise.reject(errorOf(cause));

export const cloudKitInvitations: Cloud['invitations'] = {
  send: (area, email) => blobs().invite(area, email).catch(fail),
  accept: async (invitation) => ({
    provider: 'icloud',
    ...(await blobs().accept(invitation).catch(fail)),
  }),
};

export async function chooseFolder(): Promise<CloudLocation | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (!/cancel/i.test(String(error))) throw error;
  });
  return folder ? { provider: 'folder', ...(await blobs().rememberFolder(folder.uri)) } : null;
}
