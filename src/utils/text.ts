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
