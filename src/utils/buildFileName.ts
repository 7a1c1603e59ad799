/**
 * Characters that file systems reserve, that have a meaning in a file URL (`%`, `#`), or that
 * reorder text. Dots are included because Android's `pathPattern` fails on a second dot.
 */
const UNSAFE_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069/\\:*?"<>|.%#]/gu;
const FALLBACK_BASE_NAME = 'Mixtape';

/** Builds a file name from a tape's `title` that is valid on iOS and Android. */
export function buildFileName(title: string, extension: string): string {
  const baseName = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
