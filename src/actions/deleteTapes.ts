import type { AppRuntime } from '@/src/stores/appRuntime';
import { isRetentionExpired } from '@/src/tape/recentlyDeleted';

function setDeletedAt(runtime: AppRuntime, tapeIds: readonly string[], deletedAt?: string): void {
  const { editTape } = runtime.tapeStore.getState();
  tapeIds.forEach((tapeId) => editTape(tapeId, (tape) => ({ ...tape, deletedAt })));
}

/** Moves the tapes to Recently Deleted. */
export function deleteTapes(runtime: AppRuntime, tapeIds: readonly string[]): void {
  setDeletedAt(runtime, tapeIds, new Date().toISOString());
}

export function recoverTapes(runtime: AppRuntime, tapeIds: readonly string[]): void {
  setDeletedAt(runtime, tapeIds, undefined);
}

export function purgeExpiredTapes(runtime: AppRuntime): void {
  const { tapes, purgeTape } = runtime.tapeStore.getState();
  const now = new Date();
  for (const tape of tapes.values()) {
    if (isRetentionExpired(tape, now)) {
      purgeTape(tape.id);
    }
  }
}
