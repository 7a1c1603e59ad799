import type { Entitlement, PlanId } from '@/src/entitlement/types';
import type { Result } from '@/src/utils/result';

export type Offer = {
  planId: PlanId;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
};

export type EntitlementFailure = {
  code: 'offline' | 'cancelled' | 'refused' | 'pending' | 'unavailable';
};

export type EntitlementResult = Result<Entitlement, EntitlementFailure>;

export type EntitlementService = {
  getOffers(): Promise<Result<Offer[], EntitlementFailure>>;
  purchase(planId: PlanId): Promise<EntitlementResult>;
  restore(): Promise<EntitlementResult>;
  getEntitlement(): Promise<EntitlementResult>;
};
