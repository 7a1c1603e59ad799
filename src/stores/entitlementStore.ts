import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement, PlanId } from '@/src/entitlement/types';
import type { EntitlementResult, EntitlementService } from '@/src/services/entitlementService';
import type { KeyValueStorage } from '@/src/services/services';
import { loadEntitlement, saveEntitlement } from '@/src/storage/entitlementStorage';

export type EntitlementState = {
  /** The last known entitlement. A failed call keeps it, so a subscriber stays Premium offline. */
  entitlement: Entitlement;
  refreshEntitlement(): Promise<void>;
  purchasePlan(planId: PlanId): Promise<EntitlementResult>;
  restorePurchases(): Promise<EntitlementResult>;
};

export async function createEntitlementStore(
  service: EntitlementService,
  storage: KeyValueStorage
): Promise<StoreApi<EntitlementState>> {
  const storedEntitlement = await loadEntitlement(storage);

  return createStore<EntitlementState>((set, get) => {
    async function applyResult(result: EntitlementResult): Promise<EntitlementResult> {
      if (result.ok) {
        set({ entitlement: result.value });
        // The stored copy is a cache: if this write fails, the next refresh repeats it.
        await saveEntitlement(storage, result.value);
      }
      return result;
    }

    return {
      entitlement: storedEntitlement,

      async refreshEntitlement() {
        const entitlementAtStart = get().entitlement;
        const result = await service.getEntitlement();
        // Closing the purchase sheet starts a refresh, which must not undo that purchase.
        if (get().entitlement === entitlementAtStart) {
          await applyResult(result);
        }
      },

      purchasePlan: async (planId) => applyResult(await service.purchase(planId)),
      restorePurchases: async () => applyResult(await service.restore()),
    };
  });
}
