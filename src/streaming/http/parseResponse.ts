import * as v from 'valibot';

import { parseJson } from '@/src/utils/parseJson';
import { createFailure, createSuccess } from '@/src/utils/result';

import type { StreamingResult } from '../types';
import type { HttpResult } from './sendRequest';

/** Converts a response with an error status into a failure. */
export function checkStatus(result: HttpResult): HttpResult {
  if (!result.ok || result.value.status < 300) {
    return result;
  }
  const { status, retryAfterMs } = result.value;
  if (status === 429) {
    return createFailure({ code: 'rateLimited', retryAfterMs });
  }
  return createFailure({ code: status === 403 ? 'forbidden' : 'serverError', cause: result.value });
}

/** Checks the status, then validates the JSON body against `schema`. */
export function parseResponse<Value>(
  result: HttpResult,
  schema: v.GenericSchema<unknown, Value>
): StreamingResult<Value> {
  const response = checkStatus(result);
  if (!response.ok) {
    return response;
  }
  const json = parseJson(response.value.body);
  if (!json.ok) {
    return createFailure({ code: 'serverError', cause: json.error.cause });
  }
  const parsed = v.safeParse(schema, json.value);
  return parsed.success
    ? createSuccess(parsed.output)
    : createFailure({ code: 'serverError', cause: parsed.issues });
}

/** An array schema that drops null and malformed entries, so that one cannot fail a whole page. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item | null>
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item) => item !== null))
  );
}
