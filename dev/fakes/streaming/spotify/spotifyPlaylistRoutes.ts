import * as v from 'valibot';

import { injectNullItem, type Faults } from '../faults';
import {
  buildJsonResponse,
  getBearerToken,
  parseJsonBody,
  parsePageRange,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from '../http';
import type { FakeLibrary } from '../library';
import { readScopes } from '../tokens';
import { findSpotifySong } from './spotifyCatalogRoutes';
import {
  buildSpotifyError,
  serializeEntry,
  serializePage,
  serializePlaylist,
} from './spotifyResources';

const PAGE_LIMITS = { defaultLimit: 20, maxLimit: 50 };
const TRACK_URI_PREFIX = 'spotify:track:';
const SCOPE_ERROR = buildSpotifyError(403, 'Insufficient client scope');
const LIMIT_ERROR = buildSpotifyError(400, 'Invalid limit');

const NewPlaylistSchema = v.object({
  name: v.pipe(v.string(), v.regex(/^.{1,100}$/)),
  description: v.optional(v.pipe(v.string(), v.regex(/^.{0,300}$/))),
  public: v.optional(v.boolean()),
});

const NewItemsSchema = v.object({
  uris: v.pipe(
    v.array(v.pipe(v.string(), v.startsWith(TRACK_URI_PREFIX))),
    v.minLength(1),
    v.maxLength(100)
  ),
});

function hasScope(request: FakeRequest, scope: string): boolean {
  return readScopes(getBearerToken(request)).includes(scope);
}

export function createSpotifyPlaylistRoutes(faults: Faults, library: FakeLibrary): Route[] {
  function listPlaylists(request: FakeRequest): FakeResponse {
    const range = parsePageRange(request, PAGE_LIMITS);
    if (!hasScope(request, 'playlist-read-private')) {
      return SCOPE_ERROR;
    }
    if (!range) {
      return LIMIT_ERROR;
    }
    const playlists = injectNullItem(faults, request, library.listPlaylists('spotify'));
    const page = serializePage(
      request,
      range,
      playlists,
      (item) => item && serializePlaylist(item)
    );
    return buildJsonResponse(200, page);
  }

  function listItems(request: FakeRequest, playlistId: string): FakeResponse {
    const playlist = library.listPlaylists('spotify').find(({ id }) => id === playlistId);
    const range = parsePageRange(request, PAGE_LIMITS);
    if (!playlist) {
      return buildSpotifyError(404, 'Resource not found');
    }
    return range
      ? buildJsonResponse(200, serializePage(request, range, playlist.entries, serializeEntry))
      : LIMIT_ERROR;
  }

  function createPlaylist(request: FakeRequest): FakeResponse {
    const body = parseJsonBody(request, NewPlaylistSchema);
    if (!body) {
      return buildSpotifyError(400, 'Invalid name or description');
    }
    const { name, description = '', public: isPublic = true } = body;
    if (!hasScope(request, isPublic ? 'playlist-modify-public' : 'playlist-modify-private')) {
      return SCOPE_ERROR;
    }
    const playlist = library.createPlaylist({
      service: 'spotify',
      name,
      description,
      isPublic,
      entries: [],
      visibleAt: 0,
    });
    return buildJsonResponse(201, serializePlaylist(playlist));
  }

  function addItems(request: FakeRequest, playlistId: string): FakeResponse {
    const playlist = library.createdPlaylists.find(({ id }) => id === playlistId);
    const uris = parseJsonBody(request, NewItemsSchema)?.uris;
    if (!playlist) {
      return buildSpotifyError(403, 'Forbidden');
    }
    if (!uris) {
      return buildSpotifyError(400, 'Invalid uris');
    }
    const songs = uris.flatMap((uri) => findSpotifySong(uri.slice(TRACK_URI_PREFIX.length)) ?? []);
    if (songs.length < uris.length) {
      return buildSpotifyError(400, 'Payload contains a non-existing ID');
    }
    playlist.entries.push(...songs);
    return buildJsonResponse(201, { snapshot_id: `snapshot-${playlist.entries.length}` });
  }

  return [
    [/^GET \/v1\/me\/playlists$/, listPlaylists],
    [/^POST \/v1\/me\/playlists$/, createPlaylist],
    [/^GET \/v1\/playlists\/([^/]+)\/items$/, listItems],
    [/^POST \/v1\/playlists\/([^/]+)\/items$/, addItems],
  ];
}
