import { listSongs, searchSongs } from '../catalog/catalog';
import { injectNullItem, type Faults } from '../faults';
import {
  buildJsonResponse,
  parsePageRange,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from '../http';
import {
  buildSongId,
  findAppleMusicSongs,
  PARAMETER_ERROR,
  serializeCollection,
  serializeSong,
} from './appleMusicResources';

const SEARCH_LIMITS = { defaultLimit: 5, maxLimit: 25 };
const MAX_ISRCS = 25;
const MAX_SONG_IDS = 300;
const EMPTY_SEARCH_BODY = { results: {}, meta: { results: { order: [], rawOrder: [] } } };

function searchCatalog(faults: Faults, request: FakeRequest, storefront: string): FakeResponse {
  const term = request.url.searchParams.get('term');
  const range = parsePageRange(request, SEARCH_LIMITS);
  if (!term || !range || request.url.searchParams.get('types') !== 'songs') {
    return PARAMETER_ERROR;
  }
  const matches = injectNullItem(faults, request, searchSongs('appleMusic', term));
  if (matches.length <= range.offset) {
    return buildJsonResponse(200, EMPTY_SEARCH_BODY);
  }
  const songs = serializeCollection(
    request,
    range,
    matches,
    (song) => song && serializeSong(song, storefront)
  );
  return buildJsonResponse(200, { results: { songs } });
}

function getSongsByIsrcs(isrcs: readonly string[], storefront: string): FakeResponse {
  if (isrcs.length > MAX_ISRCS) {
    return PARAMETER_ERROR;
  }
  const songs = listSongs('appleMusic').filter(({ isrc }) => isrc && isrcs.includes(isrc));
  const references = isrcs.map((isrc) => [
    isrc,
    songs
      .filter((song) => song.isrc === isrc)
      .map((song) => ({ id: buildSongId(song, storefront), type: 'songs' })),
  ]);
  return buildJsonResponse(200, {
    data: songs.map((song) => serializeSong(song, storefront)),
    meta: { filters: { isrc: Object.fromEntries(references) } },
  });
}

function getSongsByIds(songIds: readonly string[], storefront: string): FakeResponse {
  if (songIds.length > MAX_SONG_IDS || !songIds.every((id) => /^\d+$/.test(id))) {
    return PARAMETER_ERROR;
  }
  const songs = findAppleMusicSongs(songIds, storefront);
  return buildJsonResponse(200, { data: songs.map((song) => serializeSong(song, storefront)) });
}

function getSongs({ url }: FakeRequest, storefront: string): FakeResponse {
  const isrcs = url.searchParams.get('filter[isrc]');
  return isrcs
    ? getSongsByIsrcs(isrcs.split(','), storefront)
    : getSongsByIds((url.searchParams.get('ids') ?? '').split(','), storefront);
}

export function createAppleMusicCatalogRoutes(faults: Faults): Route[] {
  return [
    [
      /^GET \/v1\/catalog\/([a-z]{2})\/search$/,
      (request, storefront) => searchCatalog(faults, request, storefront),
    ],
    [/^GET \/v1\/catalog\/([a-z]{2})\/songs$/, getSongs],
  ];
}
