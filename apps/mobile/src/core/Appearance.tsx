import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { DeviceSettings } from '@/services/device/deviceSettings';
import { setHapticsEnabled } from '@/services/device/haptics';
import { paintPage } from '@/services/device/pageColor';
import { themeFor, ThemeProvider } from '@/theme';

interface AppearanceProps {
  settings: DeviceSettings;
  children: ReactNode;
}

/** Puts the device's settings into effect. */
export function Appearance({ settings, children }: AppearanceProps) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = {
    scheme: settings.theme === 'system' ? system : settings.theme,
    accentName: settings.accent,
    bitFont: settings.bitFont,
  } as const;
  const theme = themeFor(look);
  useLayoutEffect(() => paintPage(theme), [theme]);
  useLayoutEffect(() => setHapticsEnabled(settings.haptics), [settings.haptics]);
  return (
    <ThemeProvider {...look}>
      <StatusBar style={look.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
