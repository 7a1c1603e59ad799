export const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g;

/** The unit of every length limit in the editor and in the schemas. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Replaces each lone surrogate with U+FFFD, because `encodeURIComponent` throws on one. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATES, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** Returns well-formed text of at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  const isTooLong = countCodePoints(text) > maxLength;
  return replaceLoneSurrogates(isTooLong ? [...text].slice(0, maxLength).join('') : text);
}

/**
 * Limits an input's `editedText` to `maxLength` by shortening what was inserted. Truncating the end
 * would delete existing text when the user types in the middle of a full field.
 */
export function limitEditedText(
  previousText: string,
  editedText: string,
  maxLength: number
): string {
  const previous = [...previousText];
  const edited = [...replaceLoneSurrogates(editedText)];
  const excessCount = Math.max(0, edited.length - maxLength);
  const maxSuffixLength = Math.min(previous.length, maxLength);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    previous.at(-1 - suffixLength) === edited.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return edited.toSpliced(maxLength - suffixLength, excessCount).join('');
}
