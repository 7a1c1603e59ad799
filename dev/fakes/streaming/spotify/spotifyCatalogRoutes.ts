import { listSongs, searchSongs, type FakeSong } from '../catalog/catalog';
import { injectNullItem, type Faults } from '../faults';
import {
  buildJsonResponse,
  parsePageRange,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from '../http';
import { buildSpotifyError, serializePage, serializeTrack } from './spotifyResources';

const SEARCH_LIMITS = { defaultLimit: 5, maxLimit: 10 };
const MAX_SEARCH_RESULTS = 1000;
const MAX_QUERY_LENGTH = 250;
const MAX_TRACK_IDS = 100;
const BASE62_ID_PATTERN = /^[0-9A-Za-z]{22}$/;
const QUERY_SYNTAX_PATTERN = /\b(isrc|track|artist|album|year):/i;

export function findSpotifySong(spotifyId: string): FakeSong | undefined {
  return listSongs('spotify').find((song) => song.spotifyId === spotifyId);
}

/** Of the field filters, only a single `isrc:` is implemented. Any other matches nothing. */
function evaluateQuery(query: string): FakeSong[] {
  const isrc = /^isrc:(\w+)$/.exec(query)?.[1];
  if (isrc) {
    return listSongs('spotify').filter((song) => song.isrc === isrc);
  }
  return QUERY_SYNTAX_PATTERN.test(query) ? [] : searchSongs('spotify', query);
}

function searchTracks(faults: Faults, request: FakeRequest): FakeResponse {
  const query = request.url.searchParams.get('q');
  const range = parsePageRange(request, SEARCH_LIMITS);
  if (!query || request.url.searchParams.get('type') !== 'track') {
    return buildSpotifyError(400, 'Missing parameter q or type');
  }
  if (query.length > MAX_QUERY_LENGTH) {
    return buildSpotifyError(400, 'Query exceeds maximum length of 250 characters');
  }
  if (!range || range.offset + range.limit > MAX_SEARCH_RESULTS) {
    return buildSpotifyError(400, 'Invalid limit');
  }
  const songs = injectNullItem(faults, request, evaluateQuery(query));
  const tracks = serializePage(request, range, songs, (song) => song && serializeTrack(song));
  return buildJsonResponse(200, { tracks });
}

function getTracks(request: FakeRequest): FakeResponse {
  const ids = (request.url.searchParams.get('ids') ?? '').split(',');
  if (ids.length > MAX_TRACK_IDS) {
    return buildSpotifyError(400, 'Too many ids requested');
  }
  if (!ids.every((id) => BASE62_ID_PATTERN.test(id))) {
    return buildSpotifyError(400, 'Invalid base62 id');
  }
  const tracks = ids.map(findSpotifySong).map((song) => (song ? serializeTrack(song) : null));
  return buildJsonResponse(200, { tracks });
}

export function createSpotifyCatalogRoutes(faults: Faults): Route[] {
  return [
    [/^GET \/v1\/search$/, (request) => searchTracks(faults, request)],
    [/^GET \/v1\/tracks$/, getTracks],
  ];
}
