import { DEFAULT_DESIGN, getDesign } from '@/constants/designs';
import type { Tape } from '@/src/tape/types';

import type { Entitlement } from './types';

export const FREE_TAPE_LIMIT = 3;

/** Counts the tapes that the free limit applies to: own tapes outside Recently Deleted. */
export function countOwnTapes(tapes: Iterable<Tape>): number {
  return [...tapes].filter((tape) => tape.origin === 'own' && !tape.deletedAt).length;
}

/** Whether a user with `ownTapeCount` own tapes may gain `addedCount` more. */
export function canAddOwnTapes(
  ownTapeCount: number,
  addedCount: number,
  entitlement: Entitlement
): boolean {
  return entitlement.isPremium || addedCount === 0 || ownTapeCount + addedCount <= FREE_TAPE_LIMIT;
}

/** Whether `designId` may be newly chosen. A design that is already applied always stays. */
export function canChooseDesign(designId: string, entitlement: Entitlement): boolean {
  return entitlement.isPremium || getDesign(designId).tier === 'classic';
}

/** The design of a duplicate: the original's, unless that one is locked. */
export function getDuplicateDesignId(designId: string, entitlement: Entitlement): string {
  return canChooseDesign(designId, entitlement) ? designId : DEFAULT_DESIGN.id;
}

export function canShareLink(entitlement: Entitlement): boolean {
  return entitlement.isPremium;
}

export function canExportJCard(entitlement: Entitlement): boolean {
  return entitlement.isPremium;
}

export function shouldAddWatermark(entitlement: Entitlement): boolean {
  return !entitlement.isPremium;
}
