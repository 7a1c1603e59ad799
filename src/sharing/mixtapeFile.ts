import { captureFailureSync, createFailure, type Result } from '@/src/utils/result';

import type { PayloadFailure, SharePayload } from './sharePayload';
import { validateSharePayload } from './validateSharePayload';

export const MAX_MIXTAPE_FILE_BYTES = 256 * 1024;

/** Matches any prefix of a JSON object, the empty prefix included. */
const JSON_OBJECT_PREFIX = /^\s*(\{\s*("|$)|$)/;
const PREFIX_BYTE_COUNT = 64;

export function serializeMixtapeFile(payload: SharePayload): string {
  return JSON.stringify(payload);
}

/** Tells a tape that was cut short or corrupted from a file of another kind, such as a photo. */
function getSyntaxFailure(bytes: Uint8Array): PayloadFailure {
  const prefix = new TextDecoder().decode(bytes.subarray(0, PREFIX_BYTE_COUNT));
  return { code: JSON_OBJECT_PREFIX.test(prefix) ? 'damaged' : 'notATape' };
}

export function parseMixtapeFile(bytes: Uint8Array): Result<SharePayload, PayloadFailure> {
  if (bytes.length > MAX_MIXTAPE_FILE_BYTES) {
    return createFailure({ code: 'tooLarge' });
  }
  const json = captureFailureSync('invalidJson', (): unknown =>
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  );
  return json.ok ? validateSharePayload(json.value) : createFailure(getSyntaxFailure(bytes));
}
