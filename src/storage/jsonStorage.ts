import * as v from 'valibot';

import type { KeyValueStorage } from '@/src/services/services';
import {
  captureFailure,
  captureFailureSync,
  type Result,
  type ThrownFailure,
} from '@/src/utils/result';

export type ReadResult<Value> = Result<Value, ThrownFailure<'readFailed'>>;
export type WriteResult = Result<void, ThrownFailure<'writeFailed'>>;

/** Validates a stored JSON `text`. An absent value reaches `schema` as `null`. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: v.GenericSchema<unknown, Value>
): ReadResult<Value> {
  return captureFailureSync('readFailed', () => v.parse(schema, JSON.parse(text ?? 'null')));
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>
): Promise<ReadResult<Value>> {
  const text = await captureFailure('readFailed', () => storage.getItem(key));
  return text.ok ? parseStoredJson(text.value, schema) : text;
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown
): Promise<WriteResult> {
  return captureFailure('writeFailed', () => storage.setItem(key, JSON.stringify(value)));
}
