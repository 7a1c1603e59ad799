import type { Services } from '@/src/services/services';
import { findLinkUnwrapPath, type UnwrapPath } from '@/src/sharing/incomingUrl';
import { encodeShareLink } from '@/src/sharing/shareLink';
import { buildSharePayload } from '@/src/sharing/sharePayload';
import { saveTape } from '@/src/storage/tapeStorage';
import { createTape, type TapeContent } from '@/src/tape/createTape';
import { importTracks } from '@/src/tape/importTracks';
import type { CatalogTrack, CreateUuid, Tape } from '@/src/tape/types';

import { getArtworkUrl } from '../fakes/streaming/catalog/artwork';
import { isOriginalVersion, listSongs, type FakeSong } from '../fakes/streaming/catalog/catalog';

/** `songRange` is a slice of the fake catalogue. */
type SampleTape = TapeContent & { songRange: [start: number, end: number] };

const OWN_SAMPLES: SampleTape[] = [
  {
    title: 'Thirty!',
    toLine: 'Priya',
    designId: 'birthday-pop',
    stripeColor: '#FF2D92',
    songRange: [60, 78],
  },
  {
    title: 'Best of the Year',
    designId: 'gold-foil',
    fontId: 'condensed',
    stripeColor: '#F7B32B',
    songRange: [78, 102],
  },
  {
    title: 'Sunday Morning',
    designId: 'ice-blue',
    fontId: 'handwriting',
    stripeColor: '#2563EB',
    songRange: [40, 49],
  },
  {
    title: 'Late Night Drive',
    toLine: 'Sam',
    fromLine: 'Alex',
    linerNotes: 'For the long way home.',
    songRange: [7, 13],
  },
];

const RECEIVED_SAMPLE: SampleTape = {
  title: 'Us, so far',
  toLine: 'Alex',
  fromLine: 'Sam',
  linerNotes: 'Side A is how we met. Side B is everything since.',
  designId: 'love-letter',
  fontId: 'script',
  stripeColor: '#8E3B5A',
  songRange: [0, 10],
};

const NOTES_BY_TITLE = new Map([
  ['Dreams', 'playing in the café when you walked in'],
  ['Midnight City', 'the last train we never caught'],
]);

function buildCatalogTrack(song: FakeSong): CatalogTrack {
  return {
    ...song,
    service: 'spotify',
    serviceTrackId: song.spotifyId,
    artworkUrl: getArtworkUrl(song.album),
  };
}

function buildSampleTape(sample: SampleTape, createdAt: Date, createUuid: CreateUuid): Tape {
  const songs = listSongs('spotify')
    .filter(isOriginalVersion)
    .slice(...sample.songRange);
  const emptyTape = createTape(sample, createdAt, createUuid);
  const tape = importTracks(emptyTape, songs.map(buildCatalogTrack), 'A', createUuid);
  const tracks = tape.tracks.map((track) => ({ ...track, note: NOTES_BY_TITLE.get(track.title) }));
  return { ...tape, tracks };
}

export async function saveSampleTapes({ storage, createUuid }: Services): Promise<void> {
  for (const [index, sample] of OWN_SAMPLES.entries()) {
    await saveTape(storage, buildSampleTape(sample, new Date(Date.now() + index), createUuid));
  }
}

/** Builds the route that a link to the received sample opens. */
export function buildSampleUnwrapPath({ createUuid }: Services): UnwrapPath {
  const tape = buildSampleTape(RECEIVED_SAMPLE, new Date(), createUuid);
  const link = encodeShareLink(buildSharePayload(tape, true));
  const path = link.ok && findLinkUnwrapPath(link.value);
  if (!path) {
    throw new Error('RECEIVED_SAMPLE does not fit in a link');
  }
  return path;
}
