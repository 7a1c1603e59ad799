import { buildSearchQuery } from '@/src/matching/buildSearchQuery';
import { getValidTrackId } from '@/src/tape/identifiers';
import type { CatalogTrack, StreamingService } from '@/src/tape/types';

import { sanitizeSpotifyQuery } from './spotify/spotifyQuery';

/**
 * Builds an https link to `track` on `service` that needs no sign-in: by ID when the track has a
 * valid one there, otherwise a search. `regionCode` selects the Apple Music storefront.
 */
export function buildSongUrl(
  track: CatalogTrack,
  service: StreamingService,
  regionCode: string
): string {
  const trackId = getValidTrackId(track, service);
  const query = buildSearchQuery(track);
  if (service === 'spotify') {
    const searchPath = `search/${encodeURIComponent(sanitizeSpotifyQuery(query))}`;
    return `https://open.spotify.com/${trackId ? `track/${trackId}` : searchPath}`;
  }
  const path = trackId ? `song/${trackId}` : `search?term=${encodeURIComponent(query)}`;
  return `https://music.apple.com/${regionCode.toLowerCase()}/${path}`;
}
