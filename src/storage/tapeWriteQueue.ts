import type { KeyValueStorage } from '@/src/services/services';
import type { Tape } from '@/src/tape/types';
import { createSuccess } from '@/src/utils/result';

import type { WriteResult } from './jsonStorage';
import { removeTape, saveTape } from './tapeStorage';

export const AUTOSAVE_DELAY_MS = 300;
export const WRITE_RETRY_DELAY_MS = 5000;

type TapeWriteQueue = {
  /** Schedules a debounced write. A `null` tape removes the record. */
  enqueueWrite(tapeId: string, tape: Tape | null): void;
  flushWrites(): Promise<WriteResult>;
};

/** Writes run one at a time, and a failed one stays queued until a retry succeeds. */
export function createTapeWriteQueue(
  storage: KeyValueStorage,
  onFlush: (result: WriteResult) => void
): TapeWriteQueue {
  const pendingWrites = new Map<string, Tape | null>();
  let lastFlush: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFlush(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(flushWrites, delayMs);
  }

  async function writePendingTapes(): Promise<WriteResult> {
    let flushResult: WriteResult = createSuccess(undefined);
    for (const [tapeId, tape] of [...pendingWrites]) {
      const result = await (tape ? saveTape(storage, tape) : removeTape(storage, tapeId));
      if (!result.ok) {
        flushResult = result;
        scheduleFlush(WRITE_RETRY_DELAY_MS);
      } else if (pendingWrites.get(tapeId) === tape) {
        // An edit made during the write stays queued.
        pendingWrites.delete(tapeId);
      }
    }
    onFlush(flushResult);
    return flushResult;
  }

  function flushWrites(): Promise<WriteResult> {
    clearTimeout(timer);
    const flush = lastFlush.then(writePendingTapes);
    lastFlush = flush;
    return flush;
  }

  function enqueueWrite(tapeId: string, tape: Tape | null): void {
    pendingWrites.set(tapeId, tape);
    scheduleFlush(AUTOSAVE_DELAY_MS);
  }

  return { enqueueWrite, flushWrites };
}
