import { Directory, File, Paths } from 'expo-file-system';
import * as QuickActions from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { appLink, captureLink } from './links';
import { isOn } from './switches';

let launchShortcut = QuickActions.initial;

/** A shortcut's id is its link. */
export const offerShortcuts = () =>
  QuickActions.setItems([
    { id: captureLink(), title: i18n.t('outside:recordBit'), icon: 'symbol:mic' },
    { id: appLink('sets'), title: i18n.t('outside:sets'), icon: 'symbol:list.number' },
  ]);

export const onShortcut = (open: (link: string) => void) =>
  QuickActions.addListener(({ id }) => open(id));

function sharedText(): string {
  // Without its extension, iOS has no store of shared things to ask.
  if (Platform.OS === 'ios' && !isOn('share')) return '';
  return getSharedPayloads()
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join('\n');
}

/** The oldest that WaitingLink.swift has left. */
function waitingLink(): File | undefined {
  if (!isOn('widgets') && !isOn('assistant') && !isOn('car')) return undefined;
  const folder = new Directory(Paths.document, 'WaitingLinks');
  return (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .filter(({ extension }) => extension === '.link')
    .sort((a, b) => a.name.localeCompare(b.name))[0];
}

/** Opens one thing that is waiting, and lets go of it only once its link has opened. */
export async function openWhatWaits(): Promise<void> {
  const text = sharedText();
  const file = waitingLink();
  const shortcut = launchShortcut;
  launchShortcut = undefined;
  if (text) {
    await Linking.openURL(captureLink(text));
    clearSharedPayloads();
  } else if (file) {
    await Linking.openURL(await file.text());
    file.delete();
  } else if (shortcut) {
    await Linking.openURL(shortcut.id);
  }
}
