import type { StreamingService } from '@/src/tape/types';
import { foldText } from '@/src/utils/foldText';

import { FIXTURE_ISRC_PREFIX, FIXTURE_ROWS, SPOTIFY_ONLY_FIXTURE_TITLE } from './fixtureSongs';
import { SONG_ROWS, type SongFlag, type SongRow } from './songRows';

const MAX_VERSIONS_PER_SONG = 10;
const FIRST_FIXTURE_NUMBER = 90_000;

export type FakeSong = {
  /** Unique in the catalogue. An Apple Music ID combines it with the storefront. */
  catalogNumber: number;
  spotifyId: string;
  isrc?: string;
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  /** A qualifier such as "Live", which each service appends to the title in its own style. */
  version?: string;
  contentRating?: 'explicit' | 'clean';
  exclusiveService?: StreamingService;
  isPlayable: boolean;
};

function getExclusiveService(flags: readonly SongFlag[]): StreamingService | undefined {
  if (flags.includes('spotifyOnly')) {
    return 'spotify';
  }
  return flags.includes('appleMusicOnly') ? 'appleMusic' : undefined;
}

function buildIdentifiers(
  catalogNumber: number
): Pick<FakeSong, 'catalogNumber' | 'spotifyId' | 'isrc'> {
  return {
    catalogNumber,
    spotifyId: `fakeTrack${String(catalogNumber).padStart(13, '0')}`,
    isrc: `ZZDSD26${String(catalogNumber).padStart(5, '0')}`,
  };
}

/** Returns how the version that `flag` adds differs from `original`, if it adds one. */
function getVersionChanges(original: FakeSong, flag: SongFlag): Partial<FakeSong> | undefined {
  switch (flag) {
    case 'explicit':
      return { contentRating: 'clean' };
    case 'compilation':
      return { album: `The Essential ${original.artist}`, isrc: original.isrc };
    case 'live':
      return {
        version: 'Live',
        album: `${original.artist} Live`,
        durationMs: original.durationMs + 3000,
      };
    case 'karaoke':
      return {
        title: `${original.title} (Originally Performed by ${original.artist})`,
        version: 'Karaoke Version',
        artist: 'Singalong Studio',
        album: 'Karaoke Night',
        durationMs: original.durationMs + 1000,
        exclusiveService: undefined,
      };
    default:
      return undefined;
  }
}

function buildVersions(row: SongRow, rowIndex: number): FakeSong[] {
  const [title, artist, album, durationSeconds, ...flags] = row;
  const identifiers = buildIdentifiers(rowIndex * MAX_VERSIONS_PER_SONG);
  const original: FakeSong = {
    ...identifiers,
    isrc: flags.includes('noIsrc') ? undefined : identifiers.isrc,
    title,
    artist,
    album,
    durationMs: durationSeconds * 1000,
    contentRating: flags.includes('explicit') ? 'explicit' : undefined,
    exclusiveService: getExclusiveService(flags),
    isPlayable: !flags.includes('unavailable'),
  };
  const otherVersions = flags
    .flatMap((flag) => getVersionChanges(original, flag) ?? [])
    .map((changes, index) => ({
      ...original,
      ...buildIdentifiers(original.catalogNumber + index + 1),
      ...changes,
    }));
  return [original, ...otherVersions];
}

const FIXTURE_SONGS = FIXTURE_ROWS.map(
  ([title, artist, durationMs, spotifyId], index): FakeSong => ({
    catalogNumber: FIRST_FIXTURE_NUMBER + index * MAX_VERSIONS_PER_SONG,
    spotifyId,
    isrc: `${FIXTURE_ISRC_PREFIX}${index}`,
    title,
    artist,
    album: title,
    durationMs,
    exclusiveService: title === SPOTIFY_ONLY_FIXTURE_TITLE ? 'spotify' : undefined,
    isPlayable: true,
  })
);

const SONGS = [...SONG_ROWS.flatMap(buildVersions), ...FIXTURE_SONGS];

export function listSongs(service: StreamingService): FakeSong[] {
  return SONGS.filter((song) => (song.exclusiveService ?? service) === service);
}

export function isOriginalVersion(song: FakeSong): boolean {
  return song.catalogNumber % MAX_VERSIONS_PER_SONG === 0;
}

function splitWords(text: string): string[] {
  return foldText(text.replace(/['’]/g, '')).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function hasWordPrefixes(text: string, prefixes: readonly string[]): boolean {
  const words = splitWords(text);
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the songs that match every word of `query`. Those that need the album for it are last. */
export function searchSongs(service: StreamingService, query: string): FakeSong[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) {
    return [];
  }
  const matches = listSongs(service).filter(({ title, version = '', artist, album }) =>
    hasWordPrefixes(`${title} ${version} ${artist} ${album}`, queryWords)
  );
  const bestMatches = matches.filter(({ title, artist }) =>
    hasWordPrefixes(`${title} ${artist}`, queryWords)
  );
  return [...new Set([...bestMatches, ...matches])];
}
