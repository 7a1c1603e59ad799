import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '@/src/entitlement/types';
import type { EntitlementFailure, EntitlementResult } from '@/src/services/entitlementService';
import { triggerHaptic } from '@/src/theme/haptics';

import { useAppRuntime } from './useAppRuntime';
import { useExclusiveTask } from './useExclusiveTask';
import { useShowNotice } from './useStores';

/** Why a purchase or restore did not end in Premium. */
export type PurchaseOutcome = EntitlementFailure['code'] | 'nothingToRestore';

type Purchases = {
  isBusy: boolean;
  outcome: PurchaseOutcome | null;
  purchasePlan(planId: PlanId): Promise<void>;
  restorePurchases(): Promise<void>;
};

export function usePurchases(): Purchases {
  const { t } = useTranslation();
  const { entitlementStore } = useAppRuntime();
  const showNotice = useShowNotice();
  const { isRunning, runTask } = useExclusiveTask();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  function runStoreRequest(
    request: () => Promise<EntitlementResult>,
    outcomeWithoutPremium: PurchaseOutcome
  ): Promise<void> {
    return runTask(async () => {
      setOutcome(null);
      const result = await request();
      if (result.ok && result.value.isPremium) {
        triggerHaptic('success');
        showNotice(t('paywall.active'));
      } else {
        setOutcome(result.ok ? outcomeWithoutPremium : result.error.code);
      }
    });
  }

  return {
    isBusy: isRunning,
    outcome,
    purchasePlan: (planId) =>
      runStoreRequest(() => entitlementStore.getState().purchasePlan(planId), 'refused'),
    restorePurchases: () =>
      runStoreRequest(entitlementStore.getState().restorePurchases, 'nothingToRestore'),
  };
}
