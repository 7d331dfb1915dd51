import { i18n } from '@/i18n';
import type { OwnerCheck, Verdict } from './ownerCheck';

const PASSKEY_KEY = 'lockPasskey';
const ES256 = -7;
const RS256 = -257;
/** In WebAuthn's authenticator data: where the flags are, and the one for a verified user. */
const FLAGS_AT = 32;
const USER_VERIFIED = 0x04;

// No server checks a signature, so the challenge only has to be there.
const challenge = () => crypto.getRandomValues(new Uint8Array(32));

async function verdictOf(ask: () => Promise<ArrayBuffer>): Promise<Verdict> {
  const isOffered =
    isSecureContext && (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable());
  if (!isOffered) return 'unavailable';
  try {
    const flags = new DataView(await ask()).getUint8(FLAGS_AT);
    return flags & USER_VERIFIED ? 'confirmed' : 'refused';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'refused';
    throw error;
  }
}

async function makePasskey() {
  const name = i18n.t('appName');
  const passkey = (await navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name },
      // The same user each time, so a new passkey replaces the old one.
      user: { id: new TextEncoder().encode(location.host), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    },
  })) as PublicKeyCredential;
  localStorage.setItem(PASSKEY_KEY, JSON.stringify([...new Uint8Array(passkey.rawId)]));
  return (passkey.response as AuthenticatorAttestationResponse).getAuthenticatorData();
}

async function askForPasskey() {
  const id = Uint8Array.from(JSON.parse(localStorage.getItem(PASSKEY_KEY) ?? '[]') as number[]);
  const passkey = (await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return (passkey.response as AuthenticatorAssertionResponse).authenticatorData;
}

export const owner: OwnerCheck = {
  usesPasskey: true,
  enrol: () => verdictOf(makePasskey),
  confirm: () => verdictOf(askForPasskey),
};
