import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Bytes, CloudPlace } from './place';

/** The first 128 bits of SHA-256, in hexadecimal. */
export async function hashOf(bytes: Bytes): Promise<string> {
  const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 16);
  return Array.from(sum, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Null for a file that has gone, or that has only partly arrived. */
export async function readWhole(place: CloudPlace, file: { name: string; hash: string }) {
  const bytes = await place.read(file.name);
  return bytes && (await hashOf(bytes)) === file.hash ? bytes : null;
}
