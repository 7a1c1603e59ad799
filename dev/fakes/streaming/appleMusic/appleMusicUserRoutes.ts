import * as v from 'valibot';

import type { FakeSong } from '../catalog/catalog';
import { injectNullItem, type Faults } from '../faults';
import {
  buildJsonResponse,
  parseJsonBody,
  parsePageRange,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from '../http';
import type { FakeLibrary } from '../library';
import {
  buildAppleMusicError,
  findAppleMusicSongs,
  PARAMETER_ERROR,
  serializeCollection,
  serializeEntry,
  serializePlaylist,
} from './appleMusicResources';

const PAGE_LIMITS = { defaultLimit: 25, maxLimit: 100 };
const WRITE_DELAY_MS = 3000;
const UNKNOWN_SONG_ERROR = buildAppleMusicError(500, 'Unable to update tracks', '50001');
const UNKNOWN_PLAYLIST_ERROR = buildAppleMusicError(404, 'Resource Not Found');

const SongReferencesSchema = v.object({
  data: v.array(v.object({ id: v.string(), type: v.literal('songs') })),
});

const NewPlaylistSchema = v.object({
  attributes: v.object({ name: v.string(), description: v.optional(v.string()) }),
  relationships: v.optional(v.object({ tracks: SongReferencesSchema })),
});

export function createAppleMusicUserRoutes(
  faults: Faults,
  library: FakeLibrary,
  storefront: string
): Route[] {
  /** Returns `undefined` when any of `references` is unknown in the account's storefront. */
  function resolveSongs(references: readonly { id: string }[]): FakeSong[] | undefined {
    const songIds = references.map(({ id }) => id);
    const songs = findAppleMusicSongs(songIds, storefront);
    return songs.length === songIds.length ? songs : undefined;
  }

  function getStorefront(): FakeResponse {
    return buildJsonResponse(200, { data: [{ id: storefront, type: 'storefronts' }] });
  }

  function listPlaylists(request: FakeRequest): FakeResponse {
    const range = parsePageRange(request, PAGE_LIMITS);
    if (!range) {
      return PARAMETER_ERROR;
    }
    const playlists = injectNullItem(faults, request, library.listPlaylists('appleMusic'));
    return buildJsonResponse(
      200,
      serializeCollection(request, range, playlists, (item) => item && serializePlaylist(item))
    );
  }

  function listTracks(request: FakeRequest, playlistId: string): FakeResponse {
    const playlist = library.listPlaylists('appleMusic').find(({ id }) => id === playlistId);
    const range = parsePageRange(request, PAGE_LIMITS);
    if (!playlist || !range) {
      return playlist ? PARAMETER_ERROR : UNKNOWN_PLAYLIST_ERROR;
    }
    if (playlist.entries.length <= range.offset) {
      return buildAppleMusicError(404, 'No related resources', '40403');
    }
    const includesCatalog = request.url.searchParams.get('include') === 'catalog';
    const tracks = serializeCollection(request, range, playlist.entries, (entry) =>
      serializeEntry(entry, storefront, includesCatalog)
    );
    return buildJsonResponse(200, tracks);
  }

  function createPlaylist(request: FakeRequest): FakeResponse {
    const body = parseJsonBody(request, NewPlaylistSchema);
    if (!body) {
      return PARAMETER_ERROR;
    }
    const songs = resolveSongs(body.relationships?.tracks.data ?? []);
    if (!songs) {
      return UNKNOWN_SONG_ERROR;
    }
    const playlist = library.createPlaylist({
      service: 'appleMusic',
      name: body.attributes.name,
      description: body.attributes.description ?? '',
      isPublic: false,
      entries: songs,
      visibleAt: faults.triggerFault('delayedWrite', request) ? Date.now() + WRITE_DELAY_MS : 0,
    });
    return buildJsonResponse(201, { data: [serializePlaylist(playlist)] });
  }

  function addTracks(request: FakeRequest, playlistId: string): FakeResponse {
    const playlist = library.createdPlaylists.find(({ id }) => id === playlistId);
    const body = parseJsonBody(request, SongReferencesSchema);
    if (!playlist || !body) {
      return playlist ? PARAMETER_ERROR : UNKNOWN_PLAYLIST_ERROR;
    }
    const songs = resolveSongs(body.data);
    if (!songs) {
      return UNKNOWN_SONG_ERROR;
    }
    playlist.entries.push(...songs);
    return { status: 204, body: '' };
  }

  return [
    [/^GET \/v1\/me\/storefront$/, getStorefront],
    [/^GET \/v1\/me\/library\/playlists$/, listPlaylists],
    [/^POST \/v1\/me\/library\/playlists$/, createPlaylist],
    [/^GET \/v1\/me\/library\/playlists\/([^/]+)\/tracks$/, listTracks],
    [/^POST \/v1\/me\/library\/playlists\/([^/]+)\/tracks$/, addTracks],
  ];
}
