import { useCallback } from 'react';

import { canAddOwnTapes, countOwnTapes } from '@/src/entitlement/freeTier';
import type { Entitlement } from '@/src/entitlement/types';

import { useAppRuntime } from './useAppRuntime';
import { useGate } from './useGate';

/** The Paywall shows this tape in this design, without saving it. */
export type PaywallPreview = { tapeId: string; designId: string };

type PremiumGate = (
  isAllowed: (entitlement: Entitlement) => boolean,
  action: () => void,
  preview?: PaywallPreview
) => void;

/** Runs `action` if the free-tier rule `isAllowed` passes, or else after the Paywall succeeds. */
export function usePremiumGate(): PremiumGate {
  const { entitlementStore } = useAppRuntime();
  const runGate = useGate();

  return useCallback(
    (isAllowed, action, preview) =>
      runGate({
        isSatisfied: () => isAllowed(entitlementStore.getState().entitlement),
        href: { pathname: '/paywall', params: preview },
        action,
      }),
    [entitlementStore, runGate]
  );
}

/** The Premium gate for an `action` that gives the user `addedCount` more own tapes. */
export function useTapeLimitGate(): (addedCount: number, action: () => void) => void {
  const { tapeStore } = useAppRuntime();
  const runPremiumGate = usePremiumGate();

  return useCallback(
    (addedCount, action) => {
      const ownTapeCount = countOwnTapes(tapeStore.getState().tapes.values());
      runPremiumGate(
        (entitlement) => canAddOwnTapes(ownTapeCount, addedCount, entitlement),
        action
      );
    },
    [runPremiumGate, tapeStore]
  );
}
