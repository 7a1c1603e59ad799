import { useGlobalSearchParams, type UnknownOutputParams } from 'expo-router';

import { useAppRuntime } from '@/src/hooks/useAppRuntime';

/**
 * Gives every incoming tape a new screen, unless it is the one on top. By default the router would
 * replace an unkept tape. With one ID per tape it would reorder open modals, which iOS cannot do.
 */
export function useUnwrapScreenId(): (name: string, params: UnknownOutputParams) => string {
  const { createUuid } = useAppRuntime().services;
  const topParams = useGlobalSearchParams();

  return (_name, { file, payload }) =>
    file === topParams.file && payload === topParams.payload ? 'top' : createUuid();
}
