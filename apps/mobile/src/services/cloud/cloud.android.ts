import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { drivePlace, type DriveAccount } from './drivePlace';
import { chooseFolder, modulePlace } from './modulePlace';
import { CloudError, type Cloud, type CloudLocation } from './place';

/** The app's own hidden folder, and nothing else of the user's Drive. */
GoogleSignin.configure({ scopes: ['https://www.googleapis.com/auth/drive.appdata'] });

const account: DriveAccount = {
  async token() {
    const isSignedIn =
      GoogleSignin.getCurrentUser() !== null ||
      (await GoogleSignin.signInSilently()).type === 'success';
    if (!isSignedIn) throw new CloudError('signedOut');
    return (await GoogleSignin.getTokens()).accessToken;
  },
  forget: (token) => GoogleSignin.clearCachedAccessToken(token),
};

async function signIn(): Promise<CloudLocation | null> {
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  return data && { provider: 'drive', label: data.user.email, address: data.user.id };
}

export const cloud: Cloud = {
  providers: ['drive', 'folder'],
  choose: (provider) => (provider === 'drive' ? signIn() : chooseFolder()),
  async renewAccess({ provider }) {
    if (provider === 'drive') await signIn();
  },
  open: (location, area) =>
    location.provider === 'drive' ? drivePlace(account, area) : modulePlace(location, area),
};
