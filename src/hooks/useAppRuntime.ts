import { createContext, use } from 'react';

import type { AppRuntime } from '@/src/stores/appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useAppRuntime was called outside AppRuntimeContext');
  }
  return runtime;
}
