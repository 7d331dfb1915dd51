import type { pickedBytes as onPhones } from './pickedBytes';

export const pickedBytes: typeof onPhones = async ({ file }) =>
  new Uint8Array(await file!.arrayBuffer());
