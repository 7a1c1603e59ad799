import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import '@/global.css';
import type { Services } from '@/src/services/services';
import type { AppRuntime } from '@/src/stores/appRuntime';
import { FONT_ASSETS } from '@/src/theme/fontAssets';

import { AppProviders } from './AppProviders';
import { createAppRuntime } from './createAppRuntime';

const ROUTES = require.context('../../app');

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the stored data and the fonts are loaded. */
export function App({ services }: { services: Services }): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, labels are drawn in the system font.
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createAppRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    isReady && (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={ROUTES} />
      </AppProviders>
    )
  );
}
