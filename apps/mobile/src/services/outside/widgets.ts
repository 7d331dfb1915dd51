import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import type { Glance } from './glance';

export async function showGlance(glance: Glance): Promise<void> {
  const storage = new ExtensionStorage(Constants.expoConfig?.extra?.appGroup);
  const json = JSON.stringify(glance);
  // The system rations a widget's redraws.
  if (storage.get('glance') === json) return;
  storage.set('glance', json);
  ExtensionStorage.reloadWidget('CurrentSet');
}
