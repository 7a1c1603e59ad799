import { replaceLoneSurrogates } from '@/src/utils/text';

/** Counted in UTF-16 code units, which is never fewer than Spotify's count of characters. */
const MAX_QUERY_LENGTH = 250;

/**
 * Makes `text` a plain keyword query. Spotify has no escape syntax: it reads `name:` as a field
 * filter, and upper-case AND, OR and NOT as operators.
 */
export function sanitizeSpotifyQuery(text: string): string {
  const keywords = text
    .replace(/[\s:]+/g, ' ')
    .replace(/\b(AND|OR|NOT)\b/g, (operator) => operator.toLowerCase())
    .trim();
  return replaceLoneSurrogates(keywords.slice(0, MAX_QUERY_LENGTH));
}
