import { randomBytes, randomUUID } from 'node:crypto';

import { encodeShareLink } from '@/src/sharing/shareLink';
import { buildSharePayload } from '@/src/sharing/sharePayload';
import { createTape } from '@/src/tape/createTape';
import type { CatalogTrack, Tape } from '@/src/tape/types';

export function buildCatalogTrack(overrides = {}): CatalogTrack {
  return {
    title: 'Paper Moons',
    artist: 'Ada Vale',
    durationMs: 200_000,
    service: 'spotify',
    serviceTrackId: '5feceb66ffc86f38d95278',
    ...overrides,
  };
}

/** Builds tracks titled "Song A1", "Song A2", … for `side`. */
function buildSideTracks(side, trackCount) {
  return Array.from({ length: trackCount }, (_, index) => ({
    title: `Song ${side}${index + 1}`,
    serviceTrackId: `${side}${index}`.padStart(22, '0'),
    side,
  }));
}

/**
 * Builds a stored tape. Pass `sideACount` and `sideBCount` for generated tracks, or `tracks` with
 * the fields that matter to the test. Any other option overrides that field of the tape.
 */
export function buildTape({
  sideACount = 0,
  sideBCount = 0,
  tracks = [...buildSideTracks('A', sideACount), ...buildSideTracks('B', sideBCount)],
  ...overrides
} = {}): Tape {
  const content = {
    title: 'Late Night Drive',
    tracks: tracks.map((track) => buildCatalogTrack({ side: 'A', position: 0, ...track })),
  };
  return { ...createTape(content, new Date(), randomUUID), ...overrides };
}

/** Builds tapes titled "Tape 1", "Tape 2", …, created one second apart in that order. */
export function buildTapes(tapeCount, options = {}): Tape[] {
  return Array.from({ length: tapeCount }, (_, index) =>
    buildTape({
      title: `Tape ${index + 1}`,
      createdAt: new Date(index * 1000).toISOString(),
      ...options,
    })
  );
}

/** See `buildTape` for `tapeOptions`. */
export function buildShareLink(tapeOptions) {
  return encodeShareLink(buildSharePayload(buildTape({ sideACount: 2, ...tapeOptions }), false))
    .value;
}

/** Builds 24 valid tracks whose random text does not fit in a link. */
export function buildIncompressibleTracks() {
  return [...buildSideTracks('A', 12), ...buildSideTracks('B', 12)].map((track) => ({
    ...track,
    title: randomBytes(225).toString('base64'),
    artist: randomBytes(225).toString('base64'),
  }));
}
