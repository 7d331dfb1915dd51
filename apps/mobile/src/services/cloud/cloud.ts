import { chooseFolder, cloudKitInvitations, modulePlace } from './modulePlace';
import type { Cloud } from './place';

/** Apple's devices. An empty address is the user's own private database. */
export const cloud: Cloud = {
  providers: ['icloud', 'folder'],
  choose: async (provider) =>
    provider === 'folder' ? chooseFolder() : { provider, label: 'iCloud', address: '' },
  // The account belongs to the system, and a folder's bookmark does not lapse.
  renewAccess: () => Promise.resolve(),
  open: modulePlace,
  invitations: cloudKitInvitations,
};
