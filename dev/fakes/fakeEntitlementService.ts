import { FREE_ENTITLEMENT, PLAN_IDS, type PlanId } from '@/src/entitlement/types';
import type {
  EntitlementFailure,
  EntitlementResult,
  EntitlementService,
  Offer,
} from '@/src/services/entitlementService';
import type { KeyValueStorage } from '@/src/services/services';
import { createFailure, createSuccess, type Result } from '@/src/utils/result';
import { sleepMs } from '@/src/utils/sleepMs';

import type { FakeNetwork } from './fakeNetwork';

const SUBSCRIPTION_KEY = 'fake.subscription';
const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, annual: 365 };
const OFFERS: Offer[] = [
  { planId: 'monthly', displayPrice: '$2.99' },
  { planId: 'annual', displayPrice: '$19.99' },
];

/** `restorable` is an active subscription that this installation learns of only through Restore. */
export type FakeSubscription = PlanId | 'none' | 'restorable';

export type FakeEntitlementService = EntitlementService & {
  setSubscription(subscription: FakeSubscription): Promise<void>;
  /** Makes purchases fail with `code`, or succeed again with `null`. */
  setPurchaseFailure(code: EntitlementFailure['code'] | null): void;
  getPurchaseFailure(): EntitlementFailure['code'] | null;
};

export function createFakeEntitlementService(
  network: FakeNetwork,
  storage: KeyValueStorage,
  latencyMs: number
): FakeEntitlementService {
  let purchaseFailureCode: EntitlementFailure['code'] | null = null;

  async function runRequest<Value>(
    respond: () => Promise<Result<Value, EntitlementFailure>>
  ): Promise<Result<Value, EntitlementFailure>> {
    await sleepMs(latencyMs);
    return network.isOnline() ? respond() : createFailure({ code: 'offline' });
  }

  function setSubscription(subscription: FakeSubscription): Promise<void> {
    return storage.setItem(SUBSCRIPTION_KEY, subscription);
  }

  async function readEntitlement(): Promise<EntitlementResult> {
    const subscription = await storage.getItem(SUBSCRIPTION_KEY);
    const plan = PLAN_IDS.find((planId) => planId === subscription);
    if (!plan) {
      return createSuccess(FREE_ENTITLEMENT);
    }
    const expiresAt = new Date(Date.now() + PLAN_DAYS[plan] * 86_400_000).toISOString();
    return createSuccess({ isPremium: true, plan, expiresAt });
  }

  async function purchasePlan(planId: PlanId): Promise<EntitlementResult> {
    if (purchaseFailureCode) {
      return createFailure({ code: purchaseFailureCode });
    }
    await setSubscription(planId);
    return readEntitlement();
  }

  async function restoreSubscription(): Promise<EntitlementResult> {
    if ((await storage.getItem(SUBSCRIPTION_KEY)) === 'restorable') {
      await setSubscription('annual');
    }
    return readEntitlement();
  }

  return {
    getOffers: () => runRequest(async () => createSuccess(OFFERS)),
    getEntitlement: () => runRequest(readEntitlement),
    purchase: (planId) => runRequest(() => purchasePlan(planId)),
    restore: () => runRequest(restoreSubscription),
    setSubscription,
    getPurchaseFailure: () => purchaseFailureCode,
    setPurchaseFailure(code) {
      purchaseFailureCode = code;
    },
  };
}
