import { captureFailureSync, type Result, type ThrownFailure } from './result';

export function parseJson(text: string): Result<unknown, ThrownFailure<'invalidJson'>> {
  return captureFailureSync('invalidJson', (): unknown => JSON.parse(text));
}
