import type { CatalogTrack } from '@/src/tape/types';
import { createSuccess, mapResult } from '@/src/utils/result';
import { replaceLoneSurrogates } from '@/src/utils/text';

import type { SendApiRequest } from '../http/apiRequest';
import { checkStatus, parseResponse } from '../http/parseResponse';
import type { Page, StreamingClient } from '../types';
import {
  IsrcResponseSchema,
  PlaylistCollectionSchema,
  PlaylistItemCollectionSchema,
  ResourceIdSchema,
  SearchResponseSchema,
  SongCollectionSchema,
  type Collection,
  type IsrcResponse,
} from './appleMusicSchemas';

// Apple returns 400 above each of these limits.
const SEARCH_PAGE_SIZE = 25;
const LIBRARY_PAGE_SIZE = 100;
const MAX_ISRCS_PER_LOOKUP = 25;

/** Apple documents that library writes appear after a delay, but not its length. */
const WRITE_VISIBILITY_DELAY_MS = 10_000;

type AppleMusicTransport = { sendToCatalog: SendApiRequest; sendToLibrary: SendApiRequest };

function buildPage<Item>({ data, next }: Collection<Item>, nextOffset: number): Page<Item> {
  return { items: data, nextOffset: next ? nextOffset : null };
}

function buildTracksPath(playlistId: string): string {
  return `/library/playlists/${encodeURIComponent(playlistId)}/tracks`;
}

function buildSongReferences(trackIds: readonly string[]): object {
  return { data: trackIds.map((id) => ({ id, type: 'songs' })) };
}

/** A song's own ISRC can differ from the requested one, so `meta.filters` links the two. */
function selectIsrcTracks({ data, meta }: IsrcResponse, isrc: string): CatalogTrack[] {
  const linkedIds = meta?.filters?.isrc[isrc]?.map(({ id }) => id) ?? [];
  return data.filter((track) => track.isrc === isrc || linkedIds.includes(track.serviceTrackId));
}

export function createAppleMusicClient({
  sendToCatalog,
  sendToLibrary,
}: AppleMusicTransport): StreamingClient {
  return {
    service: 'appleMusic',
    capabilities: {
      maxIsrcsPerLookup: MAX_ISRCS_PER_LOOKUP,
      acceptsTracksOnCreate: true,
      writeVisibilityDelayMs: WRITE_VISIBILITY_DELAY_MS,
    },

    async searchTracks(text, offset, signal) {
      const term = replaceLoneSurrogates(text.trim());
      if (!term) {
        return createSuccess({ items: [], nextOffset: null });
      }
      const query = { term, types: 'songs', limit: SEARCH_PAGE_SIZE, offset };
      const response = await sendToCatalog({ path: '/search', query, signal });
      return mapResult(parseResponse(response, SearchResponseSchema), ({ results }) =>
        buildPage(results.songs, offset + SEARCH_PAGE_SIZE)
      );
    },

    async listPlaylists(offset, signal) {
      const query = { limit: LIBRARY_PAGE_SIZE, offset };
      const response = await sendToLibrary({ path: '/library/playlists', query, signal });
      return mapResult(parseResponse(response, PlaylistCollectionSchema), (playlists) =>
        buildPage(playlists, offset + LIBRARY_PAGE_SIZE)
      );
    },

    async listPlaylistItems(playlistId, offset, signal) {
      const query = { include: 'catalog', limit: LIBRARY_PAGE_SIZE, offset };
      const response = await sendToLibrary({ path: buildTracksPath(playlistId), query, signal });
      // Apple returns 404 for a playlist without tracks.
      if (response.ok && response.value.status === 404) {
        return createSuccess({ items: [], nextOffset: null });
      }
      return mapResult(parseResponse(response, PlaylistItemCollectionSchema), (items) =>
        buildPage(items, offset + LIBRARY_PAGE_SIZE)
      );
    },

    async getTracksByIds(trackIds, signal) {
      const query = { ids: trackIds.join(',') };
      const response = await sendToCatalog({ path: '/songs', query, signal });
      return mapResult(
        parseResponse(response, SongCollectionSchema),
        ({ data }) => new Map(data.map((track) => [track.serviceTrackId, track]))
      );
    },

    async getTracksByIsrcs(isrcs, signal) {
      const query = { 'filter[isrc]': isrcs.join(',') };
      const response = await sendToCatalog({ path: '/songs', query, signal });
      return mapResult(
        parseResponse(response, IsrcResponseSchema),
        (songs) => new Map(isrcs.map((isrc) => [isrc, selectIsrcTracks(songs, isrc)]))
      );
    },

    async createPlaylist({ name, description, trackIds }) {
      const body = {
        attributes: { name, description },
        relationships: { tracks: buildSongReferences(trackIds) },
      };
      const response = await sendToLibrary({ path: '/library/playlists', body });
      return parseResponse(response, ResourceIdSchema);
    },

    async addPlaylistTracks(playlistId, trackIds) {
      const body = buildSongReferences(trackIds);
      const response = await sendToLibrary({ path: buildTracksPath(playlistId), body });
      return mapResult(checkStatus(response), () => undefined);
    },

    // The Music app shows an error for a library path, so the first URL only launches it.
    buildPlaylistUrls: (playlistId) => [
      'music://',
      `https://music.apple.com/library/playlist/${encodeURIComponent(playlistId)}`,
    ],
  };
}
