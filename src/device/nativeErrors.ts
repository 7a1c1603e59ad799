import { createFailure, createSuccess } from '@/src/utils/result';
import type { Result, ThrownFailure } from '@/src/utils/result';

/** Returns the `code` of an error from an Expo module, or `''` for any other value. */
export function getNativeErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Converts the rejection of `nativeCall` into the failure that `failureCodes` maps its code to. */
export async function captureNativeFailure<Value, Code extends string>(
  nativeCall: Promise<Value>,
  failureCodes: { [nativeCode: string]: Code; default: Code }
): Promise<Result<Value, ThrownFailure<Code>>> {
  try {
    return createSuccess(await nativeCall);
  } catch (cause) {
    const code = failureCodes[getNativeErrorCode(cause)] ?? failureCodes.default;
    return createFailure({ code, cause });
  }
}
