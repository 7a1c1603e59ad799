import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAppColorScheme } from '@/src/hooks/useAppColorScheme';
import { useAppLifecycle } from '@/src/hooks/useAppLifecycle';
import { useIsMotionReduced } from '@/src/hooks/useIsMotionReduced';
import { useMissedIncomingTapes } from '@/src/hooks/useMissedIncomingTapes';

import { useUnwrapScreenId } from './useUnwrapScreenId';

const SHEET_ROUTES = [
  'connect',
  'licences',
  'open-tape',
  'paywall',
  'privacy',
  'tape/[id]/add-tracks',
  'tape/[id]/export',
  'tape/[id]/import-playlist',
  'tape/[id]/j-card',
  'tape/[id]/paste-tracklist',
  'tape/[id]/share',
  'tape/[id]/share-image',
];

/** A form sheet on iOS, and a full-screen dialog on Android. */
const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? { presentation: 'formSheet', sheetAllowedDetents: [1], sheetGrabberVisible: true }
    : { presentation: 'modal', animation: 'slide_from_bottom' };

export function RootStack(): ReactNode {
  const colorScheme = useAppColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const motionOptions: NativeStackNavigationOptions = isMotionReduced ? { animation: 'fade' } : {};
  const getUnwrapScreenId = useUnwrapScreenId();
  useAppLifecycle();
  useMissedIncomingTapes();

  return (
    <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={{ headerShown: false, ...motionOptions }}>
        <Stack.Screen name="index" />
        <Stack.Screen
          name="unwrap"
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
          dangerouslySingular={getUnwrapScreenId}
        />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ ...SHEET_OPTIONS, ...motionOptions }} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
