import { AppState, Linking } from 'react-native';
import { captureLink } from '@/services/outside/links';
import { offerShortcuts, onShortcut, openWhatWaits } from '@/services/outside/entryPoints';

/** Runs work and shows its failure. It never rejects. */
export type Attempt = (work: () => unknown) => Promise<unknown>;

export function listenForShortcuts(attempt: Attempt): () => void {
  void attempt(offerShortcuts);
  const shortcuts = onShortcut((link) => void attempt(() => Linking.openURL(link)));
  return () => shortcuts.remove();
}

let lastLook: Promise<unknown> = Promise.resolve();

export function listenForText(attempt: Attempt): () => void {
  // One arrival brings several events. In turn, only the first finds it.
  const look = () => void (lastLook = lastLook.then(() => attempt(openWhatWaits)));
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => !url.startsWith(captureLink()) && look()),
    AppState.addEventListener('change', (state) => state === 'active' && look()),
  ];
  look();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
