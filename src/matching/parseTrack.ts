import { splitArtists, splitGuests } from './splitArtists';
import { splitTitle, type SegmentType, type TitleSegment } from './splitTitle';
import type { TrackMetadata } from './types';
import {
  findAlbumVersionKinds,
  findVersionKinds,
  getFilmWords,
  getVersionDetails,
} from './vocabulary';
import { buildKey, isSubset, splitWords } from './words';

/** A track's metadata in the normalized form that the rules compare. */
export type ParsedTrack = TrackMetadata & {
  nameWords: string[];
  nameKey: string;
  subtitleWords: string[];
  /** The name and subtitles, in their original order. */
  titleWords: string[];
  releaseWords: string[];
  filmWords: string[];
  /** Version kinds that the title or album states, such as `live`. */
  versionKinds: string[];
  versionDetails: string[];
  /** Empty when the album is unknown. */
  albumKey: string;
  albumWords: string[];
  artists: string[][];
  /** Artists that the title credits. */
  guests: string[][];
  /** Every word of the title and artist fields. */
  allWords: string[];
};

const ALBUM_FORMAT_SUFFIX = / (- Single|(- )?EP)$/;

function getWords(segments: readonly TitleSegment[], ...types: SegmentType[]): string[] {
  return segments.filter(({ type }) => types.includes(type)).flatMap(({ words }) => words);
}

/** "Elm Cast Version" by Elm Cast only repeats the artist, and one service omits it. */
function isOtherVersion({ type, words }: TitleSegment, artistWords: readonly string[]): boolean {
  return type === 'version' && buildKey(words) !== buildKey([...artistWords, 'version']);
}

export function parseTrack(track: TrackMetadata): ParsedTrack {
  const segments = splitTitle(track.title);
  const artistWords = splitWords(track.artist);
  const versions = segments.filter((segment) => isOtherVersion(segment, artistWords));
  const credits = segments.filter(({ type }) => type === 'credit');
  const nameWords = getWords(segments, 'name');
  const albumSegments = splitTitle(track.album?.replace(ALBUM_FORMAT_SUFFIX, '') ?? '');
  const albumVersionKinds = albumSegments
    .filter(({ words }) => buildKey(words) !== buildKey(nameWords))
    .flatMap(({ words }) => findAlbumVersionKinds(words));
  return {
    title: track.title,
    artist: track.artist,
    durationMs: track.durationMs,
    explicit: track.explicit,
    nameWords,
    nameKey: buildKey(nameWords),
    subtitleWords: getWords(segments, 'subtitle'),
    titleWords: getWords(segments, 'name', 'subtitle'),
    filmWords: getFilmWords(getWords(segments, 'soundtrack')),
    releaseWords: getWords(segments, 'release'),
    versionKinds: [
      ...versions.flatMap(({ words }) => findVersionKinds(words)),
      ...albumVersionKinds,
    ],
    versionDetails: versions.flatMap(({ words }) => getVersionDetails(words)),
    albumKey: buildKey(getWords(albumSegments, 'name')),
    albumWords: albumSegments.flatMap(({ words }) => words),
    artists: splitArtists(track.artist),
    guests: credits.flatMap(({ text }) => splitGuests(text)),
    allWords: [...segments.flatMap(({ words }) => words), ...artistWords],
  };
}

export function haveSameAlbum(first: ParsedTrack, second: ParsedTrack): boolean {
  return first.albumKey !== '' && first.albumKey === second.albumKey;
}

/** Whether the album is named after the song, as a single is. */
export function isTitleTrack(track: ParsedTrack): boolean {
  return track.albumKey === track.nameKey;
}

/** Whether each of `words` is in the title, artist or album of `track`. */
export function isMentioned(words: readonly string[], track: ParsedTrack): boolean {
  return isSubset(words, [...track.allWords, ...track.albumWords]);
}
