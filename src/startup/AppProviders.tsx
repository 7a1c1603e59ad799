import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeRoot } from '@/src/components/root/ThemeRoot';
import { AppRuntimeContext } from '@/src/hooks/useAppRuntime';
import type { AppRuntime } from '@/src/stores/appRuntime';

type Props = { runtime: AppRuntime; children: ReactNode };

/** Wraps the router, so that its error boundary also has the strings and the theme. */
export function AppProviders({ runtime, children }: Props): ReactNode {
  return (
    <AppRuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeRoot>{children}</ThemeRoot>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppRuntimeContext>
  );
}
