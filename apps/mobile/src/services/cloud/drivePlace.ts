import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import { CloudError, withFailures, type Bytes, type CloudPlace } from './place';

/** The library's own three seconds would cut off every upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface DriveAccount {
  token(): Promise<string>;
  /** Drive refused the token, so the next one must be fresh. */
  forget(token: string): Promise<unknown>;
}

/** The library throws Drive's answer bare, or wrapped in an error of its own. */
interface LibraryError {
  code?: string;
  status?: number;
  json?: { error?: { errors?: { reason?: string }[] } };
  details?: LibraryError;
}

function errorOf(cause: unknown): CloudError {
  const { code, status, json } = { ...(cause as LibraryError).details, ...(cause as LibraryError) };
  if (code === 'ERR_AUTHENTICATION_FAILED' || status === 401) return new CloudError('signedOut');
  const isFull = json?.error?.errors?.some(({ reason }) => reason === 'storageQuotaExceeded');
  return new CloudError(isFull ? 'full' : 'unreachable');
}

function nullIfAbsent(error: LibraryError) {
  if (error.code === 'ERR_FILE_NOT_FOUND') return null;
  throw error;
}

/**
 * Blobs are stored as Base64, since the library sends only ASCII text correctly. The area is a
 * prefix, since Drive would let two devices each make a folder of one name.
 */
export function drivePlace(account: DriveAccount, area: string): CloudPlace {
  const prefix = `${area}.`;

  async function signedIn<T>(call: (drive: CloudStorage) => Promise<T>, tries = 2): Promise<T> {
    const accessToken = await account.token();
    const options = { accessToken, scope: CloudStorageScope.AppData, timeout: REQUEST_TIMEOUT_MS };
    try {
      return await call(new CloudStorage(CloudStorageProvider.GoogleDrive, options));
    } catch (error) {
      if (tries === 1 || errorOf(error).failure !== 'signedOut') throw error;
      // A token lasts an hour.
      await account.forget(accessToken);
      return signedIn(call, tries - 1);
    }
  }

  return withFailures(
    {
      list: async () =>
        (await signedIn((drive) => drive.readdir('/')))
          .filter((name) => name.startsWith(prefix))
          .map((name) => name.slice(prefix.length)),
      async read(name) {
        const text = await signedIn((drive) => drive.readFile(prefix + name).catch(nullIfAbsent));
        return text === null ? null : (fromBase64(text) as Bytes);
      },
      write: (name, bytes) => signedIn((drive) => drive.writeFile(prefix + name, toBase64(bytes))),
      async remove(name) {
        await signedIn((drive) => drive.unlink(prefix + name).catch(nullIfAbsent));
      },
    },
    errorOf,
  );
}
