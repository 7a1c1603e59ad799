import * as v from 'valibot';

import type { BuildConfig } from '@/src/services/services';
import { decodeBase64Url } from '@/src/utils/base64url';
import { memoize } from '@/src/utils/memoize';
import { captureFailureSync, createFailure, createSuccess, type Result } from '@/src/utils/result';

const ClaimsSchema = v.object({ exp: v.number() });

type DeveloperTokenFailure = { code: 'notConfigured' | 'developerTokenExpired'; cause?: unknown };

/** Throws when `token` is not a JWT with an `exp` claim. */
function readExpiryMs(token: string): number {
  const [, payload = ''] = token.split('.');
  const claims: unknown = JSON.parse(new TextDecoder().decode(decodeBase64Url(payload)));
  return v.parse(ClaimsSchema, claims).exp * 1000;
}

// Every render that shows a connection state asks for the expiry.
const getExpiryMs = memoize(readExpiryMs);

/** Returns the build's developer token when it is a JWT that has not expired. */
export function getDeveloperToken({
  appleDeveloperToken,
}: BuildConfig): Result<string, DeveloperTokenFailure> {
  if (!appleDeveloperToken) {
    return createFailure({ code: 'notConfigured' });
  }
  const expiryMs = captureFailureSync('notConfigured', () => getExpiryMs(appleDeveloperToken));
  if (!expiryMs.ok) {
    return expiryMs;
  }
  return expiryMs.value > Date.now()
    ? createSuccess(appleDeveloperToken)
    : createFailure({ code: 'developerTokenExpired' });
}
