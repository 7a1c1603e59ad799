import * as v from 'valibot';

import { FREE_ENTITLEMENT, PLAN_IDS, type Entitlement } from '@/src/entitlement/types';
import type { KeyValueStorage } from '@/src/services/services';

import { readJson, writeJson, type WriteResult } from './jsonStorage';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = v.object({
  isPremium: v.boolean(),
  plan: v.picklist([...PLAN_IDS, 'none']),
  expiresAt: v.optional(v.string()),
});

/** Returns the store's last answer, or the free tier when none is readable. */
export async function loadEntitlement(storage: KeyValueStorage): Promise<Entitlement> {
  const result = await readJson(storage, ENTITLEMENT_KEY, entitlementSchema);
  return result.ok ? result.value : FREE_ENTITLEMENT;
}

export function saveEntitlement(
  storage: KeyValueStorage,
  entitlement: Entitlement
): Promise<WriteResult> {
  const lastCheckedAt = new Date().toISOString();
  return writeJson(storage, ENTITLEMENT_KEY, { ...entitlement, lastCheckedAt });
}
