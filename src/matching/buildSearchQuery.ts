import { countCodePoints, truncateText } from '@/src/utils/text';

import { splitTitle } from './splitTitle';
import type { TrackMetadata } from './types';

const MAX_QUERY_LENGTH = 250;
const MAX_ARTIST_LENGTH = 80;

/** Services list a long cast differently, and one unknown name can empty a search. */
const MAX_ARTIST_COUNT = 2;
const ARTIST_SEPARATOR = /, | & | (?:feat\.?|featuring|ft\.) /i;

/** Quotes and colons are phrase and field operators in Spotify's search. */
const SEARCH_SEPARATORS = /(?:["“”,\s]|(?<!\d):)+/g;

function joinTerms(terms: readonly string[], maxLength: number): string {
  return truncateText(terms.join(' ').replace(SEARCH_SEPARATORS, ' '), maxLength).trim();
}

/** Returns the text that finds `source` on the other service. */
export function buildSearchQuery(source: Pick<TrackMetadata, 'title' | 'artist'>): string {
  const artistTerms = source.artist.split(ARTIST_SEPARATOR, MAX_ARTIST_COUNT);
  const titleTerms = splitTitle(source.title)
    .filter(({ type }) => type === 'name' || type === 'subtitle' || type === 'version')
    .map(({ text }) => text);
  const artist = joinTerms(artistTerms, MAX_ARTIST_LENGTH);
  const title = joinTerms(titleTerms, MAX_QUERY_LENGTH - countCodePoints(artist) - 1);
  return `${title} ${artist}`.trim();
}
