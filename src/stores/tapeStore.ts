import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/src/services/services';
import type { WriteResult } from '@/src/storage/jsonStorage';
import { loadStoredTapes } from '@/src/storage/tapeStorage';
import { createTapeWriteQueue } from '@/src/storage/tapeWriteQueue';
import type { Tape } from '@/src/tape/types';

export type TapeState = {
  /** By ID, oldest first. */
  tapes: ReadonlyMap<string, Tape>;
  /** New tapes without an edit yet. They are neither stored nor listed. */
  draftTapeIds: readonly string[];
  unreadableCount: number;
  hasLoadFailed: boolean;
  hasSaveFailed: boolean;
  loadTapes(): Promise<void>;
  /** Adds or replaces `tape` and schedules its write. */
  saveTape(tape: Tape): void;
  /** Applies a pure tape rule. A rule that returns its argument changes nothing. */
  editTape(tapeId: string, edit: (tape: Tape) => Tape): void;
  /** Removes a tape from the device for good. */
  purgeTape(tapeId: string): void;
  addDraft(tape: Tape): void;
  /** Removes the tape if it is still a draft. */
  discardDraft(tapeId: string): void;
  flushWrites(): Promise<WriteResult>;
};

function omitTape(tapes: TapeState['tapes'], tapeId: string): TapeState['tapes'] {
  const remainingTapes = new Map(tapes);
  remainingTapes.delete(tapeId);
  return remainingTapes;
}

export function createTapeStore(storage: KeyValueStorage): StoreApi<TapeState> {
  return createStore<TapeState>((set, get) => {
    const writeQueue = createTapeWriteQueue(storage, (result) =>
      set({ hasSaveFailed: !result.ok })
    );

    function omitDraftId(tapeId: string): string[] {
      return get().draftTapeIds.filter((draftId) => draftId !== tapeId);
    }

    return {
      tapes: new Map(),
      draftTapeIds: [],
      unreadableCount: 0,
      hasLoadFailed: false,
      hasSaveFailed: false,

      async loadTapes() {
        const result = await loadStoredTapes(storage);
        if (!result.ok) {
          set({ hasLoadFailed: true });
          return;
        }
        const storedEntries = result.value.tapes.map((tape) => [tape.id, tape] as const);
        set({
          // After a failed load, memory can hold tapes that are newer than their stored record.
          tapes: new Map([...storedEntries, ...get().tapes]),
          unreadableCount: result.value.unreadableCount,
          hasLoadFailed: false,
        });
      },

      saveTape(tape) {
        set({ tapes: new Map(get().tapes).set(tape.id, tape), draftTapeIds: omitDraftId(tape.id) });
        writeQueue.enqueueWrite(tape.id, tape);
      },

      editTape(tapeId, edit) {
        const tape = getTape(get(), tapeId);
        const editedTape = edit(tape);
        if (editedTape !== tape) {
          get().saveTape({ ...editedTape, updatedAt: new Date().toISOString() });
        }
      },

      purgeTape(tapeId) {
        set({ tapes: omitTape(get().tapes, tapeId) });
        writeQueue.enqueueWrite(tapeId, null);
      },

      addDraft(tape) {
        set({
          tapes: new Map(get().tapes).set(tape.id, tape),
          draftTapeIds: [...get().draftTapeIds, tape.id],
        });
      },

      discardDraft(tapeId) {
        if (get().draftTapeIds.includes(tapeId)) {
          set({ tapes: omitTape(get().tapes, tapeId), draftTapeIds: omitDraftId(tapeId) });
        }
      },

      flushWrites: writeQueue.flushWrites,
    };
  });
}

export function getTape(state: TapeState, tapeId: string): Tape {
  const tape = state.tapes.get(tapeId);
  if (!tape) {
    throw new Error(`tapeId ${tapeId} is not in the tape store`);
  }
  return tape;
}

/** Lists the tapes that are neither drafts nor deleted, newest first. */
export function listLibraryTapes(state: TapeState): Tape[] {
  return [...state.tapes.values()]
    .filter((tape) => !tape.deletedAt && !state.draftTapeIds.includes(tape.id))
    .reverse();
}

export function listDeletedTapes(state: TapeState): Tape[] {
  return [...state.tapes.values()].filter((tape) => tape.deletedAt).reverse();
}
