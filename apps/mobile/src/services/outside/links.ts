import Constants from 'expo-constants';

export const appLink = (path: string) => `${Constants.expoConfig?.scheme}://${path}`;

/** Text cut in the middle of an emoji cannot be put in a link as it is. */
const wholeCharacters = (text: string) =>
  [...text].map((character) => (/^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character));

/** With text it makes a bit. Without, it records one. */
export const captureLink = (text = '') =>
  appLink(text ? `capture?text=${encodeURIComponent(wholeCharacters(text).join(''))}` : 'capture');
