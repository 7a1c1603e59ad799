import { STREAMING_SERVICES, type StreamingService } from '@/src/tape/types';

import { isOriginalVersion, listSongs, type FakeSong } from './catalog/catalog';

const LARGE_PLAYLIST_LENGTH = 2000;

export type FakeEntry = FakeSong | 'episode' | 'localFile' | null;

export type FakePlaylist<Entry = FakeEntry> = {
  service: StreamingService;
  id: string;
  name: string;
  description: string;
  isPublic: boolean;
  entries: Entry[];
  /** Reads omit the playlist before this time, in epoch milliseconds. */
  visibleAt: number;
};

export type FakeLibrary = {
  /** The playlists that requests have created, oldest first. Only these accept new tracks. */
  createdPlaylists: FakePlaylist<FakeSong>[];
  listPlaylists(service: StreamingService): FakePlaylist[];
  createPlaylist(playlist: Omit<FakePlaylist<FakeSong>, 'id'>): FakePlaylist<FakeSong>;
};

function buildPlaylistId(service: StreamingService, index: number): string {
  const suffix = String(index).padStart(10, '0');
  return service === 'spotify' ? `fakePlaylist${suffix}` : `p.fake${suffix}`;
}

function buildInitialPlaylists(service: StreamingService): FakePlaylist[] {
  const originals = listSongs(service).filter(isOriginalVersion);
  const songs = originals.filter((song) => song.isPlayable);
  const entriesByName: Record<string, FakeEntry[]> = {
    'Road Trip': songs.slice(0, 24),
    'Odds and Ends': [
      ...songs.filter((song) => song.exclusiveService),
      'episode',
      'localFile',
      ...originals.filter((song) => !song.isPlayable),
      null,
      ...songs.filter((song) => !song.isrc),
    ],
    'Everything I Love': Array.from(
      { length: LARGE_PLAYLIST_LENGTH },
      (_, index) => songs[index % songs.length] ?? null
    ),
    'Next Summer': [],
  };
  return Object.entries(entriesByName).map(([name, entries], index) => ({
    service,
    id: buildPlaylistId(service, index),
    name,
    description: '',
    isPublic: false,
    entries,
    visibleAt: 0,
  }));
}

export function createFakeLibrary(): FakeLibrary {
  const initialPlaylists = STREAMING_SERVICES.flatMap(buildInitialPlaylists);
  const createdPlaylists: FakePlaylist<FakeSong>[] = [];

  return {
    createdPlaylists,
    listPlaylists: (service) =>
      [...initialPlaylists, ...createdPlaylists].filter(
        (playlist) => playlist.service === service && playlist.visibleAt <= Date.now()
      ),
    createPlaylist(details) {
      const id = buildPlaylistId(
        details.service,
        initialPlaylists.length + createdPlaylists.length
      );
      const playlist = { ...details, id };
      createdPlaylists.push(playlist);
      return playlist;
    },
  };
}
