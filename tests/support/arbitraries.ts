import * as fc from 'fast-check';

import { MAX_DURATION_MS, MAX_LENGTHS, MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { STREAMING_SERVICES } from '@/src/tape/types';

import { buildTape } from './builders';

/** Checks a fast-check property with a fixed seed, so that a failure is reproducible. */
export function assertProperty(property) {
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

/** Any well-formed text. With `size: 'max'`, lengths are spread up to the limit. */
function createTextArbitrary(minLength, maxLength, size) {
  return fc.string({ unit: 'binary', minLength, maxLength, size });
}

function createSideArbitrary(side, size) {
  const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const trackText = createTextArbitrary(0, MAX_LENGTHS.trackText, size);
  const track = fc.record({
    side: fc.constant(side),
    title: trackText,
    artist: trackText,
    album: optional(trackText),
    explicit: optional(fc.boolean()),
    durationMs: fc.integer({ min: 0, max: MAX_DURATION_MS }),
    isrc: optional(createTextArbitrary(0, 12)),
    service: fc.constantFrom(...STREAMING_SERVICES),
    serviceTrackId: createTextArbitrary(1, MAX_LENGTHS.identifier, size),
    note: optional(createTextArbitrary(0, MAX_LENGTHS.trackNote, size)),
  });
  return fc.array(track, { maxLength: MAX_TRACKS_PER_SIDE, size: 'max' });
}

/** Any valid tape. `size` is fast-check's size for its text fields. */
export function createTapeArbitrary(size = 'small') {
  return fc
    .record({
      title: createTextArbitrary(1, MAX_LENGTHS.title, size),
      toLine: createTextArbitrary(0, MAX_LENGTHS.toLine, size),
      fromLine: createTextArbitrary(0, MAX_LENGTHS.fromLine, size),
      linerNotes: createTextArbitrary(0, MAX_LENGTHS.linerNotes, size),
      designId: createTextArbitrary(1, MAX_LENGTHS.identifier, size),
      fontId: createTextArbitrary(1, MAX_LENGTHS.identifier, size),
      stripeColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
      tracks: fc
        .tuple(createSideArbitrary('A', size), createSideArbitrary('B', size))
        .map((sides) => sides.flat()),
    })
    .map(buildTape);
}

/** Mostly short tapes, and some near every length limit. */
export const anyTapeArbitrary = fc.oneof(
  { arbitrary: createTapeArbitrary(), weight: 4 },
  { arbitrary: createTapeArbitrary('max'), weight: 1 }
);
