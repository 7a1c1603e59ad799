import type { CatalogTrack } from '@/src/tape/types';
import { createSuccess, mapResult } from '@/src/utils/result';
import { truncateText } from '@/src/utils/text';

import type { SendApiRequest } from '../http/apiRequest';
import { checkStatus, parseResponse } from '../http/parseResponse';
import type { Page, StreamingClient, StreamingResult } from '../types';
import { sanitizeSpotifyQuery } from './spotifyQuery';
import {
  CreatedPlaylistSchema,
  PlaylistItemPageSchema,
  PlaylistPageSchema,
  SearchResponseSchema,
  TracksResponseSchema,
} from './spotifySchemas';

// Spotify returns an error above each of these limits.
const SEARCH_PAGE_SIZE = 10;
const MAX_SEARCH_OFFSET = 1000 - SEARCH_PAGE_SIZE;
const LIBRARY_PAGE_SIZE = 50;
const MAX_NAME_LENGTH = 100;
const MAX_DESCRIPTION_LENGTH = 300;

/** Spotify rejects a line break in a playlist's name or description. */
function formatPlaylistText(text: string, maxLength: number): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), maxLength);
}

function buildItemsPath(playlistId: string): string {
  return `/playlists/${encodeURIComponent(playlistId)}/items`;
}

export function createSpotifyClient(send: SendApiRequest): StreamingClient {
  async function searchCatalog(
    searchQuery: string,
    offset: number,
    signal?: AbortSignal
  ): Promise<StreamingResult<Page<CatalogTrack>>> {
    const query = { q: searchQuery, type: 'track', limit: SEARCH_PAGE_SIZE, offset };
    const response = await send({ path: '/search', query, signal });
    return mapResult(parseResponse(response, SearchResponseSchema), ({ tracks }) =>
      offset + SEARCH_PAGE_SIZE > MAX_SEARCH_OFFSET ? { ...tracks, nextOffset: null } : tracks
    );
  }

  return {
    service: 'spotify',
    capabilities: { maxIsrcsPerLookup: 1, acceptsTracksOnCreate: false, writeVisibilityDelayMs: 0 },

    async searchTracks(text, offset, signal) {
      const keywords = sanitizeSpotifyQuery(text);
      return keywords
        ? searchCatalog(keywords, offset, signal)
        : createSuccess({ items: [], nextOffset: null });
    },

    async listPlaylists(offset, signal) {
      const query = { limit: LIBRARY_PAGE_SIZE, offset };
      const response = await send({ path: '/me/playlists', query, signal });
      return parseResponse(response, PlaylistPageSchema);
    },

    async listPlaylistItems(playlistId, offset, signal) {
      const query = { additional_types: 'episode', limit: LIBRARY_PAGE_SIZE, offset };
      const response = await send({ path: buildItemsPath(playlistId), query, signal });
      return parseResponse(response, PlaylistItemPageSchema);
    },

    async getTracksByIds(trackIds, signal) {
      const response = await send({ path: '/tracks', query: { ids: trackIds.join(',') }, signal });
      return mapResult(parseResponse(response, TracksResponseSchema), ({ tracks }) => {
        // Paired by index, because a relinked track has a different ID from the requested one.
        const entries = trackIds.flatMap((trackId, index) => {
          const track = tracks[index];
          return track ? [[trackId, track] as const] : [];
        });
        return new Map(entries);
      });
    },

    async getTracksByIsrcs(isrcs, signal) {
      const [isrc] = isrcs;
      if (!isrc || isrcs.length > 1) {
        throw new Error(`isrcs has length ${isrcs.length}; Spotify requires exactly 1`);
      }
      const page = await searchCatalog(`isrc:${isrc}`, 0, signal);
      return mapResult(page, ({ items }) => new Map([[isrc, items]]));
    },

    async createPlaylist({ name, description }) {
      const body = {
        name: formatPlaylistText(name, MAX_NAME_LENGTH),
        description: formatPlaylistText(description, MAX_DESCRIPTION_LENGTH),
        public: false,
      };
      const response = await send({ path: '/me/playlists', body });
      return mapResult(parseResponse(response, CreatedPlaylistSchema), ({ id }) => id);
    },

    async addPlaylistTracks(playlistId, trackIds) {
      const body = { uris: trackIds.map((trackId) => `spotify:track:${trackId}`) };
      const response = await send({ path: buildItemsPath(playlistId), body });
      return mapResult(checkStatus(response), () => undefined);
    },

    buildPlaylistUrls(playlistId) {
      const encodedId = encodeURIComponent(playlistId);
      return [`spotify:playlist:${encodedId}`, `https://open.spotify.com/playlist/${encodedId}`];
    },
  };
}
