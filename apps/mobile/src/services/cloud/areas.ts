import type { Cloud, CloudLocation } from './place';

export const LIBRARY_AREA = 'Comedy Set Notebook';
/** In a folder that two people share: one empty file for each share, to say that it is there. */
export const INVITATIONS_AREA = 'Comedy Set Notebook shares';
export const shareArea = (shareId: string) => `Share ${shareId}`;

/** The folder was about to hold both the whole library and things for other people. */
export class MixedFolderError extends Error {}

/** Whoever can open a shared folder could read a library that is synced through it. */
export async function refuseIfHolding(cloud: Cloud, location: CloudLocation, area: string) {
  if (location.provider === 'folder' && (await cloud.open(location, area).list()).length > 0) {
    throw new MixedFolderError();
  }
}
