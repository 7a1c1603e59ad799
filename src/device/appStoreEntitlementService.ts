import { getStoreBillingModule } from '@/modules/store-billing';
import { FREE_ENTITLEMENT, PLAN_IDS } from '@/src/entitlement/types';
import type { PlanId } from '@/src/entitlement/types';
import type {
  EntitlementFailure,
  EntitlementResult,
  EntitlementService,
  Offer,
} from '@/src/services/entitlementService';
import { createFailure, createSuccess } from '@/src/utils/result';
import type { Result } from '@/src/utils/result';

import { captureNativeFailure } from './nativeErrors';

const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.dearside.premium.monthly',
  annual: 'app.dearside.premium.annual',
};

const FAILURE_CODES = {
  ERR_CANCELLED: 'cancelled',
  ERR_NETWORK: 'offline',
  ERR_UNAVAILABLE: 'unavailable',
  default: 'refused',
} as const;

async function getOffers(): Promise<Result<Offer[], EntitlementFailure>> {
  const prices = await captureNativeFailure(
    getStoreBillingModule().getDisplayPrices(Object.values(PRODUCT_IDS)),
    FAILURE_CODES
  );
  if (!prices.ok) {
    return prices;
  }
  const offers = PLAN_IDS.flatMap((planId) => {
    const displayPrice = prices.value[PRODUCT_IDS[planId]];
    return displayPrice ? [{ planId, displayPrice }] : [];
  });
  return offers.length > 0 ? createSuccess(offers) : createFailure({ code: 'unavailable' });
}

async function getEntitlement(): Promise<EntitlementResult> {
  const subscriptions = await getStoreBillingModule().getActiveSubscriptions();
  for (const { productId, expiresAt } of subscriptions) {
    const plan = PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
    if (plan) {
      return createSuccess({ isPremium: true, plan, expiresAt });
    }
  }
  return createSuccess(FREE_ENTITLEMENT);
}

async function purchase(planId: PlanId): Promise<EntitlementResult> {
  const outcome = await captureNativeFailure(
    getStoreBillingModule().purchase(PRODUCT_IDS[planId]),
    FAILURE_CODES
  );
  if (!outcome.ok) {
    return outcome;
  }
  if (outcome.value !== 'purchased') {
    return createFailure({ code: outcome.value });
  }
  // A verified transaction can be an expired one, so only the store's entitlements grant Premium.
  const entitlement = await getEntitlement();
  return entitlement.ok && !entitlement.value.isPremium
    ? createFailure({ code: 'pending' })
    : entitlement;
}

async function restore(): Promise<EntitlementResult> {
  const syncResult = await captureNativeFailure(
    getStoreBillingModule().syncTransactions(),
    FAILURE_CODES
  );
  return syncResult.ok ? getEntitlement() : syncResult;
}

export const appStoreEntitlementService: EntitlementService = {
  getOffers,
  getEntitlement,
  purchase,
  restore,
};
