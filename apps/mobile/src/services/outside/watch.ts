import { Directory, File, Paths } from 'expo-file-system';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { mediaFile } from '../media/openMediaStore';
import type { Delivery } from './watchDeliveries';
import type { WatchPlan } from './watchPlans';

/** As text, since the link carries only property lists. */
export const sendPlans = (plans: WatchPlan[]) =>
  updateApplicationContext({ plans: JSON.stringify(plans) });

/** The library keeps what arrives in this folder, whether or not anything was listening. */
export function waitingDeliveries(): Delivery[] {
  const folder = new Directory(Paths.document, 'FilesReceived');
  return (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .map((file) => ({
      name: file.name,
      copyToMedia: async (name) => file.copy(mediaFile(name), { overwrite: true }),
      remove: () => file.delete(),
    }));
}

export const onWatchNews = (listener: () => void) => [
  watchEvents.addListener('file-received', listener),
  watchEvents.addListener('installed', listener),
  watchEvents.addListener('reachability', listener),
];
