import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { OwnerCheck } from './ownerCheck';

const hasScreenLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

const ask = async (promptMessage: string) =>
  (await authenticateAsync({ promptMessage })).success ? 'confirmed' : 'refused';

export const owner: OwnerCheck = {
  usesPasskey: false,
  enrol: async (prompt) => ((await hasScreenLock()) ? ask(prompt) : 'unavailable'),
  // Taking the passcode off the device took that passcode, and must not shut its owner out.
  confirm: async (prompt) => ((await hasScreenLock()) ? ask(prompt) : 'confirmed'),
};
