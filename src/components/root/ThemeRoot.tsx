import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useLayoutEffect, type ReactNode } from 'react';

import { PALETTES } from '@/constants/palette';
import { useAppColorScheme } from '@/src/hooks/useAppColorScheme';
import { usePreferences } from '@/src/hooks/useStores';
import { PaletteProvider } from '@/src/theme/PaletteProvider';

export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = usePreferences();
  const colorScheme = useAppColorScheme();

  // Makes alerts, menus and the keyboard follow the app's appearance setting.
  useLayoutEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <PaletteProvider palette={PALETTES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteProvider>
  );
}
