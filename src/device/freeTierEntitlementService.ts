import { FREE_ENTITLEMENT } from '@/src/entitlement/types';
import type { EntitlementService } from '@/src/services/entitlementService';
import { createFailure, createSuccess } from '@/src/utils/result';

const UNAVAILABLE = createFailure({ code: 'unavailable' });

/** For Android, where purchases require the Play Billing Library, which the app does not link. */
export const freeTierEntitlementService: EntitlementService = {
  getOffers: async () => UNAVAILABLE,
  getEntitlement: async () => createSuccess(FREE_ENTITLEMENT),
  purchase: async () => UNAVAILABLE,
  restore: async () => UNAVAILABLE,
};
