import { useCallback } from 'react';

import { STREAMING_SERVICES, type StreamingService } from '@/src/tape/types';

import { useAppRuntime } from './useAppRuntime';
import { useGate } from './useGate';

export type RequiredService = StreamingService | 'any';

export function isRequiredService(service: StreamingService, required?: RequiredService): boolean {
  return required === 'any' || required === service;
}

/** Runs `action` if `required` is connected, or else after Connect Services succeeds. */
export function useConnectionGate(): (required: RequiredService, action: () => void) => void {
  const { connections } = useAppRuntime().streaming;
  const runGate = useGate();

  return useCallback(
    (required, action) =>
      runGate({
        isSatisfied: () =>
          STREAMING_SERVICES.some(
            (service) =>
              isRequiredService(service, required) &&
              connections.getStates()[service] === 'connected'
          ),
        href: { pathname: '/connect', params: { required } },
        action,
      }),
    [connections, runGate]
  );
}
