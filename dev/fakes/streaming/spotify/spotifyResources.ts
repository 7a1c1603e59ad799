import { getArtworkUrl } from '../catalog/artwork';
import type { FakeSong } from '../catalog/catalog';
import {
  buildJsonResponse,
  slicePage,
  type FakeRequest,
  type FakeResponse,
  type PageRange,
} from '../http';
import type { FakeEntry, FakePlaylist } from '../library';

const EPISODE = {
  id: 'fakeEpisode00000000001',
  type: 'episode',
  name: 'How the Cassette Came Back',
  duration_ms: 1_860_000,
  show: { name: 'Rewind Radio' },
};

const LOCAL_FILE = {
  id: null,
  type: 'track',
  name: 'Kitchen Demo',
  duration_ms: 142_000,
  is_local: true,
  artists: [{ name: 'Sam and Jo' }],
  album: { name: null, images: [] },
  external_ids: {},
};

export function buildSpotifyError(status: number, message: string): FakeResponse {
  return buildJsonResponse(status, { error: { status, message } });
}

export function serializeTrack(song: FakeSong): object {
  return {
    id: song.spotifyId,
    uri: `spotify:track:${song.spotifyId}`,
    type: 'track',
    name: song.version ? `${song.title} - ${song.version}` : song.title,
    duration_ms: song.durationMs,
    explicit: song.contentRating === 'explicit',
    is_local: false,
    is_playable: song.isPlayable,
    artists: song.artist.split(', ').map((name) => ({ name })),
    album: {
      name: song.album,
      images: [{ url: getArtworkUrl(song.album), width: 300, height: 300 }],
    },
    external_ids: { isrc: song.isrc },
    external_urls: { spotify: `https://open.spotify.com/track/${song.spotifyId}` },
  };
}

export function serializeEntry(entry: FakeEntry): object {
  if (entry === 'localFile') {
    return { is_local: true, item: LOCAL_FILE };
  }
  return { is_local: false, item: entry === 'episode' ? EPISODE : entry && serializeTrack(entry) };
}

export function serializePlaylist({ id, name, description, entries }: FakePlaylist): object {
  return {
    id,
    uri: `spotify:playlist:${id}`,
    name,
    description,
    owner: { id: 'fake-user' },
    images: entries.length > 0 ? [{ url: getArtworkUrl(name), width: null, height: null }] : null,
    items: { href: `https://api.spotify.com/v1/playlists/${id}/items`, total: entries.length },
    external_urls: { spotify: `https://open.spotify.com/playlist/${id}` },
  };
}

export function serializePage<Item>(
  request: FakeRequest,
  range: PageRange,
  allItems: readonly Item[],
  serializeItem: (item: Item) => object | null
): object {
  const { items, nextUrl } = slicePage(request, range, allItems);
  return {
    ...range,
    href: request.url.href,
    items: items.map(serializeItem),
    total: allItems.length,
    next: nextUrl?.href ?? null,
  };
}
