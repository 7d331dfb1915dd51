import { count, instant } from '@notebook/domain/records/fields';
import { DEFAULT_CUE_SEC } from '@notebook/domain/stage/showPlan';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { ACCENTS, BIT_FONTS } from '@/theme';

const KEY = 'settings';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const RECORD_CHOICES = ['off', 'audio', 'video'] as const;

/** A new setting is one line here. Its fallback is its default, and covers a damaged value. */
const schema = v.object({
  theme: v.fallback(v.picklist(THEME_CHOICES), 'system'),
  accent: v.fallback(v.picklist(ACCENTS), 'gold'),
  bitFont: v.fallback(v.picklist(BIT_FONTS), 'serif'),
  lastExportAt: v.fallback(v.nullable(instant), null),
  allowPrivateCloud: v.fallback(v.boolean(), false),
  recordShows: v.fallback(v.picklist(RECORD_CHOICES), 'off'),
  recordPractice: v.fallback(v.picklist(RECORD_CHOICES), 'off'),
  haptics: v.fallback(v.boolean(), true),
  /** While this is on, nothing of the notebook may show outside the unlocked app. */
  lockEnabled: v.fallback(v.boolean(), false),
  /** Seconds remaining. */
  cueSec: v.fallback(v.array(count), DEFAULT_CUE_SEC),
});

export type DeviceSettings = v.InferOutput<typeof schema>;

export const DEFAULT_SETTINGS: DeviceSettings = v.parse(schema, {});

/** Never fails: unreadable preferences must not keep anyone from their material. */
export async function loadDeviceSettings(): Promise<DeviceSettings> {
  try {
    return v.parse(schema, JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export const saveDeviceSettings = (settings: DeviceSettings) =>
  AsyncStorage.setItem(KEY, JSON.stringify(settings));
