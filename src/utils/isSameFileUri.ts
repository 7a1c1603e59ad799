import { captureFailureSync } from './result';

/**
 * iOS writes one path with or without the `/private` prefix, and in either Unicode normal form.
 * `decodeURI` leaves `%2F` encoded, so it adds no separator.
 */
function normalizeFileUri(uri: string): string {
  return decodeURI(uri)
    .replace(/^file:\/\/\/private\/var\//, 'file:///var/')
    .normalize();
}

/** A malformed URI names no file, so it equals none. */
export function isSameFileUri(firstUri: string, secondUri: string): boolean {
  const comparison = captureFailureSync(
    'malformedUri',
    () => normalizeFileUri(firstUri) === normalizeFileUri(secondUri)
  );
  return comparison.ok && comparison.value;
}
