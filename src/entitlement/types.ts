export const PLAN_IDS = ['monthly', 'annual'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export type Entitlement = {
  isPremium: boolean;
  plan: PlanId | 'none';
  /** ISO date-time. For display only: the store decides `isPremium`. */
  expiresAt?: string;
};

export const FREE_ENTITLEMENT: Entitlement = { isPremium: false, plan: 'none' };
