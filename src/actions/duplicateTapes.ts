import { getDuplicateDesignId } from '@/src/entitlement/freeTier';
import type { AppRuntime } from '@/src/stores/appRuntime';
import { getTape } from '@/src/stores/tapeStore';
import { createTape } from '@/src/tape/createTape';

/** Copies own or received tapes into the user's own tapes. The caller checks the free limit. */
export function duplicateTapes(
  { tapeStore, entitlementStore, services }: AppRuntime,
  tapeIds: readonly string[]
): { hasReplacedDesign: boolean } {
  const { entitlement } = entitlementStore.getState();
  let hasReplacedDesign = false;
  for (const tapeId of tapeIds) {
    const original = getTape(tapeStore.getState(), tapeId);
    const designId = getDuplicateDesignId(original.designId, entitlement);
    const copy = createTape({ ...original, designId }, new Date(), services.createUuid);
    tapeStore.getState().saveTape({ ...copy, targetLength: original.targetLength });
    hasReplacedDesign ||= designId !== original.designId;
  }
  return { hasReplacedDesign };
}
