import type { KeyValueStorage } from '@/src/services/services';
import type { Tape } from '@/src/tape/types';
import { captureFailure, createSuccess } from '@/src/utils/result';

import {
  parseStoredJson,
  readJson,
  writeJson,
  type ReadResult,
  type WriteResult,
} from './jsonStorage';
import { storedTapeSchema } from './storedTapeSchema';

const TAPE_KEY_PREFIX = 'tape:';

type StoredTapes = {
  /** Oldest first. */
  tapes: Tape[];
  unreadableCount: number;
};

async function readTapes(storage: KeyValueStorage, keys: string[]): Promise<ReadResult<Tape>[]> {
  const entries = await captureFailure('readFailed', () => storage.multiGet(keys));
  if (entries.ok) {
    return entries.value.map(([, text]) => parseStoredJson(text, storedTapeSchema));
  }
  // One unreadable row fails the whole batch. Separate reads isolate it.
  return Promise.all(keys.map((key) => readJson(storage, key, storedTapeSchema)));
}

/** Loads every readable tape. An unreadable record is counted and left untouched. */
export async function loadStoredTapes(storage: KeyValueStorage): Promise<ReadResult<StoredTapes>> {
  const allKeys = await captureFailure('readFailed', () => storage.getAllKeys());
  if (!allKeys.ok) {
    return allKeys;
  }
  const tapeKeys = allKeys.value.filter((key) => key.startsWith(TAPE_KEY_PREFIX));
  const tapes = (await readTapes(storage, tapeKeys))
    .flatMap((result) => (result.ok ? [result.value] : []))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return createSuccess({ tapes, unreadableCount: tapeKeys.length - tapes.length });
}

export function saveTape(storage: KeyValueStorage, tape: Tape): Promise<WriteResult> {
  return writeJson(storage, TAPE_KEY_PREFIX + tape.id, tape);
}

export function removeTape(storage: KeyValueStorage, tapeId: string): Promise<WriteResult> {
  return captureFailure('writeFailed', () => storage.removeItem(TAPE_KEY_PREFIX + tapeId));
}
