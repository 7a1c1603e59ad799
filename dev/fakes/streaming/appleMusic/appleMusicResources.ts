import { getArtworkUrl } from '../catalog/artwork';
import { listSongs, type FakeSong } from '../catalog/catalog';
import {
  buildJsonResponse,
  slicePage,
  type FakeRequest,
  type FakeResponse,
  type PageRange,
} from '../http';
import type { FakeEntry, FakePlaylist } from '../library';

/** An Apple Music playlist holds no episodes; a music video is its entry that is not a song. */
const MUSIC_VIDEO = {
  id: 'i.fakeVideo',
  type: 'library-music-videos',
  attributes: {
    name: 'How the Cassette Came Back',
    artistName: 'Rewind Radio',
    playParams: { id: 'i.fakeVideo', kind: 'musicVideo', catalogId: '999' },
  },
};

const UPLOAD = {
  id: 'i.fakeUpload',
  type: 'library-songs',
  attributes: {
    name: 'Kitchen Demo',
    artistName: 'Sam and Jo',
    playParams: { id: 'i.fakeUpload', kind: 'song' },
  },
  relationships: { catalog: { data: [] } },
};

export function buildAppleMusicError(
  status: number,
  title: string,
  code = `${status}00`
): FakeResponse {
  return buildJsonResponse(status, { errors: [{ status: String(status), code, title }] });
}

export const PARAMETER_ERROR = buildAppleMusicError(400, 'Invalid Parameter Value', '40005');

/** Each storefront has its own ID for a song. */
export function buildSongId(song: FakeSong, storefront: string): string {
  return `${parseInt(storefront, 36)}${String(song.catalogNumber).padStart(6, '0')}`;
}

/** Omits the IDs that are unknown in `storefront`. */
export function findAppleMusicSongs(songIds: readonly string[], storefront: string): FakeSong[] {
  const songs = listSongs('appleMusic');
  return songIds.flatMap((id) => songs.find((song) => buildSongId(song, storefront) === id) ?? []);
}

function serializeAttributes(song: FakeSong): object {
  return {
    name: song.version ? `${song.title} (${song.version})` : song.title,
    // Apple joins the last of several artists with an ampersand.
    artistName: song.artist.replace(/, ([^,&]+)$/, ' & $1'),
    albumName: song.album,
    durationInMillis: song.durationMs,
    contentRating: song.contentRating,
    artwork: { url: getArtworkUrl(song.album), width: 3000, height: 3000 },
  };
}

export function serializeSong(song: FakeSong, storefront: string): object {
  const id = buildSongId(song, storefront);
  return {
    id,
    type: 'songs',
    attributes: {
      ...serializeAttributes(song),
      isrc: song.isrc,
      url: `https://music.apple.com/${storefront}/song/${id}`,
      playParams: song.isPlayable ? { id, kind: 'song' } : undefined,
    },
  };
}

export function serializeEntry(
  entry: FakeEntry,
  storefront: string,
  includesCatalog: boolean
): object | null {
  if (entry === null) {
    return null;
  }
  if (typeof entry === 'string') {
    return entry === 'episode' ? MUSIC_VIDEO : UPLOAD;
  }
  const id = `i.fake${entry.catalogNumber}`;
  const playParams = { id, kind: 'song', catalogId: buildSongId(entry, storefront) };
  const relationships = { catalog: { data: [serializeSong(entry, storefront)] } };
  return {
    id,
    type: 'library-songs',
    attributes: {
      ...serializeAttributes(entry),
      playParams: entry.isPlayable ? playParams : undefined,
    },
    relationships: includesCatalog ? relationships : undefined,
  };
}

export function serializePlaylist({ id, name, description, entries }: FakePlaylist): object {
  return {
    id,
    type: 'library-playlists',
    attributes: {
      name,
      description: description ? { standard: description } : undefined,
      artwork: entries.length > 0 ? { url: getArtworkUrl(name) } : undefined,
      canEdit: true,
      isPublic: false,
      hasCatalog: false,
    },
  };
}

export function serializeCollection<Item>(
  request: FakeRequest,
  range: PageRange,
  allItems: readonly Item[],
  serializeItem: (item: Item) => object | null
): object {
  const { items, nextUrl } = slicePage(request, range, allItems);
  nextUrl?.searchParams.delete('limit');
  return {
    data: items.map(serializeItem),
    next: nextUrl && `${nextUrl.pathname}${nextUrl.search}`,
    meta: { total: allItems.length },
  };
}
